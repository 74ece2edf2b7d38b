import { once } from 'node:events';
import { createNominatimPlaceSource } from '../../../src/places/nominatim/createNominatimPlaceSource';
import { buildNominatimResult, startNominatimStandIn } from '../../support/startNominatimStandIn';

const NEAR = { lat: 60, lon: 25 };
const STREET = { category: 'highway', type: 'residential', place_rank: 26, name: 'Mill Street' };
const STREET_ADDRESS = { road: 'Mill Street', city: 'Testville' };

let nominatim, placeSource;

beforeEach(async () => {
  nominatim = await startNominatimStandIn();
  placeSource = createNominatimPlaceSource(nominatim.url);
});
afterEach(() => nominatim.close());

const respondWith = (...results) =>
  nominatim.getBody.mockReturnValue(results.map(buildNominatimResult));
const search = (query, near = NEAR) => placeSource.searchPlaces({ query, near });
const listNames = places => places.map(place => place.name);

describe('searchPlaces', () => {
  test('converts a result to a Place identified by its OpenStreetMap id', async () => {
    respondWith({ osm_type: 'way', osm_id: 42 });

    expect(await search('corner cafe')).toEqual([
      {
        id: 'w42',
        name: 'Corner Cafe',
        address: 'Mill Street 4, Testville',
        category: 'cafe',
        lat: 60.17,
        lon: 24.94,
        source: 'search',
      },
    ]);
  });

  test('sends one request, with the position, when the name is found nearby', async () => {
    respondWith({ name: 'Café & Co' });

    await search('cafe & co');

    expect(nominatim.listRequests()).toEqual([
      {
        endpoint: 'search',
        q: 'cafe & co 60.000000,25.000000',
        format: 'jsonv2',
        addressdetails: '1',
        extratags: '1',
        dedupe: '0',
        limit: '50',
      },
    ]);
  });

  test('finds a place beyond the 0.1° that a request with coordinates covers', async () => {
    const town = buildNominatimResult({ name: 'Farville', lat: 62 });
    nominatim.getBody.mockImplementation(({ q }) => (q === 'farville' ? [town] : []));

    expect(listNames(await search('farville'))).toEqual(['Farville']);
  });

  test('lists a place once when both requests return it', async () => {
    respondWith({ name: 'Corner Cafe' });

    expect(await search('corner')).toHaveLength(1);
  });

  test('puts the branch that is nearest in metres first', async () => {
    // At 60° N, 0.003° of longitude is 167 m and 0.002° of latitude is 222 m.
    respondWith({ osm_id: 1, lat: 60.002, lon: 25 }, { osm_id: 2, lat: 60, lon: 25.003 });

    expect((await search('corner cafe')).map(place => place.id)).toEqual(['n2', 'n1']);
  });

  test('puts an address before the nearer businesses at that address', async () => {
    respondWith({ ...NEAR }, { name: '', category: 'place', type: 'house' });

    expect((await search('4 mill street'))[0]).toMatchObject({
      name: 'Mill Street 4',
      address: 'Testville',
      category: 'address',
    });
  });

  test('gives two rows for three segments of a street and a bus stop of the same name', async () => {
    const segment = { ...STREET, address: STREET_ADDRESS };
    respondWith(segment, segment, segment, { ...segment, type: 'bus_stop', place_rank: 30 });

    expect((await search('mill street')).map(place => place.category)).toEqual([
      'street',
      'bus_stop',
    ]);
  });

  test('keeps streets of the same name in different towns', async () => {
    respondWith(
      { ...STREET, address: STREET_ADDRESS },
      { ...STREET, address: { road: 'Mill Street', village: 'Otherby' } },
    );

    expect(await search('mill street')).toHaveLength(2);
  });

  test("keeps Nominatim's order without a position", async () => {
    respondWith({ name: 'Mill Pond', lat: 10 }, { name: 'Mill Bakery' });

    expect(listNames(await search('mill', null))).toEqual(['Mill Pond', 'Mill Bakery']);
  });

  test('accepts a result without an OpenStreetMap id or an address', async () => {
    respondWith({ osm_type: undefined, osm_id: undefined, address: undefined, type: 'postcode' });

    expect(await search('00100')).toMatchObject([{ id: 'postcode:60.17,24.94', address: '' }]);
  });

  test('returns at most 20 places', async () => {
    respondWith(...Array(50).fill({}));

    expect(await search('corner cafe')).toHaveLength(20);
  });

  test("removes Nominatim's tag and address syntax from the query", async () => {
    await search('[amenity=cafe] Salt, Pepper', null);

    expect(nominatim.listRequests()[0].q).toBe('amenity=cafe Salt Pepper');
  });

  test('sends no request for a query without letters or digits', async () => {
    expect(await search('[☕]')).toEqual([]);
    expect(nominatim.listRequests()).toEqual([]);
  });
});

describe('findPlacesByCategory', () => {
  const findPlaces = category => placeSource.findPlacesByCategory({ category, near: NEAR });

  test.each([
    ['cafe', '[amenity=cafe]'],
    ['bank', '[amenity=bank]'],
    ['pharmacy', '[amenity=pharmacy]'],
    ['supermarket', '[shop=supermarket]'],
    ['restaurant', '[amenity=restaurant]'],
    ['atm', '[amenity=atm]'],
  ])('asks for %s as %s, with decimal points in whole coordinates', async (category, tag) => {
    await findPlaces(category);

    expect(nominatim.listRequests().map(({ q }) => q)).toContain(`${tag} 60.000000,25.000000`);
  });

  test('sorts by distance in metres', async () => {
    respondWith({ name: 'North', lat: 60.002, lon: 25 }, { name: 'East', lat: 60, lon: 25.003 });

    expect(await findPlaces('cafe')).toMatchObject([
      { name: 'East', source: 'category' },
      { name: 'North', source: 'category' },
    ]);
  });

  test('lists unnamed ATMs and banks tagged atm=yes, each with a readable name', async () => {
    const atms = [
      { type: 'atm', name: '' },
      { type: 'atm', name: '', extratags: { operator: 'Cashly' } },
    ];
    const banks = [
      { type: 'bank', name: 'River Bank', extratags: { atm: 'yes' } },
      { type: 'bank', name: 'Cashless Bank', extratags: { atm: 'no' } },
    ];
    nominatim.getBody.mockImplementation(({ q }) =>
      (q.startsWith('[amenity=atm]') ? atms : banks).map(buildNominatimResult),
    );

    expect(listNames(await findPlaces('atm'))).toEqual(['ATM', 'Cashly ATM', 'River Bank']);
  });

  test('names an unnamed place after its category', async () => {
    respondWith({ type: 'pharmacy', name: '' });

    expect(listNames(await findPlaces('pharmacy'))).toEqual(['Pharmacy']);
  });
});

describe('reverseGeocode', () => {
  test('returns the requested point, named after the address and not the business', async () => {
    nominatim.getBody.mockReturnValue(buildNominatimResult({ lat: 60.0001, lon: 25.0001 }));

    expect(await placeSource.reverseGeocode(NEAR)).toMatchObject({
      ...NEAR,
      name: 'Mill Street 4',
      source: 'search',
    });
  });

  test.each([
    ['no result', { error: 'Unable to geocode' }],
    [
      'only the country',
      buildNominatimResult({ type: 'country', place_rank: 4, address: { country: 'Testland' } }),
    ],
  ])('names the point by its coordinates when Nominatim has %s', async (_description, body) => {
    nominatim.getBody.mockReturnValue(body);

    expect(await placeSource.reverseGeocode(NEAR)).toMatchObject({
      ...NEAR,
      name: '60.00000, 25.00000',
    });
  });
});

describe('failures', () => {
  test.each([
    [400, { error: { code: 400, message: 'Invalid parameter' } }],
    [400, 'ERROR 400: invalid format'],
    [404, { title: '404 Not Found' }],
    [500, { title: '500 Internal Server Error' }],
  ])('rejects on status %d with body %j', async (status, body) => {
    nominatim.getBody.mockImplementation((_parameters, response) => {
      response.status(status);
      return body;
    });

    await expect(search('cafe')).rejects.toThrow(`status ${status}`);
  });

  test.each([
    ['SyntaxError', '<html>Welcome</html>'],
    ['ZodError', [{ name: 'No coordinates' }]],
  ])('rejects with a %s on status 200 with body %j', async (name, body) => {
    nominatim.getBody.mockReturnValue(body);

    await expect(search('cafe')).rejects.toMatchObject({ name });
  });

  test('rejects when Nominatim does not answer within the timeout', async () => {
    nominatim.getBody.mockImplementation((_parameters, response) => once(response, 'close'));

    const result = createNominatimPlaceSource(nominatim.url, 100).reverseGeocode(NEAR);

    await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
