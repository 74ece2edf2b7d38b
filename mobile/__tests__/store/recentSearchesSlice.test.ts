import {
  recentSearchAdded,
  recentSearchDeleted,
  recentSearchesCleared,
  selectRecentSearches,
} from '../../src/store/recentSearchesSlice';
import { launchStore, STORAGE_ERROR, waitForWrites } from './persistence/launchStore';

async function launchWithSearches(...queries) {
  const app = await launchStore();
  queries.forEach(query => app.dispatch(recentSearchAdded({ query, placeId: null })));
  return app;
}

async function listStoredQueries(app) {
  return selectRecentSearches((await app.restart()).getState()).map(({ query }) => query);
}

test('keeps the newest 20 searches', async () => {
  const queries = Array.from({ length: 21 }, (_, index) => `query ${index}`);
  const app = await launchWithSearches(...queries);

  expect(await listStoredQueries(app)).toEqual(queries.slice(1).reverse());
});

test('moves a repeated query to the top, whatever its case and spacing', async () => {
  const app = await launchWithSearches('mill street', 'bank', ' Mill  Street ');

  expect(await listStoredQueries(app)).toEqual(['Mill Street', 'bank']);
});

test('deletes one search', async () => {
  const app = await launchWithSearches('cafe', 'bank');

  app.dispatch(recentSearchDeleted(selectRecentSearches(app.getState())[0].id));

  expect(await listStoredQueries(app)).toEqual(['cafe']);
});

test('clears all searches', async () => {
  const app = await launchWithSearches('cafe', 'bank');

  app.dispatch(recentSearchesCleared());

  expect(await listStoredQueries(app)).toEqual([]);
});

test('a failed write shows a toast', async () => {
  const app = await launchStore();
  app.services.keyValueStorage.setItem.mockRejectedValue(STORAGE_ERROR);

  app.dispatch(recentSearchAdded({ query: 'cafe', placeId: null }));
  await waitForWrites();

  expect(app.getToast().message).toBe('Couldn’t save your recent searches.');
});
