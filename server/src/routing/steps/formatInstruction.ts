import { getCompassDirection, type Maneuver } from '@northstep/core';
import type { Structure } from '../surroundings/MapFeature';
import type { Action } from './Action';
import type { Wording } from './chooseWordings';
import { isWayLabel, type Label } from './describeSegments';
import { getSide } from './pathAngles';

const MIN_FULL_TURN_DEG = 50;
const MIN_SHARP_TURN_DEG = 130;
const MIN_U_TURN_DEG = 170;

/** Whether the traveller changes onto a way or is already on it. */
type Motion = 'join' | 'follow';
type Phrase = [maneuver: Maneuver, text: string];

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

/** Names the way, or else a landmark, or else what lies ahead. Returns '' when nothing has a name. */
function formatWay(wording: Wording, motion: Motion): string {
  const { label, isSameLabel, landmarkName, towardName, structure, isInsideStructure } = wording;
  if (landmarkName) {
    return `at ${landmarkName}`;
  }
  if (!label) {
    const phrases = structure && STRUCTURE_PHRASES[structure];
    const structurePhrase = phrases?.[isInsideStructure ? 'inside' : 'enter'];
    return joinWords(structurePhrase, towardName && `toward ${towardName}`);
  }
  const isStaying = isSameLabel && motion === 'join';
  return isStaying && towardName && !isWayLabel(label)
    ? `toward ${towardName}`
    : `${PREPOSITIONS[label.relation][isStaying ? 'stay' : motion]} ${label.name}`;
}

/** Mentions a structure that `formatWay` leaves out in favour of a name. */
function formatStructureSuffix(wording: Wording): string {
  const { label, landmarkName, structure, isInsideStructure, isStructureDistant } = wording;
  const isInWayText = !label && !landmarkName;
  if (!structure || isInsideStructure || isInWayText) {
    return '';
  }
  if (label?.relation === 'building') {
    return structure === 'underpass' ? ', underground' : '';
  }
  return `, ${joinWords(isStructureDistant && 'later', STRUCTURE_PHRASES[structure]!.enter)}`;
}

function formatTurn(angleDeg: number): Phrase {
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
): Phrase {
  const isAlongCrossedStreet = wording.label?.name === streetName;
  const crossText = joinWords(`Cross ${streetName}`, entrySide && `on your ${entrySide}`);
  if (isWholeStep || (isAlongCrossedStreet && entrySide && !exitSide)) {
    return ['cross', joinWords(crossText, !isWholeStep && 'and continue')];
  }
  const formatRest = (motion: Motion) => !isAlongCrossedStreet && formatWay(wording, motion);
  if (entrySide && !exitSide) {
    return [
      entrySide,
      `${joinWords(`Turn ${entrySide}`, formatRest('join'))}, crossing ${streetName}`,
    ];
  }
  // "Continue" gives no direction to a traveller who has only now reached the street.
  const isJoiningCrossedStreet = isAlongCrossedStreet && !wording.isSameLabel;
  if (entrySide && exitSide && entrySide !== exitSide && isJoiningCrossedStreet) {
    return [entrySide, `Turn ${entrySide}, cross ${streetName}, then turn ${exitSide}`];
  }
  if (exitSide && (!entrySide || entrySide === exitSide)) {
    return [exitSide, joinWords(`${crossText}, then turn ${exitSide}`, formatRest('join'))];
  }
  return ['cross', joinWords(`Cross ${streetName} and continue`, formatRest('follow'))];
}

function formatFacility(
  { facility: { kind, incline }, entrySide, exitSide }: Action & { type: 'facility' },
  wording: Wording,
): Phrase {
  const text = joinWords(`Take the ${kind}`, incline, entrySide && `on your ${entrySide}`);
  const { label, isSameLabel, structure, isInsideStructure } = wording;
  const isNewWay = label ? !isSameLabel : structure && !isInsideStructure;
  if (exitSide) {
    return [
      kind,
      joinWords(`${text}, then turn ${exitSide}`, isNewWay && formatWay(wording, 'join')),
    ];
  }
  return [kind, joinWords(text, isNewWay && `and continue ${formatWay(wording, 'follow')}`)];
}

function formatAction(action: Action, wording: Wording, departureVerb: string): Phrase {
  const { label, isSameLabel, towardName } = wording;
  const addWay = (text: string, motion: Motion = 'join') =>
    joinWords(text, formatWay(wording, motion));
  switch (action.type) {
    case 'depart':
      return [
        'depart',
        addWay(`${departureVerb} ${getCompassDirection(action.bearingDeg)}`, 'follow'),
      ];
    case 'connect':
      return [
        'depart',
        `Walk ${getCompassDirection(action.bearingDeg)} to ${towardName ?? 'the path'}`,
      ];
    case 'continue': {
      const motion = label?.relation === 'on' && !isSameLabel ? 'join' : 'follow';
      return ['straight', `Continue ${formatWay(wording, motion) || 'straight'}`];
    }
    case 'turn': {
      const [maneuver, text] = formatTurn(action.angleDeg);
      return [maneuver, addWay(text)];
    }
    case 'double_turn': {
      const { firstSide, secondSide } = action;
      const second = firstSide === secondSide ? `${secondSide} again` : secondSide;
      return [firstSide, addWay(`Turn ${firstSide}, then ${second}`)];
    }
    case 'fork':
      return [`keep_${action.side}`, addWay(`Keep ${action.side}`)];
    case 'roundabout':
      return [
        'roundabout',
        addWay(`At the roundabout, ${action.side ? `turn ${action.side}` : 'go straight'}`),
      ];
    case 'cross':
      return formatCrossing(action, wording);
    case 'facility':
      return formatFacility(action, wording);
  }
}

export function formatInstruction(action: Action, wording: Wording, departureVerb: string) {
  const [maneuver, text] = formatAction(action, wording, departureVerb);
  return { maneuver, instruction: text + formatStructureSuffix(wording) };
}
