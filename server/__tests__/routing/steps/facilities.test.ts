import {
  buildEngineStep,
  buildFeature,
  buildStreet,
  buildStructure,
  listInstructions,
  planSteps,
} from '../support/buildScene';

const mainStreet = buildStreet('Main Street', '-50,0 100,0');

test.each([
  ['0,0 50,0 55,0 100,0', 'Take the stairs up'],
  ['100,0 55,0 50,0 0,0', 'Take the stairs down'],
])('stairs on the route %s read "%s"', (line, instruction) => {
  const stairs = buildStructure('stairs', '50,0 55,0', 'up');

  expect(planSteps(line, [stairs])[1]).toMatchObject({ maneuver: 'stairs', instruction });
});

test('stairs beside the route are not mentioned', () => {
  expect(listInstructions('0,0 100,0', [buildStructure('stairs', '40,2 60,2')])).toHaveLength(1);
});

test('two flights with a landing are one instruction', () => {
  const flights = [buildStructure('stairs', '50,0 53,0'), buildStructure('stairs', '56,0 59,0')];

  expect(listInstructions('0,0 50,0 53,0 56,0 59,0 100,0', flights).slice(1)).toEqual([
    'Take the stairs',
  ]);
});

test('short stairs include the turns before and after them', () => {
  const features = [
    mainStreet,
    buildStructure('stairs', '50,0 50,8'),
    buildStreet('Upper Street', '50,8 200,8'),
  ];

  expect(listInstructions('0,0 50,0 50,8 200,8', features)[1]).toBe(
    'Take the stairs on your left, then turn right onto Upper Street',
  );
});

test('the way after long stairs has its own step', () => {
  const features = [
    buildStructure('stairs', '50,0 100,0'),
    buildStreet('Upper Street', '100,0 200,0'),
  ];

  expect(listInstructions('0,0 50,0 100,0 200,0', features).slice(1)).toEqual([
    'Take the stairs',
    'Continue onto Upper Street',
  ]);
});

test('long stairs in a park leave its name to the step after them', () => {
  const features = [
    buildStructure('stairs', '50,0 100,0'),
    buildFeature('park', 'Elm Park', '50,-50 300,-50 300,50 50,50 50,-50'),
  ];

  expect(listInstructions('0,0 50,0 100,0 200,0', features).slice(1)).toEqual([
    'Take the stairs',
    'Continue through Elm Park',
  ]);
});

test('a route that starts on stairs has no empty step before them', () => {
  expect(listInstructions('0,0 5,0 100,0', [buildStructure('stairs', '-5,0 5,0')])).toEqual([
    'Take the stairs',
  ]);
});

test('an escalator is announced', () => {
  const escalator = buildStructure('escalator', '50,0 60,0');

  expect(planSteps('0,0 50,0 60,0 100,0', [escalator])[1].maneuver).toBe('escalator');
});

test('an elevator node is announced', () => {
  const junctions = [{ vertexIndex: 1, routeAngleDeg: 0, branchAnglesDeg: [] }];
  const elevator = buildFeature('elevator', null, '50,0');

  expect(listInstructions('0,0 50,0 100,0', [elevator], { junctions })[1]).toBe(
    'Take the elevator',
  );
});

test('a ferry is one step, however its course bends', () => {
  const steps = [
    buildEngineStep(0, 'depart'),
    buildEngineStep(1, 'ferry'),
    buildEngineStep(3, 'straight'),
  ];

  expect(listInstructions('0,0 100,0 500,0 500,500 500,600', [], { steps }).slice(1)).toEqual([
    'Take the ferry',
    'Continue toward your destination',
  ]);
});

test('a roundabout is one step that gives the overall direction', () => {
  const steps = [
    buildEngineStep(0, 'depart'),
    buildEngineStep(1, 'roundabout'),
    buildEngineStep(4, 'right'),
  ];
  const features = [mainStreet, buildStreet('North Road', '115,15 115,200')];

  expect(
    listInstructions('0,0 100,0 115,-15 130,0 115,15 115,200', features, { steps, mode: 'bike' }),
  ).toEqual(['Cycle east on Main Street', 'At the roundabout, turn left onto North Road']);
});

test.each([
  ['bridge', 'Walk east on Main Street, later over the bridge'],
  ['underpass', 'Walk east on Main Street, later through the underpass'],
])('a step mentions the %s on it', (structure, expected) => {
  const features = [
    mainStreet,
    buildStreet('Main Street', '100,0 140,0', { structure }),
    buildStreet('Main Street', '140,0 300,0'),
  ];

  expect(listInstructions('0,0 100,0 140,0 300,0', features)).toEqual([expected]);
});

test.each(['underpass', 'stairs'])(
  'a route that passes above %s at a slant ignores it',
  structure => {
    const wayBelow = buildStructure(structure, '40,-2 80,2');

    expect(listInstructions('0,0 50,0 70,0 100,0', [wayBelow])).toEqual([
      'Walk east toward your destination',
    ]);
  },
);

test.each([
  [49, 'Turn left onto Mill Lane, over the bridge'],
  [51, 'Turn left onto Mill Lane, later over the bridge'],
])('a turn %d m before a bridge reads "%s"', (distanceM, expected) => {
  const features = [
    mainStreet,
    buildStreet('Mill Lane', `100,0 100,${distanceM}`),
    buildStreet('Mill Lane', `100,${distanceM} 100,90`, { structure: 'bridge' }),
  ];

  expect(listInstructions(`0,0 100,0 100,${distanceM} 100,90`, features)[1]).toBe(expected);
});
