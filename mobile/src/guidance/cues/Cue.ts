import type { RouteOption } from '@northstep/core';
import type { VibrationPattern } from '../../services/cues';
import type { Fix } from '../../services/location';
import type { Units } from '../../utils/format';
import type { Deviation, Instruction } from '../instruction';
import type { RouteProgress } from '../progress';
import type { RouteGeometry } from '../routeGeometry';

export interface Cue {
  /** Whole sentences, for a voice or a screen reader. */
  text: string;
  vibration: VibrationPattern | null;
  /** An urgent cue interrupts the current utterance. Any other cue waits for it. */
  isUrgent: boolean;
}

/** Everything that a cue depends on. */
export interface CueContext {
  route: RouteOption;
  geometry: RouteGeometry;
  progress: RouteProgress;
  instruction: Instruction;
  /** Why `instruction` does not apply, or null while the user is on the route. */
  deviation: Deviation | null;
  /** The best known position, which may be older than the session. */
  fix: Fix | null;
  /** The direction that the user faces. */
  bearingDeg: number | null;
  isSignalWeak: boolean;
  isScreenReaderEnabled: boolean;
  units: Units;
}
