import express from 'express';
import { listen } from '../../src/api/listen';

let nextOsmId = 1;

/** A jsonv2 result in the shape of Nominatim 5.3: coordinates are strings, and ids numbers. */
export function buildNominatimResult({ lat = 60.17, lon = 24.94, ...overrides } = {}) {
  return {
    place_id: 900 + nextOsmId,
    osm_type: 'node',
    osm_id: nextOsmId++,
    lat: lat.toFixed(7),
    lon: lon.toFixed(7),
    category: 'amenity',
    type: 'cafe',
    place_rank: 30,
    name: 'Corner Cafe',
    address: { house_number: '4', road: 'Mill Street', city: 'Testville', country: 'Testland' },
    extratags: null,
    ...overrides,
  };
}

/**
 * An HTTP server under the path /nominatim. `getBody(query)` supplies each response; a test sets
 * another status through its second argument, the Express response.
 */
export async function startNominatimStandIn() {
  const getBody = jest.fn().mockReturnValue([]);
  const app = express().get('/nominatim/:endpoint', async (request, response) => {
    response.send(await getBody({ ...request.params, ...request.query }, response));
  });
  const server = await listen(app, { host: '127.0.0.1', port: 0 });
  return {
    url: `${server.url}/nominatim/`,
    getBody,
    listRequests: () => getBody.mock.calls.map(([parameters]) => parameters),
    close: server.close,
  };
}
