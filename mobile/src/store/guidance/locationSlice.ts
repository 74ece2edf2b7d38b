import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { updateCourse, type Course } from '../../guidance/bearing';
import type { Fix, LocationPermission } from '../../services/location';
import { fixAccepted, sessionStarted } from './actions';

export type LocationStatus = 'checking' | LocationPermission | 'disabled';

interface LocationState {
  permission: 'checking' | LocationPermission;
  /** Location is switched off for the whole phone. The next fix clears it. */
  isDisabled: boolean;
  lastFix: Fix | null;
  course: Course | null;
  /** Relative to true north; null while the compass is off or silent. */
  compassHeadingDeg: number | null;
}

const initialState: LocationState = {
  permission: 'checking',
  isDisabled: false,
  lastFix: null,
  course: null,
  compassHeadingDeg: null,
};

function canLocate({ permission }: LocationState): boolean {
  return permission === 'granted' || permission === 'approximate';
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (!canLocate(state)) {
        state.lastFix = null;
      }
    },
    locationDisabled(state) {
      state.isDisabled = true;
      state.lastFix = null;
    },
    compassHeadingChanged(state, { payload }: PayloadAction<number | null>) {
      state.compassHeadingDeg = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(fixAccepted, (state, { payload: fix }) => {
        state.isDisabled = false;
        state.lastFix = fix;
        state.course = updateCourse(original(state)!.course, fix);
      })
      .addCase(sessionStarted, state => {
        // Browsing fixes are too sparse and too old to give the current direction.
        state.course = null;
      }),
  selectors: {
    selectLastFix: state => state.lastFix,
    selectCanLocate: canLocate,
    selectLocationStatus: (state): LocationStatus =>
      canLocate(state) && state.isDisabled ? 'disabled' : state.permission,
    selectCompassHeadingDeg: state => state.compassHeadingDeg,
    selectCourseDeg: state => state.course?.bearingDeg ?? null,
    /** The direction that the user faces, or null when it is unknown. */
    selectBearingDeg: state => state.compassHeadingDeg ?? state.course?.bearingDeg ?? null,
  },
});

export const { permissionChanged, locationDisabled, compassHeadingChanged } = locationSlice.actions;
export const {
  selectLastFix,
  selectCanLocate,
  selectLocationStatus,
  selectCompassHeadingDeg,
  selectCourseDeg,
  selectBearingDeg,
} = locationSlice.selectors;
