import { routeNameSchema } from '../../src/store/savedRoutesSlice';
import { deleteSavedRoute, renameSavedRoute } from '../../src/store/savedRoutesThunks';
import { createTestServices } from '../support/createTestServices';
import {
  launchStore,
  SAVED_ROUTES_KEY,
  STORAGE_ERROR,
  waitForWrites,
} from './persistence/launchStore';

async function launchWithRoutes(...names) {
  const app = await launchStore();
  for (const name of names) {
    await app.saveRouteTo(name);
  }
  return app;
}

describe('saving', () => {
  test('lists the newest route first after a restart', async () => {
    const app = await launchWithRoutes('A', 'B');

    expect((await app.restart()).getDestinations()).toEqual(['B', 'A']);
  });

  test('confirms only after the write has finished', async () => {
    const app = await launchStore();
    let finishWrite;
    app.services.keyValueStorage.setItem.mockReturnValueOnce(
      new Promise(resolve => (finishWrite = resolve)),
    );

    const saving = app.saveRouteTo('A');
    await waitForWrites();
    expect(app.getToast()).toBeNull();
    finishWrite();
    await saving;

    expect(app.getToast()).toEqual({ kind: 'success', message: 'Route saved' });
  });

  test('adds one record for two concurrent saves of a route', async () => {
    const app = await launchStore();

    await Promise.all([app.saveRouteTo('A'), app.saveRouteTo('A')]);

    expect((await app.restart()).getDestinations()).toEqual(['A']);
  });

  test('stores the snapshot at a path relative to the documents directory', async () => {
    const app = await launchWithRoutes('A');

    const [{ id, snapshotUri }] = (await app.restart()).getSavedRoutes();

    expect(snapshotUri).toBe(`snapshots/${id}.jpg`);
    expect(app.services.documentFiles.get(snapshotUri)).toBe('SlBH');
  });

  test('saves the route and says so when only the snapshot fails', async () => {
    const app = await launchStore();
    app.services.documents.writeBase64.mockRejectedValueOnce(STORAGE_ERROR);

    await app.saveRouteTo('A');

    expect(app.getToast().message).toBe('Route saved without its map picture');
  });

  test('shortens the initial name to 60 characters', async () => {
    const app = await launchWithRoutes('😀'.repeat(100));

    expect((await app.restart()).getSavedRoutes()[0].name).toBe(`Walk to ${'😀'.repeat(51)}…`);
  });
});

describe('a failed write', () => {
  async function launchWithFailedSave() {
    const app = await launchStore();
    app.services.keyValueStorage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    await app.saveRouteTo('A');
    return app;
  }

  test('shows an error and keeps the route in memory', async () => {
    const app = await launchWithFailedSave();

    expect(app.getToast().kind).toBe('error');
    expect(app.getDestinations()).toEqual(['A']);
  });

  test('is repeated with the next write', async () => {
    const app = await launchWithFailedSave();

    await app.saveRouteTo('B');

    expect((await app.restart()).getDestinations()).toEqual(['B', 'A']);
  });

  test('of a deletion keeps the snapshot', async () => {
    const app = await launchWithRoutes('A');
    app.services.keyValueStorage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    await app.dispatch(deleteSavedRoute(app.getSavedRoutes()[0]));

    expect(app.services.documentFiles.size).toBe(1);
  });
});

describe('a failed read at launch', () => {
  async function launchWithFailedRead() {
    const services = createTestServices((await launchWithRoutes('A')).services);
    const { getItem } = createTestServices(services).keyValueStorage;
    services.keyValueStorage.getItem.mockRejectedValue(STORAGE_ERROR);
    const app = await launchStore(services);
    services.keyValueStorage.getItem.mockImplementation(getItem);
    return app;
  }

  test('gives an empty list', async () => {
    expect((await launchWithFailedRead()).getSavedRoutes()).toEqual([]);
  });

  test('does not let the next save erase the earlier routes', async () => {
    const app = await launchWithFailedRead();

    await app.saveRouteTo('B');

    expect((await app.restart()).getDestinations()).toEqual(['B', 'A']);
  });
});

test('does not load a record whose snapshot path leaves the snapshot directory', async () => {
  const app = await launchWithRoutes('A');
  const { storedValues } = app.services;
  storedValues.set(
    SAVED_ROUTES_KEY,
    storedValues.get(SAVED_ROUTES_KEY).replace('snapshots/', '../'),
  );

  expect((await app.restart()).getSavedRoutes()).toEqual([]);
});

describe('a save beyond the size limit', () => {
  async function launchWithRefusedSave() {
    const app = await launchStore();
    const oneMegabyte = { viaStreet: 'x'.repeat(1_000_000) };
    await app.saveRouteTo('A', oneMegabyte);
    await app.saveRouteTo('B', oneMegabyte);
    return app;
  }

  test('is refused with the reason', async () => {
    expect((await launchWithRefusedSave()).getToast()).toEqual({
      kind: 'error',
      message: 'Saved Routes is full. Delete a route to make room.',
    });
  });

  test('leaves no record and no snapshot', async () => {
    const app = await launchWithRefusedSave();

    expect(app.getDestinations()).toEqual(['A']);
    expect(app.services.documentFiles.size).toBe(1);
  });

  test('does not block a smaller route', async () => {
    const app = await launchWithRefusedSave();

    await app.saveRouteTo('C');

    expect((await app.restart()).getDestinations()).toEqual(['C', 'A']);
  });
});

test('renaming keeps the order of the list', async () => {
  const app = await launchWithRoutes('A', 'B');

  await app.dispatch(renameSavedRoute(app.getSavedRoutes()[1].id, 'Home'));

  const names = (await app.restart()).getSavedRoutes().map(({ name }) => name);
  expect(names).toEqual(['Walk to B', 'Home']);
});

test('deleting removes the snapshot of that route only', async () => {
  const app = await launchWithRoutes('A', 'B');
  const [deletedRoute, keptRoute] = app.getSavedRoutes();

  await app.dispatch(deleteSavedRoute(deletedRoute));

  expect([...app.services.documentFiles.keys()]).toEqual([keptRoute.snapshotUri]);
});

test.each([
  ['x', 'x'],
  [' Morning \n coffee ', 'Morning coffee'],
  [` ${'x'.repeat(60)} `, 'x'.repeat(60)],
  ['😀'.repeat(60), '😀'.repeat(60)],
  ['x'.repeat(61), undefined],
  ['   ', undefined],
])('the name %j parses as %j', (name, expectedName) => {
  expect(routeNameSchema.safeParse(name).data).toBe(expectedName);
});
