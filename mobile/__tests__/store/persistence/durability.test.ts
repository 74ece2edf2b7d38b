import fc from 'fast-check';
import { deleteSavedRoute, renameSavedRoute } from '../../../src/store/savedRoutesThunks';
import { createTestServices } from '../../support/createTestServices';
import { launchStore, STORAGE_ERROR } from './launchStore';

const commandArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'rename', 'delete', 'restart'),
  routeIndex: fc.nat(),
  /** Storage operations that finish before the next command starts. */
  operationCount: fc.nat(4),
});

/** `late_error`: the write takes effect and still rejects. */
const faultArbitrary = fc.constantFrom('none', 'none', 'none', 'error', 'late_error');

/** Services whose storage calls wait for `runOperations`. Calls left at a restart never finish. */
function createSteppedServices(disk, faults) {
  const services = createTestServices(disk);
  const queue = [];
  for (const methodName of ['getItem', 'setItem']) {
    const method = services.keyValueStorage[methodName];
    services.keyValueStorage[methodName] = async (...args) => {
      await new Promise(resolve => queue.push(resolve));
      const fault = faults.shift() ?? 'none';
      const result = fault === 'error' ? undefined : await method(...args);
      return fault === 'none' ? result : Promise.reject(STORAGE_ERROR);
    };
  }
  async function runOperations(maxCount) {
    for (let count = 0; ; count++) {
      await new Promise(resolve => setImmediate(resolve));
      if (count === maxCount || queue.length === 0) {
        return;
      }
      queue.shift()();
    }
  }
  return { services, runOperations };
}

/** Returns what the user requested and was told about each route, and the state after a clean launch. */
async function runCommands(commands, faults) {
  const disk = { storedValues: new Map(), documentFiles: new Map() };
  const histories = new Map();

  async function launch() {
    const { services, runOperations } = createSteppedServices(disk, faults);
    const [app] = await Promise.all([launchStore(services), runOperations(Infinity)]);
    return { ...app, runOperations };
  }

  function recordRequest(destination, name, request) {
    const entry = { name, isConfirmed: false };
    histories.set(destination, [...(histories.get(destination) ?? []), entry]);
    request.then(outcome => (entry.isConfirmed = outcome === 'synced'));
  }

  let app = await launch();
  for (const [index, { kind, routeIndex, operationCount }] of commands.entries()) {
    const target = app.getSavedRoutes()[routeIndex % app.getSavedRoutes().length];
    const destination = target?.route.destination.name;
    if (kind === 'restart') {
      app = await launch();
    } else if (kind === 'save' || !target) {
      recordRequest(`P${index}`, `Walk to P${index}`, app.saveRouteTo(`P${index}`));
    } else if (kind === 'rename') {
      const name = `Name ${index}`;
      recordRequest(destination, name, app.dispatch(renameSavedRoute(target.id, name)));
    } else {
      recordRequest(destination, null, app.dispatch(deleteSavedRoute(target)));
    }
    await app.runOperations(operationCount);
  }
  const storedRoutes = (await launchStore(createTestServices(disk))).getSavedRoutes();
  return { histories, storedRoutes, documentFiles: disk.documentFiles };
}

test('no confirmed save, rename or deletion is lost to faults and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 25, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 60, size: 'max' }),
      async (commands, faults) => {
        const { histories, storedRoutes, documentFiles } = await runCommands(commands, [...faults]);

        for (const [destination, history] of histories) {
          // A name of null means "not stored". A request without confirmation may or may not apply.
          const states = [{ name: null, isConfirmed: true }, ...history];
          const allowedStates = states.slice(states.findLastIndex(state => state.isConfirmed));
          const copies = storedRoutes.filter(({ route }) => route.destination.name === destination);
          expect(copies.length).toBeLessThanOrEqual(1);
          expect(allowedStates.map(({ name }) => name)).toContain(copies[0]?.name ?? null);
        }
        expect(storedRoutes.filter(({ snapshotUri }) => !documentFiles.has(snapshotUri))).toEqual(
          [],
        );
      },
    ),
  );
}, 60_000);
