import { join } from 'node:path';
import { computeDistanceM, MAX_PLACE_COUNT, MAX_QUERY_LENGTH, placeSchema } from '@northstep/core';
import { createTestDatabase } from '@northstep/dev/testing/createTestDatabase';
import fc from 'fast-check';
import { createPool } from '../../../src/db/pool';
import { importExtract } from '../../../src/import/importExtract';
import { createPostgisPlaceSource } from '../../../src/places/postgis/createPostgisPlaceSource';
import { EXTRACT_CENTER, locatePoint, writeExtract } from '../../support/writeExtract';
import { PLACE_FIXTURE } from './placeFixture';

jest.setTimeout(120_000);

let database, pool, placeSource;

beforeAll(async () => {
  database = await createTestDatabase();
  const extractPath = join(database.dataDirectory, 'places.osm');
  await writeExtract(extractPath, PLACE_FIXTURE);
  await importExtract({ ...database, extractPath, reportProgress: () => {} });
  pool = createPool(database.databaseUrl);
  placeSource = createPostgisPlaceSource(pool);
});

afterAll(async () => {
  await pool?.end();
  await database.drop();
});

const searchPlaces = (query, near = EXTRACT_CENTER) => placeSource.searchPlaces({ query, near });
const searchNames = async (query, near?) =>
  (await searchPlaces(query, near)).map(({ name }) => name);
const listDistancesM = places => places.map(place => computeDistanceM(EXTRACT_CENTER, place));
const sortNumbers = values => [...values].sort((left, right) => left - right);

describe('finds a place by', () => {
  test.each([
    ['two characters', 'pe', 'Petit Matin'],
    ['word prefixes in any order', 'mat pet', 'Petit Matin'],
    ['upper case, stray spaces and punctuation', '  PETIT,   matin!! ', 'Petit Matin'],
    ['ss for ß', 'weisse rose', 'Weiße Rose'],
    ['o for ø', 'smorrebrod', 'Smørrebrød'],
    ['l for ł', 'lodz muller', 'Łódź Müller'],
    ['ue for ü', 'mueller', 'Łódź Müller'],
    ['its name without the apostrophe', 'mcdougals', "McDougal's"],
    ['its name with a typographic apostrophe', 'McDougal’s', "McDougal's"],
    ['its name without a space', 'petitmatin', 'Petit Matin'],
    ['its name with an extra space', 'media corner', 'Mediacorner'],
    ['"and" for an ampersand', 'jack and jill', 'Jack & Jill'],
    ['"and" between two initials', 'h and m', 'H&M'],
    ['its means of transport', 'tram', 'Rathaus'],
    ['an abbreviation', 'St. Anne', 'Saint Anne'],
    ['an alternative name', 'pilgrim rest', 'Saint Anne'],
    ['its English name', 'house of books', 'Книжный дом'],
    ['its brand', 'freshly', 'Hafenmarkt'],
    ['its cuisine', 'pizza', 'Da Enzo'],
    ['its name and category', 'enzo restaurant', 'Da Enzo'],
    ['a Cyrillic prefix in upper case', 'КНИЖ', 'Книжный дом'],
    ['Greek without accents', 'καλοσ κοσμος', 'Καλός Κόσμος'],
    ['the middle of a Japanese name', '書店', '東京書店'],
    [
      'a very long word',
      'Donaudampfschifffahrtsgesellschaft',
      'Donaudampfschifffahrtsgesellschaft',
    ],
    ['a name that contains markup', 'back slash', 'Back\\slash "Quoted" <b>'],
    ['a missing letter', 'Pett Matin', 'Petit Matin'],
    ['an extra letter', 'Petit Mattin', 'Petit Matin'],
    ['a wrong first letter', 'Betit Matin', 'Petit Matin'],
    ['swapped letters', 'Ptei', 'Petit Matin'],
    ['a Cyrillic typo', 'книжнй', 'Книжный дом'],
    ['a typo in its category', 'phrmacy hafen', 'Apotheke am Hafen'],
  ])('%s', async (_description, query, expectedName) => {
    expect((await searchNames(query))[0]).toBe(expectedName);
  });
});

describe('ranking', () => {
  test('lists the branches of a chain nearest first, although one is prominent', async () => {
    const distancesM = listDistancesM(await searchPlaces('Bean There'));

    expect(distancesM).toHaveLength(4);
    expect(distancesM).toEqual(sortNumbers(distancesM));
  });

  test('selects a branch by its street', async () => {
    const places = await searchPlaces('bean there church lane');

    expect(places.map(place => place.address)).toEqual(['Church Lane, Testheim']);
  });

  test.each(['pharmacy', 'chemist', 'pharmacies near me'])(
    'lists the category for "%s" nearest first',
    async query => {
      expect(await searchNames(query)).toEqual(['Apotheke am Hafen', 'Central Pharmacy']);
    },
  );

  test('lists cafés for "coffee"', async () => {
    expect((await searchPlaces('coffee'))[0]).toMatchObject({
      name: 'Petit Matin',
      category: 'cafe',
    });
  });

  test('puts a full name before a nearer place whose category contains that word', async () => {
    expect(await searchNames('Subway')).toEqual(['Subway', 'Exit A']);
  });

  test("puts a museum's name before the same alternative name of a station", async () => {
    expect(await searchNames('Zughaus')).toEqual(['Zughaus', 'Ostbahnhof']);
  });

  test('corrects no typo when the query matches a place nearby', async () => {
    expect(await searchNames('marple')).toEqual(['Marple']);
  });

  test('ranks by text alone without a position', async () => {
    expect((await searchNames('quilt', null))[0]).toBe('Quilt');
  });
});

describe('a prefix with hundreds of matches', () => {
  test('returns the nearest ones, up to the limit', async () => {
    const names = await searchNames('quilt st', locatePoint(10_000));

    expect(names).toEqual(
      Array.from({ length: MAX_PLACE_COUNT }, (_, index) => `Quilt Store ${index}`),
    );
  });

  test('finds them from 10 km away', async () => {
    expect((await searchNames('quilt st'))[0]).toBe('Quilt Store 0');
  });

  test('finds them from another continent', async () => {
    expect(await searchNames('qu', { lat: -34, lon: 151 })).toHaveLength(MAX_PLACE_COUNT);
  });

  test('includes a distant city', async () => {
    expect(await searchNames('qu', locatePoint(9_000))).toContain('Quentin');
  });

  test('includes a farther place whose full name is the query', async () => {
    expect(await searchNames('quilt', locatePoint(9_000))).toContain('Quilt');
  });
});

describe('duplicates', () => {
  test('three segments of a street and its bus stops give two rows', async () => {
    const places = await searchPlaces('Harbour Road');

    expect(places.map(place => place.category)).toEqual(['street', 'bus_stop']);
  });

  test('a café and the building of the same name give one row', async () => {
    expect(await searchPlaces('Petit Matin')).toMatchObject([{ category: 'cafe' }]);
  });

  test('entrances of one name give one row', async () => {
    expect(await searchPlaces('Arcadia')).toHaveLength(1);
  });

  test('a shop represents the bicycle parking and the entrance of the same name', async () => {
    expect(await searchPlaces('Flatpack')).toMatchObject([{ category: 'furniture' }]);
  });

  test('a bank represents the ATM of the same name', async () => {
    expect(await searchPlaces('Nordkasse')).toMatchObject([{ category: 'bank' }]);
  });

  test('a park and a restaurant of the same name in it give two rows', async () => {
    const places = await searchPlaces('Lindenhof');

    expect(places.map(place => place.category)).toEqual(['park', 'restaurant']);
  });

  test('streets of one name in two towns give two rows', async () => {
    const places = await searchPlaces('Church Lane');

    expect(places.map(place => place.address)).toEqual(['Testheim', 'Oberdorf']);
  });
});

describe('addresses', () => {
  test.each([
    ['Harbour Road 12', 'Harbour Road 12'],
    ['12 harbour rd', 'Harbour Road 12'],
    ['harbour road 12 b', 'Harbour Road 12B'],
    ['12b Harbour Road', 'Harbour Road 12B'],
    ['harbour12', 'Harbour Road 12'],
    ['Harbor Road 120', 'Harbour Road 120'],
    ['Hamnvägen 1', 'Harbour Road 1'],
    ['1234AB 1', 'Harbour Road 1'],
    ['Harbour Road 1, 1234 AB Testheim, Germany', 'Harbour Road 1'],
    ['Harbour Road 1 1234 AB Testheim Germany', 'Harbour Road 1'],
    ['Harbour Road 12 B 23', 'Harbour Road 12B'],
    ['Harbour Road 12 flat 3', 'Harbour Road 12'],
    ['350 5th ave', '5th Avenue 350'],
    ['Unmapped Close 3', 'Unmapped Close 3'],
  ])('"%s" finds %s', async (query, expectedName) => {
    expect((await searchPlaces(query))[0]).toMatchObject({
      name: expectedName,
      category: 'address',
    });
  });

  test('a number lists its lettered entrances once each, and no longer number', async () => {
    expect(await searchNames('Harbour Road 12')).toEqual(['Harbour Road 12', 'Harbour Road 12B']);
  });

  test('a city selects between equal addresses', async () => {
    expect(await searchPlaces('Church Lane 7 Oberdorf')).toMatchObject([{ address: 'Oberdorf' }]);
  });

  test('an unknown number gives the street', async () => {
    expect(await searchPlaces('Harbour Road 999')).toMatchObject([{ category: 'street' }]);
  });

  test('a place without an address gets its nearest street', async () => {
    expect((await searchPlaces('Da Enzo'))[0].address).toBe('Harbour Road, Testheim');
  });
});

describe('arbitrary input', () => {
  test.each([
    '%%',
    '__',
    "''",
    '\\\\',
    ':*',
    '&|!',
    '🎁🎁',
    '\0\0',
    '#street',
    '\ud800\ud800',
    'constructor',
  ])('%j matches nothing', async query => {
    expect(await searchPlaces(query)).toEqual([]);
  });

  test('any text from any position gives a list of valid places', async () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        'harbour',
        'road',
        'qu',
        '12',
        '99999999999',
        '١٢',
        ',',
        ' ',
        ' ',
        "'",
        '\\',
        '書',
        'ﷺ',
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const query = fc.array(fragment, { maxLength: 60, size: 'medium' });
    const near = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    await fc.assert(
      fc.asyncProperty(query, near, async (fragments, point) => {
        const places = await searchPlaces(fragments.join('').slice(0, MAX_QUERY_LENGTH), point);

        expect(placeSchema.array().safeParse(places).error).toBeUndefined();
      }),
    );
  });
});

describe('findPlacesByCategory', () => {
  const findPlaces = category =>
    placeSource.findPlacesByCategory({ category, near: EXTRACT_CENTER });

  test('lists the category nearest first', async () => {
    const distancesM = listDistancesM(await findPlaces('cafe'));

    expect(distancesM).toHaveLength(5);
    expect(distancesM).toEqual(sortNumbers(distancesM));
  });

  test('lists a bank with atm=yes and unnamed ATMs, each with a readable name', async () => {
    expect(await findPlaces('atm')).toMatchObject([
      { name: 'Sparbank', category: 'atm', source: 'category' },
      { name: 'ATM', category: 'atm', source: 'category' },
      { name: 'Cashnet ATM', category: 'atm', source: 'category' },
      { name: 'Nordkasse', category: 'atm', source: 'category' },
    ]);
  });

  test('gives a place the id that search gives it', async () => {
    const [supermarket] = await findPlaces('supermarket');

    expect((await searchPlaces('Hafenmarkt'))[0].id).toBe(supermarket.id);
  });
});

describe('reverseGeocode', () => {
  test('names the point after the nearest address and keeps its coordinates', async () => {
    const point = locatePoint(25, 5);

    expect(await placeSource.reverseGeocode(point)).toMatchObject({
      ...point,
      name: 'Harbour Road 1',
      address: 'Testheim',
      category: 'address',
    });
  });

  test('names the street when no address is within 100 m', async () => {
    expect(await placeSource.reverseGeocode(locatePoint(195, 15))).toMatchObject({
      name: 'Harbour Road',
      category: 'street',
    });
  });

  test('reads no row for a point far from the data', async () => {
    const client = await pool.connect();
    async function countReadRows() {
      const { rows } = await client.query(
        'SELECT sum(seq_tup_read + idx_tup_fetch)::int AS count FROM pg_stat_xact_user_tables',
      );
      return rows[0].count;
    }
    try {
      // The fixture's tables are too small for the planner to prefer an index.
      await client.query('BEGIN; SET LOCAL enable_seqscan = off');
      const initialRowCount = await countReadRows();

      await createPostgisPlaceSource(client).reverseGeocode({ lat: -34, lon: 151 });

      expect(await countReadRows()).toBe(initialRowCount);
    } finally {
      client.release(true);
    }
  });

  test('names the coordinates when no street is within 250 m', async () => {
    const point = locatePoint(500, -255);

    expect(await placeSource.reverseGeocode(point)).toMatchObject({
      name: `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`,
      category: null,
    });
  });
});
