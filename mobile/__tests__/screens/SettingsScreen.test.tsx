import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { selectSettings } from '../../src/store/settingsSlice';
import { darkPalette } from '../../src/styles/palettes';
import { createTestServices } from '../support/createTestServices';
import { openRouteOptions, pressControl, renderApp } from '../support/renderApp';
import { closeApp, createServicesWithRoutes } from './savedRouteSupport';

jest.useFakeTimers();

async function renderSettings(services = createTestServices()) {
  const app = await renderApp(services);
  await pressControl('Settings', 'tab');
  return app;
}

test('Imperial changes the distances in Saved Routes', async () => {
  await renderSettings(createServicesWithRoutes(['Commute']));

  await pressControl('Imperial', 'radio');
  await pressControl('Saved', 'tab');

  expect(screen.getByText('Walk · 1640 ft')).toBeOnTheScreen();
});

test('the default mode is selected in Route Options', async () => {
  await renderSettings();

  await pressControl('Bike', 'radio');
  await pressControl('Map', 'tab');
  await openRouteOptions();

  expect(screen.getByRole('radio', { name: 'Bike' })).toBeChecked();
});

test('Dark applies to the map', async () => {
  await renderSettings();

  await pressControl('Dark', 'radio');
  await pressControl('Map', 'tab');

  expect(screen.getByTestId('map', { includeHiddenElements: true })).toHaveProp(
    'colors',
    darkPalette.map,
  );
});

test('after a restart with Dark, the first map is already dark', async () => {
  const { services } = await renderSettings();
  await pressControl('Dark', 'radio');

  const restartedApp = await renderApp(closeApp(services));

  expect(restartedApp.services.map.View.mock.calls[0][0].colors).toBe(darkPalette.map);
});

test.each([
  ['Spoken directions', 'isSpeechEnabled', false],
  ['Vibrate at turns', 'isVibrationEnabled', false],
  ['Avoid stairs', 'avoidStairs', true],
  ['Prefer lit streets', 'preferLit', true],
])('%s sets %s to %s', async (label, field, expectedValue) => {
  const { store } = await renderSettings();
  const name = new RegExp(`^${label}`);

  await pressControl(name, 'switch');

  expect(selectSettings(store.getState())[field]).toBe(expectedValue);
  expect(screen.getByRole('switch', { name, checked: expectedValue })).toBeOnTheScreen();
});

test.each([`Version ${version}`, 'No account', 'diagnostics', 'OpenStreetMap contributors'])(
  'About mentions "%s"',
  async text => {
    await renderSettings();

    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  },
);
