import { act, fireEvent, screen } from '@testing-library/react-native';
import { computeNavigationZoom } from '../../../src/guidance/camera';
import { LocationError } from '../../../src/services/location';
import { computeScreenOffset } from '../../../src/utils/mapCamera';
import { L_CORNERS, locate } from '../../guidance/support';
import { START } from '../../support/builders';
import { advanceTime, emitEvent, pressControl } from '../../support/renderApp';
import { sendFix, sendGesture, startNavigation, walk } from './support';

jest.useFakeTimers();

// The test screen is 640 pt high, so the camera recenters at 96 pt, which is 27.4 m at this zoom.
const WALK_ZOOM = computeNavigationZoom('walk', START.lat);
const PANNED_CAMERA = { center: locate([300, 0]), zoom: WALK_ZOOM };

const queryRecenterChip = () => screen.queryByRole('button', { name: 'Recenter' });

async function startFollowing() {
  const { services } = await startNavigation();
  await sendFix(services, [0, 0]);
  const { moveCamera } = services.map.handle;
  moveCamera.mockClear();
  return { services, moveCamera };
}

test('opens on the user at the walking zoom', async () => {
  const { services } = await startNavigation();

  expect(services.map.handle.moveCamera).toHaveBeenLastCalledWith(
    { center: START, zoom: WALK_ZOOM },
    300,
  );
});

test('fixes 2 m apart do not move the camera', async () => {
  const { services, moveCamera } = await startFollowing();

  for (let northM = 2; northM <= 26; northM += 2) {
    await sendFix(services, [0, northM]);
  }

  expect(moveCamera).not.toHaveBeenCalled();
});

test('crossing 30% of the half-screen height recenters once, in 300 ms', async () => {
  const { services, moveCamera } = await startFollowing();

  await walk(services, [0, 0], [0, 48]);

  expect(moveCamera.mock.calls).toEqual([[{ center: locate([0, 30]), zoom: WALK_ZOOM }, 300]]);
});

test('recentering is instant with reduced motion', async () => {
  const { services, moveCamera } = await startFollowing();
  await emitEvent(services.events.accessibility, { isReduceMotionEnabled: true, fontScale: 1 });

  await sendFix(services, [0, 40]);

  expect(moveCamera.mock.calls).toEqual([[expect.anything(), 0]]);
});

test('turning the phone does not move the camera', async () => {
  const { services, moveCamera } = await startFollowing();

  for (const headingDeg of [0, 90, 180, 270]) {
    await emitEvent(services.events.heading, headingDeg);
  }

  expect(moveCamera).not.toHaveBeenCalled();
});

test('a pan, a recenter and a reroute send the map no heading', async () => {
  const { services, moveCamera } = await startFollowing();

  await sendGesture(PANNED_CAMERA);
  await pressControl('Recenter');
  await walk(services, [50, 100], [50, 112]);

  const sentKeys = new Set(moveCamera.mock.calls.flatMap(([camera]) => Object.keys(camera)));
  expect([...sentKeys]).toEqual(['center', 'zoom']);
});

test('the camera stays when location is switched off', async () => {
  const { services, moveCamera } = await startFollowing();
  await sendFix(services, [0, 200]);
  moveCamera.mockClear();

  await emitEvent(services.events.locationError, new LocationError('disabled'));

  expect(moveCamera).not.toHaveBeenCalled();
});

test('a pan holds the camera for 10 s, with the Recenter chip', async () => {
  const { services, moveCamera } = await startFollowing();

  await sendGesture(PANNED_CAMERA);
  await sendFix(services, [0, 40]);
  await advanceTime(7999);

  expect(moveCamera).not.toHaveBeenCalled();
  expect(queryRecenterChip()).toBeOnTheScreen();
});

test('the camera returns 10 s after a pan, without a new fix', async () => {
  const { moveCamera } = await startFollowing();

  await sendGesture(PANNED_CAMERA);
  await advanceTime(10_000);

  expect(moveCamera).toHaveBeenCalledTimes(1);
  expect(queryRecenterChip()).toBeNull();
});

test('a second gesture restarts the pause', async () => {
  const { moveCamera } = await startFollowing();

  await sendGesture(PANNED_CAMERA);
  await advanceTime(6000);
  await sendGesture(PANNED_CAMERA);
  await advanceTime(6000);

  expect(moveCamera).not.toHaveBeenCalled();
});

test('Recenter returns at once, also after a small pan', async () => {
  const { moveCamera } = await startFollowing();
  await sendGesture({ center: locate([5, 0]), zoom: WALK_ZOOM });

  await pressControl('Recenter');

  expect(moveCamera.mock.calls).toEqual([[{ center: locate([0, 0]), zoom: WALK_ZOOM }, 300]]);
  expect(queryRecenterChip()).toBeNull();
});

test('an automatic recenter does not pause the camera, and the pinch after it does', async () => {
  const { services, moveCamera } = await startFollowing();
  await sendFix(services, [0, 40]);
  const [camera] = moveCamera.mock.lastCall;

  act(() => screen.getByTestId('map').props.onCameraIdle(camera, false));
  expect(queryRecenterChip()).toBeNull();
  await sendGesture({ ...camera, zoom: 17 });
  expect(queryRecenterChip()).toBeOnTheScreen();
});

test("the user's own zoom is kept", async () => {
  const { moveCamera } = await startFollowing();
  await sendGesture({ ...PANNED_CAMERA, zoom: 17 });

  await pressControl('Recenter');

  expect(moveCamera.mock.lastCall[0].zoom).toBe(17);
});

describe('Fit route', () => {
  test('shows the whole route', async () => {
    const { moveCamera } = await startFollowing();
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 640 } },
    });

    await pressControl('Fit route');

    const [camera] = moveCamera.mock.lastCall;
    const offsets = L_CORNERS.map(corner => computeScreenOffset(camera, locate(corner)));
    const halfWidthPt = Math.max(...offsets.map(({ x }) => Math.abs(x)));
    expect(halfWidthPt).toBeGreaterThan(320 / 4);
    expect(halfWidthPt).toBeLessThan(320 / 2);
  });

  test('pauses the camera', async () => {
    await startFollowing();

    await pressControl('Fit route');

    expect(queryRecenterChip()).toBeOnTheScreen();
  });

  test('returns to the following zoom after the pause, also after a pan', async () => {
    const { moveCamera } = await startFollowing();
    await pressControl('Fit route');
    await sendGesture({ center: START, zoom: 15 });

    await advanceTime(10_000);

    expect(moveCamera.mock.lastCall[0].zoom).toBe(WALK_ZOOM);
  });
});
