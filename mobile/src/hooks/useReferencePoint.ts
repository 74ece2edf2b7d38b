import type { LatLon } from '@northstep/core';
import { selectCamera } from '../store/cameraSlice';
import { selectLastFix } from '../store/guidance/locationSlice';
import { useFocusedSelector } from './useFocusedSelector';

/** Returns the point that distances are measured from: the user, or else the map centre. */
export function useReferencePoint(): LatLon | null {
  return useFocusedSelector(state => selectLastFix(state) ?? selectCamera(state)?.center ?? null);
}
