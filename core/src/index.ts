export * from './api/limits';
export * from './api/models';
export * from './api/requests';
export * from './geo/bounds';
export * from './geo/coordinates';
export * from './geo/geodesy';
export * from './geo/path';
export * from './geo/polyline';
