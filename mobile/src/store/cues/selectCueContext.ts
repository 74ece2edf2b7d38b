import type { CueContext } from '../../guidance/cues/Cue';
import { selectAccessibility } from '../deviceSlice';
import { selectBearingDeg, selectLastFix } from '../guidance/locationSlice';
import { selectDeviation, selectInstruction, selectSignal } from '../guidance/selectors';
import { getRouteGeometry, selectSession } from '../guidance/sessionSlice';
import { selectUnits } from '../settingsSlice';
import type { RootState } from '../types';

/** Returns null without a session. */
export function selectCueContext(state: RootState): CueContext | null {
  const session = selectSession(state);
  const instruction = selectInstruction(state);
  if (!session || !instruction) {
    return null;
  }
  return {
    route: session.route,
    geometry: getRouteGeometry(session.route),
    progress: session.progress,
    instruction,
    deviation: selectDeviation(state),
    fix: session.lastAccurateFix ?? selectLastFix(state),
    bearingDeg: selectBearingDeg(state),
    isSignalWeak: selectSignal(state) === 'weak',
    isScreenReaderEnabled: selectAccessibility(state).isScreenReaderEnabled,
    units: selectUnits(state),
  };
}
