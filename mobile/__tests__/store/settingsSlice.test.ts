import { foregroundChanged } from '../../src/store/deviceSlice';
import { DEFAULT_SETTINGS, selectSettings, settingsChanged } from '../../src/store/settingsSlice';
import { createTestServices } from '../support/createTestServices';
import { launchStore, STORAGE_ERROR, waitForWrites } from './persistence/launchStore';

function createServicesWithSettings(data) {
  const storedValues = new Map([['northstep.settings', JSON.stringify({ version: 1, data })]]);
  return createTestServices({ storedValues });
}

const getStoredSettings = async app => selectSettings((await app.restart()).getState());

test('stores the last of several quick changes', async () => {
  const app = await launchStore();

  ['dark', 'system', 'light'].forEach(theme => app.dispatch(settingsChanged({ theme })));

  expect((await getStoredSettings(app)).theme).toBe('light');
});

test('never shows an earlier value while quick changes are written', async () => {
  const app = await launchStore();
  ['dark', 'light'].forEach(theme => app.dispatch(settingsChanged({ theme })));
  const themes = new Set();
  app.subscribe(() => themes.add(selectSettings(app.getState()).theme));

  await waitForWrites();

  expect([...themes]).toEqual(['light']);
});

test('uses the default for an invalid or missing field and keeps the others', async () => {
  const app = await launchStore(createServicesWithSettings({ units: 'imperial', theme: 'sepia' }));

  expect(selectSettings(app.getState())).toEqual({ ...DEFAULT_SETTINGS, units: 'imperial' });
});

test('keeps the stored settings when one changes after a failed read', async () => {
  const services = createServicesWithSettings({ units: 'imperial' });
  services.keyValueStorage.getItem.mockRejectedValueOnce(STORAGE_ERROR);
  const app = await launchStore(services);
  expect(selectSettings(app.getState()).units).toBe('metric');

  app.dispatch(settingsChanged({ theme: 'dark' }));

  expect(await getStoredSettings(app)).toMatchObject({ units: 'imperial', theme: 'dark' });
});

describe('a failed write', () => {
  async function launchWithFailedChange() {
    const app = await launchStore();
    app.services.keyValueStorage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    app.dispatch(settingsChanged({ theme: 'dark' }));
    await waitForWrites();
    return app;
  }

  test('shows an error and keeps the setting in memory', async () => {
    const app = await launchWithFailedChange();

    expect(app.getToast().kind).toBe('error');
    expect(selectSettings(app.getState()).theme).toBe('dark');
  });

  test('is repeated when the app leaves the foreground', async () => {
    const app = await launchWithFailedChange();

    app.dispatch(foregroundChanged(false));

    expect((await getStoredSettings(app)).theme).toBe('dark');
  });
});
