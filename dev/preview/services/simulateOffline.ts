import { GeoApiError, type GeoApi } from '@northstep/mobile/src/services/GeoApi';
import type { Device } from '../device';

/** Returns a GeoApi that sends no request while the simulated phone is offline. */
export function simulateOffline(geoApi: GeoApi, device: Device): GeoApi {
  async function sendIfOnline<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (device.getState().isOffline) {
      throw new GeoApiError('no_connection');
    }
    return sendRequest();
  }

  return {
    searchPlaces: request => sendIfOnline(() => geoApi.searchPlaces(request)),
    findPlacesByCategory: request => sendIfOnline(() => geoApi.findPlacesByCategory(request)),
    reverseGeocode: point => sendIfOnline(() => geoApi.reverseGeocode(point)),
    planRoutes: request => sendIfOnline(() => geoApi.planRoutes(request)),
    getCoverage: () => sendIfOnline(() => geoApi.getCoverage()),
  };
}
