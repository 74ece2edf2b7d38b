import {
  computeBearingDeg,
  computeDistanceM,
  getCompassDirection,
  interpolatePoint,
  type LatLon,
} from '@northstep/core';
import type { Deviation } from '../instruction';
import { isWithinArrivalRadius } from '../progress';
import { findNearestPoint } from '../routeGeometry';
import type { Cue, CueContext } from './Cue';
import {
  DESTINATION_SIDES,
  formatClockDirection,
  formatOpening,
  formatSpokenDistance,
  formatTurn,
  formatUpcomingStep,
  joinSentences,
} from './phrases';

/** The route's direction is taken over this length, so that a short jog does not decide it. */
const ROUTE_DIRECTION_LENGTH_M = 15;

/** Returns "50 meters west", or "50 meters away, at 9 o'clock" with a known `facingDeg`. */
function formatWayTo(from: LatLon, to: LatLon, { units }: CueContext, facingDeg: number | null) {
  const distanceText = formatSpokenDistance(computeDistanceM(from, to), units);
  const bearingDeg = computeBearingDeg(from, to);
  return facingDeg === null
    ? `${distanceText} ${getCompassDirection(bearingDeg)}`
    : `${distanceText} away, at ${formatClockDirection(facingDeg, bearingDeg)}`;
}

/** Only a banner tap passes `facingDeg`: a phone in a pocket does not point where the user faces. */
export function describeDeviation(
  deviation: Deviation,
  context: CueContext,
  facingDeg: number | null = null,
): string {
  const { fix, route, geometry } = context;
  if (deviation === 'rerouting') {
    return joinSentences('Off route', 'Rerouting');
  }
  if (deviation === 'joining') {
    return joinSentences(
      `Go to the start, ${route.origin.name}`,
      fix && `It's ${formatWayTo(fix, route.origin, context, facingDeg)}`,
    );
  }
  const nearestPoint = fix && findNearestPoint(geometry, fix);
  return joinSentences(
    deviation === 'no_connection' ? 'No connection' : "Couldn't reroute",
    nearestPoint && `The route is ${formatWayTo(fix, nearestPoint, context, facingDeg)}`,
  );
}

export function describeArrival(context: CueContext): string {
  const { fix, route } = context;
  const { destination, steps } = route;
  const side = DESTINATION_SIDES[steps[steps.length - 1]!.maneuver];
  if (side) {
    return joinSentences('You have arrived', `${destination.name} is on your ${side}`);
  }
  if (fix && !isWithinArrivalRadius(fix, destination)) {
    const wayText = formatWayTo(fix, destination, context, null);
    return joinSentences('You have arrived', `${destination.name} is ${wayText}`);
  }
  return joinSentences(`You have arrived at ${destination.name}`);
}

function describeInstruction({ instruction, units }: CueContext): string {
  switch (instruction.phase) {
    case 'opening':
      return formatOpening(instruction, units);
    case 'ahead':
      return formatUpcomingStep(instruction, units);
    case 'now':
      return formatTurn(instruction);
  }
}

function describeRouteDirection({ geometry, progress, bearingDeg }: CueContext): string {
  const { offsetM } = progress.estimate;
  const routeBearingDeg = computeBearingDeg(
    interpolatePoint(geometry.path, offsetM),
    interpolatePoint(geometry.path, offsetM + ROUTE_DIRECTION_LENGTH_M),
  );
  return bearingDeg === null
    ? `The route continues ${getCompassDirection(routeBearingDeg)}`
    : `The route continues at ${formatClockDirection(bearingDeg, routeBearingDeg)}`;
}

/** The answer to a tap on the banner. */
export function buildRepeatCue(context: CueContext): Cue {
  const text = context.deviation
    ? describeDeviation(context.deviation, context, context.bearingDeg)
    : joinSentences(describeInstruction(context), describeRouteDirection(context));
  return { text, vibration: null, isUrgent: true };
}
