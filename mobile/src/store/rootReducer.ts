import { combineSlices } from '@reduxjs/toolkit';
import { browseSlice } from './browseSlice';
import { cameraSlice } from './cameraSlice';
import { deviceSlice } from './deviceSlice';
import { geoQueries } from './geoQueries';
import { guidanceSlices } from './guidance';
import { persistedSlices } from './persistence';
import { resumeSlice } from './resume/resumeSlice';
import { toastSlice } from './toastSlice';
import { tripSlice } from './tripSlice';

export const rootReducer = combineSlices(
  browseSlice,
  cameraSlice,
  deviceSlice,
  geoQueries,
  resumeSlice,
  toastSlice,
  tripSlice,
  ...guidanceSlices,
  ...persistedSlices,
);
