import type { Observable } from './observable';

/** The simulated phone, apart from its location. */
export interface DeviceState {
  isOffline: boolean;
  isInBackground: boolean;
  isPhotoAccessDenied: boolean;
  /** Every write to storage fails. */
  isStorageFull: boolean;
  isScreenReaderEnabled: boolean;
  isReduceMotionEnabled: boolean;
  fontScale: number;
}

export type Device = Observable<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isOffline: false,
  isInBackground: false,
  isPhotoAccessDenied: false,
  isStorageFull: false,
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  fontScale: 1,
};
