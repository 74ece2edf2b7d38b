import { screen } from '@testing-library/react-native';
import { GeoApiError } from '../../../src/services/GeoApi';
import { LocationError } from '../../../src/services/location';
import { selectActiveRoute } from '../../../src/store/guidance/selectors';
import { buildCornerRoute } from '../../guidance/support';
import { buildRoute } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { emitEvent, openRouteOptions, pressControl, renderApp } from '../../support/renderApp';
import { getBannerLabel, sendFix, startNavigation } from './support';

jest.useFakeTimers();

function renderWithPermission(permission) {
  const services = createTestServices();
  services.location.checkPermission.mockResolvedValue(permission);
  services.location.requestPermission.mockResolvedValue(permission);
  return renderApp(services);
}

describe.each([
  ['denied', 'Location isn’t allowed', 'Allow location to start'],
  ['blocked', 'Location is blocked', 'Allow location in Settings to start'],
  ['approximate', 'Precise location is off', 'Turn on precise location to start'],
  ['disabled', 'Location is off', 'Turn on location to start'],
])('location %s', (permission, title, reason) => {
  test('has its notice on the Map', async () => {
    await renderWithPermission(permission);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('disables Start with the reason', async () => {
    await renderWithPermission(permission);

    await openRouteOptions();

    expect(screen.getByRole('button', { name: `Start, ${reason}` })).toBeDisabled();
  });
});

test("Open Settings opens the app's page for a missing permission", async () => {
  const { services } = await renderWithPermission('blocked');

  await pressControl('Open Settings');

  expect(services.system.openAppSettings).toHaveBeenCalled();
});

test("Open Settings opens the phone's switch when location is off", async () => {
  const { services } = await renderApp();
  await emitEvent(services.events.locationError, new LocationError('disabled'));

  await pressControl('Open Settings');

  expect(services.system.openLocationSettings).toHaveBeenCalled();
});

test('the notice goes when the user returns from Settings with permission', async () => {
  const { services } = await renderWithPermission('blocked');
  await emitEvent(services.events.foreground, false);
  services.location.checkPermission.mockResolvedValue('granted');

  await emitEvent(services.events.foreground, true);

  expect(screen.queryByText('Location is blocked')).toBeNull();
});

describe('a route that begins away from the user', () => {
  // prettier-ignore
  const buildDistantRoute = distanceM => buildCornerRoute([[distanceM, 0], [200, 300]], { id: 'distant' });

  test('starts without a question within 100 m', async () => {
    const { store } = await startNavigation(buildDistantRoute(99));

    expect(selectActiveRoute(store.getState()).id).toBe('distant');
  });

  test('can be replaced by a route from the current location', async () => {
    const { services, store } = await startNavigation(buildDistantRoute(101));
    services.geoApi.planRoutes.mockResolvedValue([buildRoute()]);

    await pressControl('Start from here');

    expect(selectActiveRoute(store.getState()).id).toBe('route-1');
  });

  test('can be kept, and the banner then points to its start', async () => {
    const { services } = await startNavigation(buildDistantRoute(150));

    await pressControl('Keep planned route');
    await sendFix(services, [0, 0]);

    expect(getBannerLabel()).toBe('Go to start, Harbour Road 1 is 150 m east');
  });

  test('stays on offer when the new route cannot be loaded', async () => {
    const { services } = await startNavigation(buildDistantRoute(150));
    services.geoApi.planRoutes.mockRejectedValue(new GeoApiError('no_connection'));

    await pressControl('Start from here');

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep planned route' })).toBeEnabled();
  });

  test('announces that the new route cannot be loaded', async () => {
    const { services } = await startNavigation(buildDistantRoute(150));
    services.geoApi.planRoutes.mockResolvedValue([]);

    await pressControl('Start from here');

    expect(services.accessibility.announce).toHaveBeenCalledWith(
      'No route from here. You can still follow the planned route.',
    );
  });
});
