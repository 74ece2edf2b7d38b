import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';

export const formatPoint = ({ lat, lon }) => `${lat},${lon}`;

const position = `lat=${SAMPLE_TOWN_START.lat}&lon=${SAMPLE_TOWN_START.lon}`;

/** One valid request to each endpoint, in the sample town. */
export const REQUEST_PATHS = {
  search: `/places/search?q=${encodeURIComponent(DESTINATION_CAFE.name)}&${position}`,
  category: `/places/category?category=cafe&${position}`,
  reverse: `/places/reverse?${position}`,
  routes: `/routes?mode=walk&from=${formatPoint(SAMPLE_TOWN_START)}&to=${formatPoint(DESTINATION_CAFE)}`,
  coverage: '/coverage',
  health: '/health',
};
