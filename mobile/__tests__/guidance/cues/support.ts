import { decideCue, EMPTY_CUE_HISTORY } from '../../../src/guidance/cues/decideCue';
import { getInstruction } from '../../../src/guidance/instruction';
import { buildCornerRoute, createTracker, sampleOffsets, type Offset } from '../support';

/** Replaces the text and maneuver of each step of buildCornerRoute(corners). */
export function buildNamedRoute(corners: Offset[], steps: string[][], overrides = {}) {
  const route = buildCornerRoute(corners, overrides);
  return {
    ...route,
    steps: route.steps.map((step, index) => {
      const [maneuver, instruction] = steps[index];
      return { ...step, maneuver, instruction };
    }),
  };
}

// prettier-ignore
export const TWO_TURN_CORNERS: Offset[] = [[0, 0], [0, 300], [180, 300], [180, 480]];

export function buildTwoTurnRoute(corners = TWO_TURN_CORNERS) {
  return buildNamedRoute(corners, [
    ['depart', 'Walk north on Harbour Road'],
    ['right', 'Turn right onto Mill Street'],
    ['left', 'Turn left onto Weir Lane'],
    ['arrive_left', 'Your destination is on your left'],
  ]);
}

/** Feeds fixes to the pure functions, and records each cue with the distance to its turn. */
export function createCueRecorder(route, contextOverrides = {}) {
  const tracker = createTracker(route);
  const cues = [];
  let history = EMPTY_CUE_HISTORY;

  const buildContext = (overrides = {}) => ({
    route,
    geometry: tracker.geometry,
    progress: tracker.progress,
    instruction: getInstruction(route, tracker.geometry, tracker.progress),
    deviation: null,
    fix: tracker.progress.estimate.fix,
    bearingDeg: null,
    isSignalWeak: false,
    isScreenReaderEnabled: false,
    units: 'metric',
    ...contextOverrides,
    ...overrides,
  });

  function recordCue(overrides = {}) {
    const context = buildContext(overrides);
    const decision = decideCue(history, context);
    if (decision) {
      history = decision.history;
      cues.push({ ...decision.cue, distanceM: context.instruction.distanceM });
    }
  }

  function travel(corners: Offset[], { speedMps = 1.4, elapsedSec = 4 } = {}) {
    for (const offset of sampleOffsets(corners, speedMps * elapsedSec)) {
      tracker.sendFix(offset, { elapsedSec });
      recordCue();
    }
  }

  return { cues, buildContext, recordCue, travel, getTexts: () => cues.map(({ text }) => text) };
}
