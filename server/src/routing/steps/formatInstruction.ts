import { getCompassDirection, type Maneuver } from '@northstep/core';
import type { Structure } from '../surroundings/MapFeature';
import type { Action } from './Action';
import type { Label } from './describeSegments';
import { getSide } from './findForkSide';

const MIN_FULL_TURN_DEG = 50;
const MIN_SHARP_TURN_DEG = 130;
const MIN_U_TURN_DEG = 170;

/** What an instruction can say about the way that follows its action. */
export interface Wording {
  departureVerb: string;
  label: Label | null;
  /** Whether the previous step has the same label. */
  isSameLabel: boolean;
  landmarkName: string | null;
  /** The name that an unnamed step leads to. */
  towardName: string | null;
  /** The structure that the step goes over or through. */
  structure: Structure | null;
  /** Whether the step starts inside `structure`, which the previous step has mentioned. */
  isInsideStructure: boolean;
}

/** Whether the traveller changes onto a way or is already on it. */
type Motion = 'join' | 'follow';

const PREPOSITIONS: Record<Label['relation'], Record<Motion | 'stay', string>> = {
  on: { join: 'onto', follow: 'on', stay: 'to stay on' },
  along: { join: 'along', follow: 'along', stay: 'to stay on' },
  park: { join: 'into', follow: 'through', stay: 'in' },
  square: { join: 'across', follow: 'across', stay: 'on' },
  building: { join: 'into', follow: 'through', stay: 'inside' },
};

const STRUCTURE_PHRASES: Partial<Record<Structure, { enter: string; inside: string }>> = {
  bridge: { enter: 'over the bridge', inside: 'on the bridge' },
  underpass: { enter: 'through the underpass', inside: 'in the underpass' },
  passage: { enter: 'through the passage', inside: 'in the passage' },
  indoor: { enter: 'through the building', inside: 'inside the building' },
};

const joinWords = (...words: (string | null | undefined | false)[]) =>
  words.filter(Boolean).join(' ');

function formatWay(wording: Wording, motion: Motion): string {
  const { label, isSameLabel, landmarkName, towardName, structure, isInsideStructure } = wording;
  const phrases = structure && STRUCTURE_PHRASES[structure];
  const structurePhrase = phrases?.[isInsideStructure ? 'inside' : 'enter'];
  const landmarkPhrase = landmarkName && `${motion === 'join' ? 'at' : 'past'} ${landmarkName}`;
  if (!label) {
    const towardPhrase = towardName && `toward ${towardName}`;
    const fallback = motion === 'join' ? 'onto the path' : 'on the path';
    return joinWords(landmarkPhrase, structurePhrase, !landmarkName && towardPhrase) || fallback;
  }
  const preposition =
    PREPOSITIONS[label.relation][isSameLabel && motion === 'join' ? 'stay' : motion];
  const wayPhrase = landmarkPhrase || `${preposition} ${label.name}`;
  const hasSuffix = structurePhrase && !isInsideStructure && label.relation !== 'building';
  return hasSuffix ? `${wayPhrase}, ${structurePhrase}` : wayPhrase;
}

function formatTurn(angleDeg: number): [Maneuver, string] {
  const side = getSide(angleDeg);
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg >= MIN_U_TURN_DEG) {
    return ['u_turn', 'Turn around'];
  }
  if (magnitudeDeg >= MIN_SHARP_TURN_DEG) {
    return [`sharp_${side}`, `Turn sharp ${side}`];
  }
  return magnitudeDeg >= MIN_FULL_TURN_DEG
    ? [side, `Turn ${side}`]
    : [`slight_${side}`, `Bear ${side}`];
}

function formatCrossing(
  { crossing: { streetName }, entrySide, exitSide, isWholeStep }: Action & { type: 'cross' },
  wording: Wording,
): [Maneuver, string] {
  if (isWholeStep) {
    return ['cross', `Cross ${streetName}`];
  }
  const isAlongCrossedStreet = wording.label?.name === streetName;
  const formatRest = (motion: Motion) => !isAlongCrossedStreet && formatWay(wording, motion);
  if (entrySide && !exitSide) {
    const text = `Turn ${entrySide}, cross ${streetName} and continue`;
    return [entrySide, joinWords(text, formatRest('follow'))];
  }
  if (exitSide && (!entrySide || entrySide === exitSide)) {
    const text = `Cross ${streetName}, then turn ${exitSide}`;
    return [exitSide, joinWords(text, formatRest('join'))];
  }
  return ['cross', joinWords(`Cross ${streetName} and continue`, formatRest('follow'))];
}

function formatFacility(
  { facility: { kind, incline }, entrySide, exitSide }: Action & { type: 'facility' },
  wording: Wording,
): [Maneuver, string] {
  const text = joinWords(`Take the ${kind}`, incline, entrySide && `on your ${entrySide}`);
  const hasNewLabel = wording.label && !wording.isSameLabel;
  if (exitSide) {
    const rest = hasNewLabel && formatWay(wording, 'join');
    return [kind, joinWords(`${text}, then turn ${exitSide}`, rest)];
  }
  const hasNewWay = hasNewLabel || (wording.structure && !wording.isInsideStructure);
  return [kind, hasNewWay ? `${text} and continue ${formatWay(wording, 'follow')}` : text];
}

export function formatInstruction(action: Action, wording: Wording): [Maneuver, string] {
  switch (action.type) {
    case 'depart': {
      const direction = getCompassDirection(action.bearingDeg);
      return ['depart', `${wording.departureVerb} ${direction} ${formatWay(wording, 'follow')}`];
    }
    case 'continue': {
      const isOntoStreet = wording.label?.relation === 'on' && !wording.isSameLabel;
      return ['straight', `Continue ${formatWay(wording, isOntoStreet ? 'join' : 'follow')}`];
    }
    case 'turn': {
      const [maneuver, text] = formatTurn(action.angleDeg);
      return [maneuver, `${text} ${formatWay(wording, 'join')}`];
    }
    case 'double_turn': {
      const { firstSide, secondSide } = action;
      const second = firstSide === secondSide ? `${secondSide} again` : secondSide;
      return [firstSide, `Turn ${firstSide}, then ${second} ${formatWay(wording, 'join')}`];
    }
    case 'fork':
      return [`keep_${action.side}`, `Keep ${action.side} ${formatWay(wording, 'join')}`];
    case 'roundabout': {
      const direction = action.side ? `turn ${action.side}` : 'go straight';
      return ['roundabout', `At the roundabout, ${direction} ${formatWay(wording, 'join')}`];
    }
    case 'cross':
      return formatCrossing(action, wording);
    case 'facility':
      return formatFacility(action, wording);
  }
}
