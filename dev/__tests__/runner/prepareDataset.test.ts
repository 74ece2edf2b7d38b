import { readDataset } from '@northstep/server/src/db/dataset';
import { importExtract } from '@northstep/server/src/import/importExtract';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { prepareDataset } from '../../runner/prepareDataset';

jest.mock('@northstep/server/src/db/dataset', () => ({ readDataset: jest.fn() }));
jest.mock('@northstep/server/src/import/importExtract', () => ({ importExtract: jest.fn() }));
jest.mock('../../town/writeSampleTown', () => ({
  SAMPLE_TOWN_FILE_NAME: 'sample-town.osm.pbf',
  writeSampleTown: async () => '/data/sample-town.osm.pbf',
}));

let dataDirectory;

const runPreparation = () =>
  prepareDataset({ databaseUrl: 'postgres://unused', dataDirectory }, jest.fn());

function stubDataset(fileName, { hasTiles = true, hasExtract = true } = {}) {
  const extractPath = path.join(dataDirectory, fileName);
  readDataset.mockResolvedValue({ id: 'dataset-1', extractPath });
  if (hasTiles) {
    mkdirSync(path.join(dataDirectory, 'dataset-1'));
  }
  if (hasExtract) {
    writeFileSync(extractPath, '');
  }
  return extractPath;
}

beforeEach(() => {
  jest.resetAllMocks();
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'northstep-runner-'));
});
afterEach(() => rmSync(dataDirectory, { recursive: true }));

test('imports the sample town into an empty database', async () => {
  readDataset.mockResolvedValue(null);

  await runPreparation();

  expect(importExtract).toHaveBeenCalledWith(
    expect.objectContaining({ extractPath: '/data/sample-town.osm.pbf', dataDirectory }),
  );
});

test('keeps an imported sample town', async () => {
  stubDataset('sample-town.osm.pbf');

  await runPreparation();

  expect(importExtract).not.toHaveBeenCalled();
});

test('imports the sample town again when its tiles are missing', async () => {
  stubDataset('sample-town.osm.pbf', { hasTiles: false });

  await runPreparation();

  expect(importExtract).toHaveBeenCalledTimes(1);
});

test('returns the path of an imported city', async () => {
  const extractPath = stubDataset('city.osm.pbf');

  expect(await runPreparation()).toBe(extractPath);
});

test('never replaces an imported city whose tiles are missing', async () => {
  const extractPath = stubDataset('city.osm.pbf', { hasTiles: false });

  await expect(runPreparation()).rejects.toThrow(`npm run import -- ${extractPath}`);
  expect(importExtract).not.toHaveBeenCalled();
});

test('names a city extract that no longer exists', async () => {
  const extractPath = stubDataset('city.osm.pbf', { hasExtract: false });

  await expect(runPreparation()).rejects.toThrow(`${extractPath} no longer exists`);
});

test('explains an unreachable database', async () => {
  readDataset.mockRejectedValue({ message: '', code: 'ECONNREFUSED' });

  await expect(runPreparation()).rejects.toThrow(/DATABASE_URL: ECONNREFUSED.*fake GeoApi/);
});
