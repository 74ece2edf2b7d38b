import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MapCamera } from '../services/map';

/** The last camera of any map. The next screen's map opens there. */
export const cameraSlice = createSlice({
  name: 'camera',
  initialState: { current: null as MapCamera | null },
  reducers: {
    cameraChanged: (_state, { payload }: PayloadAction<MapCamera>) => ({ current: payload }),
  },
  selectors: { selectCamera: state => state.current },
});

export const { cameraChanged } = cameraSlice.actions;
export const { selectCamera } = cameraSlice.selectors;
