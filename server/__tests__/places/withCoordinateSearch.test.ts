import { withCoordinateSearch } from '../../src/places/withCoordinateSearch';

const placeSource = withCoordinateSearch({
  searchPlaces: async ({ query }) => [{ name: query }],
  reverseGeocode: async point => ({ name: 'Mill Street 4', ...point }),
});

test('answers pasted coordinates with that point alone', async () => {
  expect(await placeSource.searchPlaces({ query: '60.17, 24.94', near: null })).toEqual([
    { name: 'Mill Street 4', lat: 60.17, lon: 24.94 },
  ]);
});

test('passes other text to the place source', async () => {
  expect(await placeSource.searchPlaces({ query: 'Pier 17', near: null })).toEqual([
    { name: 'Pier 17' },
  ]);
});
