import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccessibilitySettings } from '../services/device';

interface DeviceState {
  isForeground: boolean;
  isConnected: boolean;
  accessibility: AccessibilitySettings;
}

const initialState: DeviceState = {
  isForeground: true,
  isConnected: true,
  accessibility: { isScreenReaderEnabled: false, isReduceMotionEnabled: false, fontScale: 1 },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    accessibilityChanged(state, { payload }: PayloadAction<AccessibilitySettings>) {
      state.accessibility = payload;
    },
  },
  selectors: {
    selectIsForeground: state => state.isForeground,
    selectIsConnected: state => state.isConnected,
    selectAccessibility: state => state.accessibility,
  },
});

export const { foregroundChanged, connectionChanged, accessibilityChanged } = deviceSlice.actions;
export const { selectIsForeground, selectIsConnected, selectAccessibility } = deviceSlice.selectors;
