import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
  /** A toast with an action stays until it is dismissed. */
  action?: 'open_settings';
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null as Toast | null },
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ current: payload }),
    toastDismissed: () => ({ current: null }),
  },
  selectors: { selectToast: state => state.current },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
