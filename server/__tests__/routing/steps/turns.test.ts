import fc from 'fast-check';
import { buildStreet, listInstructions, planSteps } from '../support/buildScene';

const mainStreet = buildStreet('Main Street', '-50,0 100,0 700,0');
const millLane = buildStreet('Mill Lane', '100,-300 100,0 100,300');

describe('turns', () => {
  test.each([
    ['200,75', 'slight_left', 'Bear left onto Side Road'],
    ['100,100', 'left', 'Turn left onto Side Road'],
    ['100,-100', 'right', 'Turn right onto Side Road'],
    ['20,-50', 'sharp_right', 'Turn sharp right onto Side Road'],
  ])('a turn toward %s is %s', (end, maneuver, instruction) => {
    const sideRoad = buildStreet('Side Road', `100,0 ${end}`);

    const [, step] = planSteps(`0,0 100,0 ${end}`, [mainStreet, sideRoad]);

    expect(step).toMatchObject({ vertexIndex: 1, maneuver, instruction });
  });

  test('a corner of several short segments is one turn', () => {
    expect(listInstructions('0,8 84,8 88,9 91,12 92,16 92,100', [mainStreet, millLane])).toEqual([
      'Walk east along Main Street',
      'Turn left along Mill Lane',
    ]);
  });

  test('a sidewalk that jogs 4 m has no turn', () => {
    expect(listInstructions('0,8 80,8 80,12 120,12 120,8 300,8', [mainStreet])).toHaveLength(1);
  });

  test('two opposite turns 12 m apart are one instruction with both turns', () => {
    const highStreet = buildStreet('High Street', '100,12 300,12');

    expect(listInstructions('0,0 100,0 100,12 300,12', [mainStreet, highStreet])[1]).toBe(
      'Turn left, then right onto High Street',
    );
  });

  test('two turns to the same side 10 m apart are one instruction with both turns', () => {
    const backLane = buildStreet('Back Lane', '100,10 0,10');

    expect(listInstructions('0,0 100,0 100,10 0,10', [mainStreet, backLane])[1]).toBe(
      'Turn left, then left again onto Back Lane',
    );
  });

  test('two turns 16 m apart are two steps', () => {
    const steps = planSteps('0,0 100,0 100,16 300,16', []);

    expect(steps.map(step => step.maneuver)).toEqual(['depart', 'left', 'right', 'arrive']);
  });

  test('a street that turns a corner keeps its name', () => {
    const line = '0,0 100,0 100,100';

    expect(listInstructions(line, [buildStreet('Bent Street', line)])[1]).toBe(
      'Turn left to stay on Bent Street',
    );
  });

  describe('a street that bends 37°', () => {
    const line = '0,0 100,0 200,75';
    const features = [buildStreet('Bent Street', line)];

    test('needs no instruction', () => {
      expect(listInstructions(line, features)).toHaveLength(1);
    });

    test('needs one where another way goes straight on', () => {
      const junctions = [{ vertexIndex: 1, routeAngleDeg: -37, branchAnglesDeg: [0] }];

      expect(listInstructions(line, features, { junctions })[1]).toBe(
        'Bear left to stay on Bent Street',
      );
    });
  });

  test('a fork between unnamed paths says which side to keep to', () => {
    const junctions = [{ vertexIndex: 1, routeAngleDeg: 11, branchAnglesDeg: [-15] }];

    expect(planSteps('0,0 100,0 200,-20', [], { junctions })[1].maneuver).toBe('keep_right');
  });

  test('a branch that leaves a straight path is no fork', () => {
    const junctions = [{ vertexIndex: 1, routeAngleDeg: 0, branchAnglesDeg: [-40] }];

    expect(listInstructions('0,0 100,0 200,0', [], { junctions })).toHaveLength(1);
  });

  test('the first step gives the direction after the few metres that lead to the street', () => {
    expect(listInstructions('0,7 0,0 200,0', [mainStreet])).toEqual(['Walk east on Main Street']);
  });

  test('a turn in the last metres becomes the side of the destination', () => {
    const steps = planSteps('0,0 200,0 200,8', [mainStreet]);

    expect(steps.map(step => step.maneuver)).toEqual(['depart', 'arrive_left']);
  });
});

describe('crossings', () => {
  const streets = [mainStreet, millLane];

  test('a side street is crossed without an instruction', () => {
    expect(listInstructions('0,8 92,8 100,8 108,8 300,8', streets)).toHaveLength(1);
  });

  test('a change to the other sidewalk is announced', () => {
    const [, step] = planSteps('200,8 300,8 300,0 300,-8 400,-8', streets);

    expect(step).toMatchObject({
      vertexIndex: 1,
      maneuver: 'cross',
      instruction: 'Cross Main Street and continue',
    });
  });

  test('a wide street is crossed in a step of its own', () => {
    expect(listInstructions('200,14 300,14 300,0 300,-14 400,-14', streets).slice(1)).toEqual([
      'Cross Main Street on your right',
      'Turn left along Main Street',
    ]);
  });

  test('a turn onto the far sidewalk is due at the far kerb', () => {
    const [, step] = planSteps('0,8 92,8 100,8 108,8 108,100', streets);

    expect(step).toMatchObject({
      vertexIndex: 3,
      maneuver: 'left',
      instruction: 'Cross Mill Lane, then turn left',
      streetName: 'Mill Lane',
    });
  });

  test('a turn across the street that the route leaves names both streets', () => {
    expect(listInstructions('0,8 92,8 92,0 92,-8 92,-100', streets)[1]).toBe(
      'Turn right along Mill Lane, crossing Main Street',
    );
  });

  test('a crossing that reverses the direction gives both turns', () => {
    expect(listInstructions('200,8 300,8 300,0 300,-8 200,-8', streets)[1]).toBe(
      'Cross Main Street on your right, then turn right',
    );
  });

  test('a side branch of the street ahead is not a change to its other sidewalk', () => {
    const features = [
      buildStreet('West Road', '0,0 100,0'),
      buildStreet('East Road', '100,0 300,0'),
      buildStreet('East Road', '100,0 100,8 100,60'),
    ];

    expect(listInstructions('0,8 100,8 300,8', features)[1]).toBe('Continue along East Road');
  });

  test('a street that is crossed straight on and followed only briefly is named as crossed', () => {
    const features = [
      buildStreet('West Road', '0,0 100,0'),
      buildStreet('East Road', '100,0 140,0'),
      buildStreet('East Road', '100,0 100,8 100,60'),
    ];

    expect(listInstructions('0,8 100,8 140,8 140,100', features)[1]).toMatch(/^Cross East Road/);
  });

  test('a path that passes over a street without meeting it does not cross it', () => {
    expect(listInstructions('300,-100 300,100', streets)).toEqual([
      'Walk north toward your destination',
    ]);
  });
});

describe('the steps of any path', () => {
  const coordinate = fc.integer({ min: -60, max: 60 });
  const offsets = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 12 });
  const assertForAllPaths = assertSteps =>
    fc.assert(
      fc.property(offsets, points => {
        assertSteps(planSteps(points.join(' '), [mainStreet]), points.length);
      }),
    );

  test('run in order from its first vertex to its last', () => {
    assertForAllPaths((steps, vertexCount) => {
      const vertexIndexes = steps.map(step => step.vertexIndex);

      expect(vertexIndexes).toEqual(vertexIndexes.toSorted((left, right) => left - right));
      expect([vertexIndexes[0], vertexIndexes.at(-1)]).toEqual([0, vertexCount - 1]);
    });
  });

  test('have well-formed text', () => {
    assertForAllPaths(steps => {
      for (const { instruction } of steps) {
        expect(instruction).not.toMatch(/null|undefined|false|\s$|\s\s|\.$/);
      }
    });
  });

  test('never name an absent street', () => {
    assertForAllPaths(steps => {
      for (const { streetName } of steps) {
        expect([null, 'Main Street']).toContain(streetName);
      }
    });
  });
});
