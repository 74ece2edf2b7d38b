import { computeBearingDeg, computeDistanceM, decodePolyline } from '@northstep/core';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { GeoApiError } from '../../src/services/GeoApi';
import { LocationError } from '../../src/services/location';
import { selectNavSession } from '../../src/store/guidance/selectors';
import { selectSettings } from '../../src/store/settingsSlice';
import { formatClockTime } from '../../src/utils/format';
import {
  getAheadDots,
  getBannerLabel,
  sendFix,
  sendGesture,
  startNavigation,
  walk,
} from '../components/guidance/support';
import { buildCornerRoute, locate } from '../guidance/support';
import { START } from '../support/builders';
import { advanceTime, emitEvent, pressControl } from '../support/renderApp';

jest.useFakeTimers();

const leaveRoute = services => walk(services, [50, 100], [50, 112]);

describe('the banner', () => {
  test('shows the first step while it waits for the first fix', async () => {
    await startNavigation();

    expect(getBannerLabel()).toBe('Go 300 m, Walk north on Harbour Road, Waiting for GPS…');
  });

  test('shows the next turn and the distance to it', async () => {
    const { services } = await startNavigation();

    await sendFix(services, [0, 60]);

    expect(getBannerLabel()).toBe('240 m, Turn right onto Mill Street');
  });

  test('shows "Now" at the corner', async () => {
    const { services } = await startNavigation();

    await sendFix(services, [0, 290]);

    expect(getBannerLabel()).toBe('Now, Turn right onto Mill Street');
  });

  test('adds a second turn that follows closely', async () => {
    // prettier-ignore
    const route = buildCornerRoute([[0, 0], [0, 100], [30, 100], [30, 300]]);
    const { services } = await startNavigation(route);

    await sendFix(services, [0, 60]);

    expect(getBannerLabel()).toBe('40 m, Turn 1, Then Turn 2');
  });

  test('shows "Weak GPS" only while fixes are worse than 50 m', async () => {
    const { services } = await startNavigation();

    await sendFix(services, [0, 60], 80);
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
    await sendFix(services, [0, 60]);
    expect(screen.queryByText('Weak GPS')).toBeNull();
  });
});

describe('the ahead line', () => {
  test('ends 10 m ahead in the direction that the user faces', async () => {
    const { services } = await startNavigation();

    await emitEvent(services.events.heading, 90);

    const end = getAheadDots().at(-1);
    expect(computeDistanceM(START, end)).toBeCloseTo(10, 3);
    // The declination at START is about 3°.
    expect(computeBearingDeg(START, end)).toBeCloseTo(93, -0.5);
  });

  test('has five dots at the walking zoom', async () => {
    const { services } = await startNavigation();

    await emitEvent(services.events.heading, 90);

    expect(getAheadDots()).toHaveLength(5);
  });

  test('is hidden while no bearing is known', async () => {
    const { services } = await startNavigation();

    await sendFix(services, [0, 0]);

    expect(getAheadDots()).toEqual([]);
  });
});

test.each([13, 19])('the marker is 18 pt at zoom %i', async zoom => {
  await startNavigation();

  await sendGesture({ center: START, zoom });

  expect(screen.getByTestId('user-dot')).toHaveStyle({ width: 18, height: 18 });
});

describe('off route', () => {
  test('3 fixes 50 m off the route show "Rerouting…", then the new polyline', async () => {
    const { services } = await startNavigation();
    // prettier-ignore
    const detour = buildCornerRoute([[50, 112], [200, 112], [200, 300]]);
    services.geoApi.planRoutes.mockImplementation(
      () => new Promise(resolve => setTimeout(() => resolve([detour]), 3000)),
    );

    await leaveRoute(services);
    expect(screen.getByText('Rerouting…')).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.queryByText('Rerouting…')).toBeNull();
    expect(screen.getAllByTestId('map-line')[0].props.points).toEqual(
      decodePolyline(detour.polyline),
    );
  });

  test('offline and 200 m away, the banner points to the loaded route instead of a turn', async () => {
    const { services } = await startNavigation();
    await emitEvent(services.events.connection, false);

    await walk(services, [-200, 100], [-200, 112]);

    expect(getBannerLabel()).toBe('Off route, The route is 200 m east, No connection');
  });

  test('a refused reroute has its own message', async () => {
    const { services } = await startNavigation();
    services.geoApi.planRoutes.mockRejectedValue(new GeoApiError('unavailable'));

    await leaveRoute(services);

    expect(getBannerLabel()).toMatch(/Couldn’t reroute/);
  });
});

describe('the bottom bar', () => {
  test('shows the remaining time and distance and the arrival time', async () => {
    const { services } = await startNavigation();
    const arrivalText = formatClockTime(new Date(Date.now() + 240_000));

    await sendFix(services, [0, 170]);

    expect(screen.getByText('4 min')).toBeOnTheScreen();
    expect(screen.getByText(`330 m arrive ${arrivalText}`)).toBeOnTheScreen();
  });

  test('moves the arrival time on while the user stands still', async () => {
    const { services } = await startNavigation();
    await sendFix(services, [0, 170]);
    const earlierText = screen.getByText(/arrive/).props.children;

    await advanceTime(120_000);

    expect(screen.getByText(/arrive/).props.children).not.toBe(earlierText);
  });

  test('lists only the remaining steps', async () => {
    const { services } = await startNavigation();

    await sendFix(services, [100, 300]);

    const options = { includeHiddenElements: true };
    expect(screen.queryByText('Turn right onto Mill Street', options)).toBeNull();
    expect(screen.getAllByText('Café Linden is on your left', options)).toHaveLength(2);
  });

  test('Stop ends the session and returns to the Map', async () => {
    const { store } = await startNavigation();

    await pressControl('Stop');

    expect(selectNavSession(store.getState()).state).toBe('idle');
    expect(screen.getByRole('button', { name: /^Where to/ })).toBeOnTheScreen();
  });
});

test('large text keeps the instruction and a labelled Stop button', async () => {
  const { services } = await startNavigation();

  await emitEvent(services.events.accessibility, { fontScale: 2 });

  expect(screen.getByTestId('guidance-banner')).toHaveTextContent(/Walk north on Harbour Road/);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('the mute button switches spoken directions off', async () => {
  const { store } = await startNavigation();

  await pressControl('Mute spoken directions');

  expect(selectSettings(store.getState()).isSpeechEnabled).toBe(false);
});

test('location switched off during navigation shows its notice', async () => {
  const { services } = await startNavigation();

  await emitEvent(services.events.locationError, new LocationError('disabled'));

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});

describe("Android's back button", () => {
  async function pressBackDuringNavigation() {
    const handlers = new Set<() => boolean>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const app = await startNavigation();
    act(() => void [...handlers].findLast(handleBack => handleBack()));
    return app;
  }

  test('asks first, and "Keep going" continues', async () => {
    const { store } = await pressBackDuringNavigation();

    await pressControl('Keep going');

    expect(selectNavSession(store.getState()).state).toBe('navigating');
  });

  test('stops after confirmation', async () => {
    const { store } = await pressBackDuringNavigation();

    await pressControl('Stop navigation');

    expect(selectNavSession(store.getState()).state).toBe('idle');
  });
});

describe('arrival', () => {
  test('shows the Arrived card with the trip’s distance and time', async () => {
    const { services } = await startNavigation();
    await advanceTime(420_000);

    await sendFix(services, [190, 300]);

    expect(screen.getByRole('heading', { name: 'Arrived' })).toBeOnTheScreen();
    expect(screen.getByText('500 m · 7 min')).toBeOnTheScreen();
  });

  test('leads back to the Map', async () => {
    const { services } = await startNavigation();
    await sendFix(services, [190, 300]);

    await pressControl('Back to Map');

    expect(screen.getByRole('button', { name: /^Where to/ })).toBeOnTheScreen();
  });

  test('gives the way to a destination that is set back from the path', async () => {
    // prettier-ignore
    const { services } = await startNavigation(buildCornerRoute([[0, 0], [0, 250], [200, 250]]));

    await sendFix(services, [200, 250]);

    expect(screen.getByText('It’s 50 m north of you')).toBeOnTheScreen();
  });
});

test('the screen catches up after a walk in the background', async () => {
  const { services } = await startNavigation();
  await emitEvent(services.events.foreground, false);
  await sendFix(services, [100, 300]);

  await emitEvent(services.events.foreground, true);

  expect(getBannerLabel()).toBe('100 m, Café Linden is on your left');
  expect(services.map.handle.moveCamera.mock.lastCall[0].center).toEqual(locate([100, 300]));
});
