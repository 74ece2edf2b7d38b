import { computeTurnAngleDeg, type Maneuver, type Step } from '@northstep/core';
import { roundDistance, type Units } from '../../utils/format';
import type { Instruction } from '../instruction';

/** A shorter distance would round to "0 meters". */
const MIN_SPOKEN_DISTANCE_M = 5;
const DEGREES_PER_CLOCK_HOUR = 30;

const UNIT_WORDS = {
  m: { singular: 'meter', plural: 'meters' },
  km: { singular: 'kilometer', plural: 'kilometers' },
  ft: { singular: 'foot', plural: 'feet' },
  mi: { singular: 'mile', plural: 'miles' },
};

export const DESTINATION_SIDES: Partial<Record<Maneuver, 'left' | 'right'>> = {
  arrive_left: 'left',
  arrive_right: 'right',
};

export function isArrivalStep({ maneuver }: Step): boolean {
  return maneuver.startsWith('arrive');
}

/** Rounds as the banner does: "200 meters", "1 kilometer", "1.2 miles". */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const { amount, unit } = roundDistance(Math.max(distanceM, MIN_SPOKEN_DISTANCE_M), units);
  const value = Number(amount);
  return `${value} ${UNIT_WORDS[unit][value === 1 ? 'singular' : 'plural']}`;
}

/** Returns "3 o'clock" for a bearing to the right of `facingDeg`. */
export function formatClockDirection(facingDeg: number, bearingDeg: number): string {
  const hourOffset = Math.round(
    computeTurnAngleDeg(facingDeg, bearingDeg) / DEGREES_PER_CLOCK_HOUR,
  );
  return `${hourOffset > 0 ? hourOffset : hourOffset + 12} o'clock`;
}

/** Ends each part that is present with one full stop. */
export function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.flatMap(sentence => (sentence ? `${removeFullStop(sentence)}.` : [])).join(' ');
}

function removeFullStop(text: string): string {
  return text.replace(/\.$/, '');
}

/** An arrival with a side starts with the destination's name, which keeps its capital. */
function formatClause({ instruction, maneuver }: Step): string {
  if (DESTINATION_SIDES[maneuver]) {
    return instruction;
  }
  return instruction.charAt(0).toLowerCase() + instruction.slice(1);
}

function appendThenStep(text: string, thenStep: Step | null): string {
  if (!thenStep) {
    return text;
  }
  const connector = text.includes(', then ') ? '. After that,' : ', then';
  return `${removeFullStop(text)}${connector} ${formatClause(thenStep)}`;
}

/** "Walk north on Harbour Road" becomes "Walk 300 meters north on Harbour Road". */
export function formatOpening({ step, distanceM, thenStep }: Instruction, units: Units): string {
  const text = step.instruction.replace(
    /^\w+(?= (north|east|south|west))/,
    verb => `${verb} ${formatSpokenDistance(distanceM, units)}`,
  );
  return appendThenStep(text, thenStep);
}

/** Returns "In 200 meters, turn right onto Mill Street". */
export function formatUpcomingStep({ step, distanceM }: Instruction, units: Units): string {
  const distanceText = formatSpokenDistance(distanceM, units);
  if (!isArrivalStep(step)) {
    return `In ${distanceText}, ${formatClause(step)}`;
  }
  const side = DESTINATION_SIDES[step.maneuver];
  return `Your destination is in ${distanceText}${side ? `, on your ${side}` : ''}`;
}

/** Returns "Turn right onto Mill Street, then turn left onto Weir Lane". */
export function formatTurn({ step, thenStep }: Instruction): string {
  return appendThenStep(step.instruction, thenStep);
}
