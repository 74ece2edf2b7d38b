import { screen } from '@testing-library/react-native';
import { getArguments } from '../../store/cues/support';
import { buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { pressControl, renderApp } from '../../support/renderApp';
import { getBannerLabel, sendFix } from './support';

jest.useFakeTimers();

function createServicesWithRecord() {
  const data = { route: buildRoute(), guidedAtMs: Date.now() };
  return createTestServices({
    storedValues: new Map([['northstep.resume', JSON.stringify({ version: 1, data })]]),
  });
}

test('Map offers nothing on a fresh install', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
});

test('Map names the destination of the unfinished route', async () => {
  await renderApp(createServicesWithRecord());

  expect(screen.getByRole('heading', { name: 'Still walking?' })).toBeOnTheScreen();
  expect(screen.getByText('To Café Linden')).toBeOnTheScreen();
});

test('Resume continues from the current position without a request', async () => {
  const { services } = await renderApp(createServicesWithRecord());

  await pressControl('Resume');
  await sendFix(services, [100, 300]);

  expect(getBannerLabel()).toBe('100 m, Your destination is on your left');
  expect(getArguments(services.speech.speak)).toEqual([
    'Your destination is in 100 meters, on your left.',
  ]);
  expect(services.geoApi.planRoutes).not.toHaveBeenCalled();
});

test('Arrived omits the duration of a resumed trip', async () => {
  const { services } = await renderApp(createServicesWithRecord());
  await pressControl('Resume');

  await sendFix(services, [200, 300]);

  expect(screen.getByText('500 m')).toBeOnTheScreen();
});

test('the offer can be dismissed', async () => {
  await renderApp(createServicesWithRecord());

  await pressControl('Dismiss unfinished route');

  expect(screen.queryByText('Still walking?')).toBeNull();
});

test.each([
  ['blocked', 'Allow location in Settings to start'],
  ['approximate', 'Turn on precise location to start'],
])('Resume is disabled, with the reason, while location is %s', async (permission, reason) => {
  const services = createServicesWithRecord();
  services.location.checkPermission.mockResolvedValue(permission);

  await renderApp(services);

  expect(screen.getByRole('button', { name: `Resume, ${reason}` })).toBeDisabled();
});
