import { createApp } from '../../src/api/createApp';
import { createLogger } from '../../src/api/logging';

export const STUB_COVERAGE = { south: 60, west: 24, north: 61, east: 25 };

export const STUB_PLACE = {
  id: 'n1',
  name: 'Corner Cafe',
  address: 'Mill Street 4, Testville',
  category: 'cafe',
  lat: 60.17,
  lon: 24.94,
  source: 'search',
};

/** The real Express app over a mocked PlaceSource and RoutePlanner, with its log lines captured. */
export function createStubApp(config = {}) {
  const placeSource = {
    searchPlaces: jest.fn().mockResolvedValue([STUB_PLACE]),
    findPlacesByCategory: jest.fn().mockResolvedValue([STUB_PLACE]),
    reverseGeocode: jest.fn().mockResolvedValue(STUB_PLACE),
  };
  const routePlanner = {
    planRoutes: jest.fn().mockResolvedValue([]),
    checkHealth: jest.fn().mockResolvedValue(undefined),
  };
  const logLines: string[] = [];
  const app = createApp({
    config: { rateLimitPerMinute: 1000, trustedProxyCount: 0, ...config },
    logger: createLogger('info', { write: line => logLines.push(line) }),
    placeSource,
    loadDataset: async () => ({ coverage: STUB_COVERAGE, routePlanner }),
  });
  return { app, placeSource, routePlanner, logLines };
}
