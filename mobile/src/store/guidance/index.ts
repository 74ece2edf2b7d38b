import type { StartAppListening } from '../types';
import { startLocationListeners } from './locationListeners';
import { locationSlice } from './locationSlice';
import { startSessionListeners } from './sessionListeners';
import { sessionSlice } from './sessionSlice';

export const guidanceSlices = [locationSlice, sessionSlice] as const;

export function startGuidanceListeners(startListening: StartAppListening): void {
  startLocationListeners(startListening);
  startSessionListeners(startListening);
}
