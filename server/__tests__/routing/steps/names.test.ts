import {
  buildFeature,
  buildStreet,
  buildStructure,
  listInstructions,
  planSteps,
} from '../support/buildScene';

const mainStreet = buildStreet('Main Street', '-50,0 400,0');
const park = buildFeature('park', 'Elm Park', '0,20 300,20 300,300 0,300 0,20');

describe('street names', () => {
  test('a route on a street is "on" it', () => {
    expect(listInstructions('0,0 200,0', [mainStreet])).toEqual(['Walk east on Main Street']);
  });

  test('a sidewalk is "along" the street that it runs beside', () => {
    const [step] = planSteps('0,8 200,8', [mainStreet]);

    expect(step).toMatchObject({
      instruction: 'Walk east along Main Street',
      streetName: 'Main Street',
    });
  });

  test('a cycle path gets the same name', () => {
    expect(listInstructions('0,8 200,8', [mainStreet], { mode: 'bike' })).toEqual([
      'Cycle east along Main Street',
    ]);
  });

  test.each([
    [24, 'Main Street'],
    [26, null],
  ])('a parallel path %d m from the street has streetName %s', (distanceM, expectedName) => {
    const [step] = planSteps(`0,${distanceM} 200,${distanceM}`, [mainStreet]);

    expect(step.streetName).toBe(expectedName);
  });

  test('the nearer of two parallel streets gives the name', () => {
    const backLane = buildStreet('Back Lane', '-50,20 400,20');

    expect(planSteps('0,14 200,14', [mainStreet, backLane])[0].streetName).toBe('Back Lane');
  });

  test('a nearby street that is not parallel gives no name', () => {
    expect(planSteps('0,2 10,22', [mainStreet])[0].streetName).toBeNull();
  });

  test('a street that is parallel for only a small part of the step gives no name', () => {
    const shortStreet = buildStreet('Short Street', '80,0 140,0');

    expect(planSteps('0,8 300,8', [shortStreet])[0].streetName).toBeNull();
  });

  test('a path that continues beyond the end of a street is not named after it', () => {
    expect(planSteps('402,0 422,0', [mainStreet])[0].streetName).toBeNull();
  });

  test('a road tunnel does not name the path above it', () => {
    const tunnel = buildStreet('Ring Tunnel', '-50,0 400,0', { structure: 'underpass' });

    expect(planSteps('0,5 200,5', [tunnel])[0].streetName).toBeNull();
  });

  test('several ways of one street are one step', () => {
    const ways = [buildStreet('Long Row', '0,0 90,0'), buildStreet('Long Row', '90,0 200,10')];

    expect(listInstructions('0,0 90,0 200,10', ways)).toEqual(['Walk east on Long Row']);
  });

  test('an unnamed 60 m between two parts of one street has no step', () => {
    const ways = [buildStreet('Long Row', '0,0 90,0'), buildStreet('Long Row', '150,0 300,0')];

    expect(listInstructions('0,0 90,0 150,0 300,0', ways)).toEqual(['Walk east on Long Row']);
  });

  test('a change of name without a turn is announced', () => {
    const ways = [buildStreet('West Road', '0,0 90,0'), buildStreet('East Road', '90,0 200,0')];

    expect(listInstructions('0,0 90,0 200,0', ways)).toEqual([
      'Walk east on West Road',
      'Continue onto East Road',
    ]);
  });
});

describe('without a street', () => {
  test('a path in a park is named after the park, but has no streetName', () => {
    const [, step] = planSteps('0,8 100,8 100,20 100,150', [mainStreet, park]);

    expect(step).toMatchObject({ instruction: 'Turn left into Elm Park', streetName: null });
  });

  test('a turn inside a park names a landmark', () => {
    const statue = buildFeature('sight', 'Poets Stone', '110,160');

    expect(listInstructions('100,50 100,150 200,150', [park, statue])).toEqual([
      'Walk north through Elm Park',
      'Turn right at Poets Stone',
    ]);
  });

  test.each([
    [29, 'Turn right at Ateneum'],
    [31, 'Turn right toward your destination'],
  ])('a turn %d m from a landmark reads "%s"', (distanceM, expected) => {
    const museum = buildFeature('sight', 'Ateneum', `0,${100 + distanceM}`);

    expect(listInstructions('0,0 0,100 100,100', [museum])[1]).toBe(expected);
  });

  test('a museum is preferred to a slightly nearer shop', () => {
    const landmarks = [
      buildFeature('shop', 'Kiosk', '0,110'),
      buildFeature('sight', 'Ateneum', '-15,100'),
    ];

    expect(listInstructions('0,0 0,100 100,100', landmarks)[1]).toBe('Turn right at Ateneum');
  });

  test('a landmark at street level does not mark a turn in an underpass', () => {
    const features = [
      buildStructure('underpass', '0,0 0,100 100,100'),
      buildFeature('sight', 'Ateneum', '0,105'),
    ];

    expect(listInstructions('0,0 0,100 100,100', features)[1]).toBe(
      'Turn right in the underpass toward your destination',
    );
  });

  test('an unnamed step names the street that it leads to', () => {
    expect(listInstructions('0,100 0,0 100,0', [mainStreet])).toEqual([
      'Walk south toward Main Street',
      'Turn left onto Main Street',
    ]);
  });

  test('the building that the route is in is no landmark', () => {
    const features = [
      buildStructure('passage', '0,0 0,80 60,80'),
      buildFeature('building', 'Forum', '-9,-5 70,-5 70,90 -9,90 -9,-5'),
    ];

    expect(listInstructions('0,0 0,80 60,80', features)[1]).toBe(
      'Turn right toward your destination',
    );
  });

  test('a corridor below a building is underground, not an underpass', () => {
    const features = [
      buildStructure('underpass', '0,0 0,80'),
      buildFeature('building', 'Forum', '-30,-5 30,-5 30,90 -30,90 -30,-5'),
    ];

    expect(listInstructions('0,0 0,80', features)).toEqual([
      'Walk north through Forum, underground',
    ]);
  });

  test('a path inside a building is named after it without an indoor tag', () => {
    const forum = buildFeature('building', 'Forum', '-30,-5 30,-5 30,90 -30,90 -30,-5');

    expect(listInstructions('0,0 0,80', [forum])).toEqual(['Walk north through Forum']);
  });

  test('an indoor corridor is named after its building', () => {
    const features = [
      buildStructure('indoor', '0,0 0,80'),
      buildFeature('building', 'Forum', '-30,-5 30,-5 30,90 -30,90 -30,-5'),
    ];

    expect(listInstructions('0,0 0,80', features)).toEqual(['Walk north through Forum']);
  });
});
