import { travelModeSchema } from '@northstep/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  defaultMode: travelModeSchema,
  theme: z.enum(['system', 'light', 'dark']),
  isSpeechEnabled: z.boolean(),
  isVibrationEnabled: z.boolean(),
  avoidStairs: z.boolean(),
  preferLit: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  defaultMode: 'walk',
  theme: 'system',
  isSpeechEnabled: true,
  isVibrationEnabled: true,
  avoidStairs: false,
  preferLit: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
    settingsRestored: (_settings, { payload }: PayloadAction<Settings>) => payload,
  },
  selectors: {
    selectSettings: settings => settings,
    selectUnits: settings => settings.units,
  },
});

export const { settingsChanged, settingsRestored } = settingsSlice.actions;
export const { selectSettings, selectUnits } = settingsSlice.selectors;
