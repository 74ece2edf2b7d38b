import type { LatLon, Maneuver, Step } from '@northstep/core';
import { CORNER_DISTANCE_M, type Instruction } from '../../guidance/instruction';
import { findNearestPoint } from '../../guidance/routeGeometry';
import { formatDirection, formatDistance, type Units } from '../../utils/format';
import { selectUnits } from '../settingsSlice';
import type { RootState } from '../types';
import { selectDeviation, selectInstruction, selectSignal } from './selectors';
import { getRouteGeometry, selectSession, type Session } from './sessionSlice';

export type BannerWarning = 'waiting' | 'weak' | 'no_connection' | 'refused';

/** Flat, so that a shallow comparison skips the render when no text changes. */
export interface BannerContent {
  icon: Maneuver | 'spinner' | 'off_route';
  title: string;
  text: string;
  thenStep: Step | null;
  warning: BannerWarning | null;
}

function formatTitle({ phase, distanceM }: Instruction, units: Units): string {
  if (phase === 'opening') {
    return distanceM < CORNER_DISTANCE_M ? 'Go' : `Go ${formatDistance(distanceM, units)}`;
  }
  return phase === 'now' ? 'Now' : formatDistance(distanceM, units);
}

function formatWayBack({ route }: Session, fix: LatLon, units: Units): string {
  const nearestPoint = findNearestPoint(getRouteGeometry(route), fix);
  return `The route is ${formatDirection(fix, nearestPoint, units)}`;
}

function formatWayToOrigin({ route, lastAccurateFix: fix }: Session, units: Units): string {
  return fix
    ? `${route.origin.name} is ${formatDirection(fix, route.origin, units)}`
    : route.origin.name;
}

export function selectBannerContent(state: RootState): BannerContent | null {
  const session = selectSession(state);
  const instruction = selectInstruction(state);
  if (!session || !instruction) {
    return null;
  }
  const units = selectUnits(state);
  const signal = selectSignal(state);
  const base = { thenStep: null, warning: signal === 'good' ? null : signal };
  const deviation = selectDeviation(state);
  switch (deviation) {
    case 'rerouting':
      return { ...base, icon: 'spinner', title: 'Rerouting…', text: 'Finding a new way from here' };
    case 'joining':
      return {
        ...base,
        icon: 'depart',
        title: 'Go to start',
        text: formatWayToOrigin(session, units),
      };
    case 'no_connection':
    case 'refused':
      return {
        ...base,
        icon: 'off_route',
        title: 'Off route',
        text: formatWayBack(session, session.lastAccurateFix!, units),
        warning: base.warning ?? deviation,
      };
    case null:
      return {
        ...base,
        icon: instruction.step.maneuver,
        title: formatTitle(instruction, units),
        text: instruction.step.instruction,
        thenStep: instruction.thenStep,
      };
  }
}
