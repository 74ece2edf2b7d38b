import { buildPath } from '@northstep/core';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import { createPool } from '../../../src/db/pool';
import { createSurroundingsLoader } from '../../../src/routing/surroundings/createSurroundingsLoader';
import { sampleTown } from '../../support/sampleTown';

const pool = createPool(sampleTown.databaseUrl);
const query = jest.spyOn(pool, 'query');
const paths = [buildPath([SAMPLE_TOWN_START, DESTINATION_CAFE])];

const findStreetName = surroundings =>
  surroundings.findWayBeside(SAMPLE_TOWN_START, 25, () => true)?.feature.name;

beforeEach(() => query.mockClear());
afterAll(() => pool.end());

test('loads the map along a path in one query', async () => {
  const surroundings = await createSurroundingsLoader(pool)(paths);

  expect(findStreetName(surroundings)).toBe('Abbey Street');
  expect(query).toHaveBeenCalledTimes(1);
});

test('does not query the same area again', async () => {
  const loadSurroundings = createSurroundingsLoader(pool);
  await loadSurroundings(paths);

  const surroundings = await loadSurroundings(paths);

  expect(findStreetName(surroundings)).toBe('Abbey Street');
  expect(query).toHaveBeenCalledTimes(1);
});

test('a failed query is repeated by the next request', async () => {
  const loadSurroundings = createSurroundingsLoader(pool);
  query.mockRejectedValueOnce(new Error('Connection terminated'));
  await expect(loadSurroundings(paths)).rejects.toThrow('Connection terminated');

  const surroundings = await loadSurroundings(paths);

  expect(findStreetName(surroundings)).toBe('Abbey Street');
});
