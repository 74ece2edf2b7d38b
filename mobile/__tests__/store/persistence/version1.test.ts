import { selectRecentSearches } from '../../../src/store/recentSearchesSlice';
import { selectSettings } from '../../../src/store/settingsSlice';
import { createTestServices } from '../../support/createTestServices';
// Phones hold data in this format. Never edit the fixture: a new format needs a migration from it.
import fixture from './fixtures/version1.json';
import { launchStore } from './launchStore';

function launchWithFixture() {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchStore(createTestServices({ storedValues: new Map(entries) }));
}

test.each([
  ['northstep.settings', app => selectSettings(app.getState())],
  ['northstep.recentSearches', app => selectRecentSearches(app.getState())],
  ['northstep.savedRoutes', app => app.getSavedRoutes()],
])('opens %s as version 1 stored it', async (key, getLoadedData) => {
  expect(getLoadedData(await launchWithFixture())).toMatchObject(fixture[key].data);
});
