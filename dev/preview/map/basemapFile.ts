export const BASEMAP_FILE_NAME = 'basemap.geojson';
