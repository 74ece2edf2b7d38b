import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import { readDataset } from '../../src/db/dataset';
import { createPool } from '../../src/db/pool';
import { importExtract } from '../../src/import/importExtract';
import { createPostgisPlaceSource } from '../../src/places/postgis/createPostgisPlaceSource';
import { waitUntil } from '../support/asyncHelpers';
import {
  buildNode,
  buildSquareArea,
  buildStreet,
  EXTRACT_CENTER,
  locatePoint,
  writeExtract,
} from '../support/writeExtract';

const IMPORT_COMMAND = ['--import', 'tsx', join(__dirname, '../../src/import/main.ts')];

jest.setTimeout(180_000);

let database, pool, extractDirectory;

beforeEach(async () => {
  database = await createTestDatabase();
  pool = createPool(database.databaseUrl);
  extractDirectory = await mkdtemp(join(tmpdir(), 'northstep-extracts-'));
});

afterEach(async () => {
  await pool.end();
  await database.drop();
  await rm(extractDirectory, { recursive: true });
});

/** Writes a street with one address and one café, followed by `extraFeatures`. */
async function writeCafeExtract(cafeName, extraFeatures = []) {
  const extractPath = join(extractDirectory, `${cafeName}.osm`);
  await writeExtract(extractPath, [
    buildStreet('High Street', 0),
    buildNode(50, 20, { 'addr:street': 'High Street', 'addr:housenumber': '1' }),
    buildNode(100, 40, { amenity: 'cafe', name: cafeName }),
    ...extraFeatures,
  ]);
  return extractPath;
}

const runImport = (extractPath, overrides = {}) =>
  importExtract({ ...database, extractPath, reportProgress: () => {}, ...overrides });
const importCafe = async (cafeName, overrides?) =>
  runImport(await writeCafeExtract(cafeName), overrides);
const searchPlaces = query =>
  createPostgisPlaceSource(pool).searchPlaces({ query, near: EXTRACT_CENTER });
const listCafeNames = async () => (await searchPlaces('cafe')).map(place => place.name);
const listTileDirectories = async () => (await readdir(database.dataDirectory)).sort();

const buildEnvironment = (overrides = {}) => ({
  ...process.env,
  DATABASE_URL: database.databaseUrl,
  DATA_DIRECTORY: database.dataDirectory,
  ...overrides,
});

describe('a first import', () => {
  test('finds no dataset before it', async () => {
    expect(await readDataset(pool)).toBeNull();
  });

  test('records the area that the extract covers', async () => {
    await importCafe('Old');

    const { coverage } = await readDataset(pool);

    expect(coverage.west).toBeCloseTo(EXTRACT_CENTER.lon, 5);
    expect(coverage.north).toBeCloseTo(locatePoint(100, 40).lat, 5);
  });
});

describe('a re-import', () => {
  test('replaces the places while no concurrent search fails or finds nothing', async () => {
    await importCafe('Old');
    const seenResults = new Set();
    let isImporting = true;
    async function searchRepeatedly() {
      while (isImporting) {
        seenResults.add(String(await listCafeNames()));
      }
      seenResults.add(String(await listCafeNames()));
    }

    await Promise.all([
      importCafe('New').finally(() => (isImporting = false)),
      searchRepeatedly(),
      searchRepeatedly(),
    ]);

    expect([...seenResults]).toEqual(['Old', 'New']);
  });

  test('keeps the ids of places, streets and addresses', async () => {
    const listIds = () =>
      Promise.all(
        ['cafe', 'high street', 'high street 1'].map(
          async query => (await searchPlaces(query))[0].id,
        ),
      );
    await importCafe('Old');
    const expectedIds = await listIds();

    await runImport(await writeCafeExtract('Renamed', [buildStreet('Abbey Road', -200)]));

    expect(await listIds()).toEqual(expectedIds);
  });

  test('keeps the tiles of the previous dataset and removes older ones', async () => {
    await importCafe('First');
    const second = await importCafe('Second');
    const third = await importCafe('Third');

    expect(await listTileDirectories()).toEqual([second.id, third.id].sort());
  });

  test("keeps another database's tiles and unrelated files in the data directory", async () => {
    const otherDatabase = await createTestDatabase();
    const other = await importCafe('Other', { databaseUrl: otherDatabase.databaseUrl });
    await otherDatabase.drop();
    await mkdir(join(database.dataDirectory, 'extracts'));

    const own = await importCafe('Own');

    expect(await listTileDirectories()).toEqual([other.id, own.id, 'extracts'].sort());
  });
});

describe('an import that does not finish', () => {
  const LAST_STEP_MESSAGE = 'Deriving the tables for directions';

  test('leaves the old dataset and no tiles of its own when it fails', async () => {
    const { id } = await importCafe('Old');
    const reportProgress = message => {
      if (message === LAST_STEP_MESSAGE) {
        throw new Error('Simulated failure');
      }
    };

    await expect(importCafe('New', { reportProgress })).rejects.toThrow('Simulated failure');

    expect(await listCafeNames()).toEqual(['Old']);
    expect(await listTileDirectories()).toEqual([id]);
  });

  /** Kills an import that has built its tiles and tables and is waiting to swap them in. */
  async function killImportBeforeSwap() {
    // The swap renames the live schema, so it waits for this uncommitted change to that schema.
    const blocker = await pool.connect();
    await blocker.query('BEGIN; GRANT USAGE ON SCHEMA northstep_live TO PUBLIC');
    const child = spawn(process.execPath, [...IMPORT_COMMAND, await writeCafeExtract('Killed')], {
      env: buildEnvironment(),
    });
    const countImportSessions = async condition => {
      const { rowCount } = await pool.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'northstep import' AND ${condition}`,
      );
      return rowCount;
    };
    try {
      const pendingMessages = new Set([LAST_STEP_MESSAGE, 'Built the routing tiles']);
      for await (const line of createInterface(child.stdout)) {
        pendingMessages.delete(line.split(' s  ')[1]);
        if (pendingMessages.size === 0) {
          break;
        }
      }
      await waitUntil(async () => (await countImportSessions("wait_event_type = 'Lock'")) === 1);
      child.kill('SIGKILL');
      await once(child, 'exit');
      await waitUntil(async () => (await countImportSessions('true')) === 0);
    } finally {
      child.kill('SIGKILL');
      blocker.release(true);
    }
  }

  test('leaves the old dataset when it is killed', async () => {
    const dataset = await importCafe('Old');

    await killImportBeforeSwap();

    expect(await readDataset(pool)).toEqual(dataset);
    expect(await listCafeNames()).toEqual(['Old']);
  });

  test('has its tiles removed by the next import', async () => {
    const previous = await importCafe('Old');
    await killImportBeforeSwap();
    expect(await listTileDirectories()).toHaveLength(2);

    const next = await importCafe('New');

    expect(await listTileDirectories()).toEqual([previous.id, next.id].sort());
  });
});

test('refuses a second import while one runs, and the first one finishes', async () => {
  await importCafe('Old');
  const blocker = await pool.connect();
  await blocker.query('BEGIN; LOCK northstep_live.dataset');
  const firstImport = importCafe('First');
  await waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pg_locks JOIN pg_database ON oid = database
       WHERE locktype = 'advisory' AND datname = current_database()`,
    );
    return rowCount === 1;
  });

  await expect(importCafe('Second').finally(() => blocker.release(true))).rejects.toThrow(
    'Another import is running',
  );

  await firstImport;
  expect(await listCafeNames()).toEqual(['First']);
});

describe('the import command exits with code 1 and one message for', () => {
  async function expectFailure(commandArguments, expectedMessage, environment?) {
    const failure = await promisify(execFile)(
      process.execPath,
      [...IMPORT_COMMAND, ...commandArguments],
      {
        env: buildEnvironment(environment),
      },
    ).catch(error => error);

    expect(failure.code).toBe(1);
    expect(failure.stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
  }

  async function writeRawExtract(fileName, content) {
    await writeFile(join(extractDirectory, fileName), content);
    return join(extractDirectory, fileName);
  }

  test('no argument', () => expectFailure([], 'Usage: npm run import'));

  test('a missing file', () =>
    expectFailure([join(extractDirectory, 'missing.osm.pbf')], 'does not exist'));

  test('a file that is not OpenStreetMap data', async () => {
    const extractPath = await writeRawExtract('page.osm.pbf', '<html>Not found</html>');

    await expectFailure([extractPath], 'not an OpenStreetMap extract');
  });

  test('a truncated file', async () => {
    const completePath = join(extractDirectory, 'complete.osm.pbf');
    execFileSync('osmium', ['cat', await writeCafeExtract('Old'), '-o', completePath]);
    const truncatedContent = (await readFile(completePath)).subarray(0, -10);

    await expectFailure(
      [await writeRawExtract('truncated.osm.pbf', truncatedContent)],
      'truncated',
    );
  });

  test('an extract without streets', async () => {
    const content = '<osm version="0.6"><node id="1" lat="48" lon="11"/></osm>';

    await expectFailure([await writeRawExtract('node.osm', content)], 'contains no streets');
  });

  test('an extract whose only ways are buildings', async () => {
    const extractPath = join(extractDirectory, 'buildings.osm');
    await writeExtract(extractPath, [buildSquareArea(0, 0, 20, { building: 'yes' })]);

    await expectFailure([extractPath], 'contains no streets');
  });

  const STREET_OPL = 'w1 v1 Thighway=residential Nn1,n2';

  test('an unsorted extract', async () => {
    const content = ['n2 v1 x11 y48', 'n1 v1 x11.001 y48', STREET_OPL].join('\n');

    await expectFailure([await writeRawExtract('unsorted.opl', content)], 'osmium sort');
  });

  test('a history file', async () => {
    const content = ['n1 v1 x11 y48', 'n1 v2 x11 y48', 'n2 v1 x11.001 y48', STREET_OPL].join('\n');

    await expectFailure([await writeRawExtract('history.opl', content)], 'osmium time-filter');
  });

  test('a missing osmium', async () => {
    await expectFailure([await writeCafeExtract('Old')], 'Install osmium-tool', {
      PATH: extractDirectory,
    });
  });

  test('a missing Python', async () => {
    const osmiumPath = execFileSync('which', ['osmium'], { encoding: 'utf8' }).trim();
    await symlink(osmiumPath, join(extractDirectory, 'osmium'));

    await expectFailure([await writeCafeExtract('Old')], 'Install Python 3', {
      PATH: extractDirectory,
    });
  });

  test('a database that it cannot connect to', async () => {
    await expectFailure([await writeCafeExtract('Old')], 'Cannot connect to DATABASE_URL', {
      DATABASE_URL: `${database.databaseUrl}_missing`,
    });
  });
});
