import { screen } from '@testing-library/react-native';
import { createSavedRoute } from '../../src/store/savedRoutesSlice';
import { buildRoute } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

export const STORED_SNAPSHOT = 'c3RvcmVk';

/** Returns services whose storage holds one route with a snapshot per name. */
export function createServicesWithRoutes(names, route = buildRoute()) {
  const data = names.map(name => ({
    ...createSavedRoute(route, name),
    createdAt: new Date(2027, 0, 10, 12).toISOString(),
  }));
  return createTestServices({
    storedValues: new Map([['northstep.savedRoutes', JSON.stringify({ version: 1, data })]]),
    documentFiles: new Map(data.map(({ snapshotUri }) => [snapshotUri, STORED_SNAPSHOT])),
  });
}

export async function renderSavedRoutes(services = createTestServices()) {
  const app = await renderApp(services);
  await pressControl('Saved', 'tab');
  return app;
}

/** Unmounts the app and returns new services over the same storage. */
export function closeApp(services) {
  screen.unmount();
  return createTestServices(services);
}
