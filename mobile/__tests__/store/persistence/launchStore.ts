import { createStore } from '../../../src/store/createStore';
import { loadStoredState } from '../../../src/store/persistence';
import { selectSavedRoutes } from '../../../src/store/savedRoutesSlice';
import { saveRoute } from '../../../src/store/savedRoutesThunks';
import { selectToast } from '../../../src/store/toastSlice';
import { buildPlace, buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';

export const SAVED_ROUTES_KEY = 'northstep.savedRoutes';
export const STORAGE_ERROR = new Error('disk I/O error');

const buildRouteTo = (name, overrides = {}) =>
  buildRoute({ destination: buildPlace({ id: name, name }), ...overrides });

/** The in-memory storage uses only microtasks, so it is idle after one macrotask. */
export const waitForWrites = () => new Promise(resolve => setImmediate(resolve));

export async function launchStore(services = createTestServices()) {
  const store = createStore(services);
  await store.dispatch(loadStoredState());
  const getSavedRoutes = () => selectSavedRoutes(store.getState());
  return {
    ...store,
    services,
    getSavedRoutes,
    getDestinations: () => getSavedRoutes().map(({ route }) => route.destination.name),
    getToast: () => selectToast(store.getState()),
    saveRouteTo: (name, overrides?) =>
      store.dispatch(saveRoute(buildRouteTo(name, overrides), 'SlBH')),
    restart: async () => {
      await waitForWrites();
      return launchStore(createTestServices(services));
    },
  };
}
