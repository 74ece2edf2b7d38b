import { formatCoordinates, type LatLon, type Place } from '@northstep/core';

/** Returns a place at `point`. Without a `label`, its coordinates name it. */
export function buildPointPlace(
  { lat, lon }: LatLon,
  label?: Pick<Place, 'name' | 'address' | 'category'>,
): Place {
  return {
    id: `point:${lat},${lon}`,
    name: formatCoordinates({ lat, lon }),
    address: '',
    category: null,
    ...label,
    lat,
    lon,
    source: 'search',
  };
}
