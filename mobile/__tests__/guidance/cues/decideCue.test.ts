import fc from 'fast-check';
import { buildRepeatCue } from '../../../src/guidance/cues/describeSituation';
import { buildFix } from '../../support/builders';
import { buildCornerRoute, L_CORNERS, locate, sampleOffsets, type Offset } from '../support';
import { buildNamedRoute, buildTwoTurnRoute, createCueRecorder } from './support';

const RIGHT_TURN = 'Turn right onto Mill Street.';
// prettier-ignore
const CLOSE_TURN_CORNERS: Offset[] = [[0, 0], [0, 300], [45, 300], [45, 480]];

/** Travels north along the first leg of a route. */
function buildLeg(startM: number, endM: number): Offset[] {
  return [
    [0, startM],
    [0, endM],
  ];
}

describe('timing', () => {
  test.each([
    ['walk', 1.4, 35, 10],
    ['walk', 3, 35, 10],
    ['bike', 5, 25, 6],
    ['car', 14, 25, 6],
    ['car', 28, 25, 6],
  ])('%s at %d m/s: reminds %d s and cues %d s before a turn', (mode, speedMps, ...leadsSec) => {
    // prettier-ignore
    const route = buildCornerRoute([[0, 0], [0, 3000], [500, 3000]], { mode, speedMps });
    const { cues, travel } = createCueRecorder(route);

    travel(buildLeg(0, 3000), { speedMps, elapsedSec: 1 });

    const [reminderSec, turnSec] = cues.slice(2).map(({ distanceM }) => distanceM / speedMps);
    expect(cues).toHaveLength(4);
    expect(Math.abs(reminderSec - leadsSec[0])).toBeLessThanOrEqual(1.5);
    expect(Math.abs(turnSec - leadsSec[1])).toBeLessThanOrEqual(1.5);
  });

  test('follows the measured speed, not the planned one', () => {
    const { cues, travel } = createCueRecorder(buildTwoTurnRoute());

    travel(buildLeg(0, 300), { speedMps: 2.8, elapsedSec: 2 });

    expect(cues.find(({ text }) => text === RIGHT_TURN).distanceM).toBeGreaterThan(20);
  });

  test('gives a car in a queue the lead time of half the planned speed', () => {
    const route = buildCornerRoute(L_CORNERS, { mode: 'car', speedMps: 14 });
    const { cues, travel } = createCueRecorder(route);

    travel(buildLeg(0, 300), { speedMps: 1, elapsedSec: 2 });

    expect(cues.at(-1).distanceM).toBeCloseTo(42, -1);
  });

  test('omits the reminder when the preview is recent', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute());

    travel(buildLeg(220, 300));

    expect(getTexts()).toEqual(['In 80 meters, turn right onto Mill Street.', RIGHT_TURN]);
  });

  test('skips a turn that was passed during a gap in the fixes', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute());

    travel([[0, 100]]);
    travel([[80, 300]], { elapsedSec: 200 });

    expect(getTexts()).toEqual([
      'In 200 meters, turn right onto Mill Street.',
      'In 100 meters, turn left onto Weir Lane.',
    ]);
  });
});

describe('once each', () => {
  test('no cue repeats and no turn is missed under GPS noise of up to 10 m', () => {
    const offsets = sampleOffsets(L_CORNERS);
    const noiseM = fc.integer({ min: -10, max: 10 });
    const length = { minLength: offsets.length, maxLength: offsets.length };

    fc.assert(
      fc.property(fc.array(fc.tuple(noiseM, noiseM), length), errors => {
        const { getTexts, travel } = createCueRecorder(buildCornerRoute(L_CORNERS));

        offsets.forEach(([eastM, northM], index) =>
          travel([[eastM + errors[index][0], northM + errors[index][1]]]),
        );

        expect(getTexts()).toContain('Turn 1.');
        expect(getTexts()).toEqual([...new Set(getTexts())]);
      }),
      { numRuns: 30 },
    );
  });

  test('pacing around a corner cues its turn once', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute());

    // prettier-ignore
    travel([[0, 250], [0, 300], [12, 300], [0, 300], [0, 280], [0, 300], [12, 300]]);

    expect(getTexts().filter(text => text === RIGHT_TURN)).toHaveLength(1);
  });

  test('a turn is cued again after walking back more than 40 m', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute());

    // prettier-ignore
    travel([[0, 250], [0, 295], [0, 220], [0, 295]]);

    expect(getTexts().filter(text => text === RIGHT_TURN)).toHaveLength(2);
  });

  test('a weak signal is reported once between two step cues', () => {
    const { getTexts, recordCue, travel } = createCueRecorder(buildTwoTurnRoute());
    travel([[0, 100]]);

    [true, false, true].forEach(isSignalWeak => recordCue({ isSignalWeak }));

    expect(getTexts().slice(1)).toEqual(['Weak GPS signal.']);
  });
});

describe('wording', () => {
  test('a close second turn follows with "then" and gets no preview', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute(CLOSE_TURN_CORNERS));

    travel([[0, 290], ...CLOSE_TURN_CORNERS.slice(1, 3)]);

    expect(getTexts()).toEqual([
      'Turn right onto Mill Street, then turn left onto Weir Lane.',
      'Turn left onto Weir Lane.',
    ]);
  });

  test('a screen reader gets the preview of a close second turn, as the banner changes', () => {
    const { getTexts, travel } = createCueRecorder(buildTwoTurnRoute(CLOSE_TURN_CORNERS), {
      isScreenReaderEnabled: true,
    });

    travel([[0, 290], ...CLOSE_TURN_CORNERS.slice(1, 3)]);

    expect(getTexts()[1]).toMatch(/^In \d0 meters, turn left onto Weir Lane\.$/);
  });

  test('an arrival away from the destination gives the way to it', () => {
    const route = buildCornerRoute(buildLeg(0, 100), { destination: [50, 100] });
    const { getTexts, travel } = createCueRecorder(route);

    travel(buildLeg(0, 100));

    expect(getTexts().at(-1)).toBe('You have arrived. Café Linden is 50 meters east.');
  });

  test('an arrival without a side names the destination', () => {
    const { getTexts, travel } = createCueRecorder(buildCornerRoute(buildLeg(0, 100)));

    travel(buildLeg(0, 100));

    expect(getTexts().at(-1)).toBe('You have arrived at Café Linden.');
  });

  test.each([
    ['slight_left', 'left'],
    ['keep_right', 'right'],
    ['sharp_right', 'right'],
    ['stairs', 'notice'],
    ['u_turn', 'notice'],
    ['straight', null],
  ])('the maneuver %s has the vibration %s', (maneuver, expected) => {
    const steps = ['depart', maneuver, 'arrive'].map(name => [name, name]);
    const { cues, travel } = createCueRecorder(buildNamedRoute(L_CORNERS, steps));

    travel([[0, 292]]);

    expect(cues).toMatchObject([{ vibration: expected, isUrgent: true }]);
  });
});

describe('before the first matched fix', () => {
  test('opens at once for a user at the start', () => {
    const { getTexts, recordCue } = createCueRecorder(buildTwoTurnRoute());

    recordCue({ fix: buildFix() });

    expect(getTexts()).toEqual(['Walk 300 meters north on Harbour Road.']);
  });

  test.each([
    ['unknown', null],
    ['farther along the route', buildFix(locate([0, 200]))],
  ])('is silent when the position is %s', (_description, fix) => {
    const { cues, recordCue } = createCueRecorder(buildTwoTurnRoute());

    recordCue({ fix });

    expect(cues).toEqual([]);
  });
});

describe('buildRepeatCue', () => {
  test.each([
    [null, 'The route continues north.'],
    [0, "The route continues at 12 o'clock."],
    [270, "The route continues at 3 o'clock."],
  ])('facing %s, ends with "%s"', (bearingDeg, expected) => {
    const { buildContext, travel } = createCueRecorder(buildTwoTurnRoute());
    travel([[0, 100]]);

    expect(buildRepeatCue(buildContext({ bearingDeg })).text).toBe(
      `In 200 meters, turn right onto Mill Street. ${expected}`,
    );
  });

  test('off the route, gives the clock direction back to it', () => {
    const { buildContext } = createCueRecorder(buildTwoTurnRoute());
    const fix = buildFix(locate([80, 100]));

    const cue = buildRepeatCue(buildContext({ deviation: 'refused', fix, bearingDeg: 0 }));

    expect(cue.text).toBe("Couldn't reroute. The route is 80 meters away, at 9 o'clock.");
  });
});
