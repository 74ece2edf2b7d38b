import type { LatLon, Place, TravelMode } from '@northstep/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type TripEnd = 'origin' | 'destination';

/** The trip on Route Options. An end that is null is the user's position. */
export interface Trip {
  origin: Place | null;
  destination: Place | null;
  mode: TravelMode;
  /** Measured once per trip, so that browsing fixes do not request new routes. */
  userPosition: LatLon | null;
  isLocating: boolean;
}

const initialState: Trip = {
  origin: null,
  destination: null,
  mode: 'walk',
  userPosition: null,
  isLocating: false,
};

export const tripSlice = createSlice({
  name: 'trip',
  initialState,
  reducers: {
    tripStarted: (
      _state,
      { payload }: PayloadAction<{ destination: Place; mode: TravelMode }>,
    ) => ({
      ...initialState,
      ...payload,
    }),
    tripEndChanged(state, { payload }: PayloadAction<{ end: TripEnd; place: Place | null }>) {
      state[payload.end] = payload.place;
    },
    tripReversed: state => ({ ...state, origin: state.destination, destination: state.origin }),
    tripModeChanged(state, { payload }: PayloadAction<TravelMode>) {
      state.mode = payload;
    },
    locatingStarted(state) {
      state.isLocating = true;
    },
    locatingFinished(state, { payload }: PayloadAction<LatLon | null>) {
      state.userPosition = payload;
      state.isLocating = false;
    },
  },
  selectors: { selectTrip: state => state },
});

export const {
  tripStarted,
  tripEndChanged,
  tripReversed,
  tripModeChanged,
  locatingStarted,
  locatingFinished,
} = tripSlice.actions;
export const { selectTrip } = tripSlice.selectors;
