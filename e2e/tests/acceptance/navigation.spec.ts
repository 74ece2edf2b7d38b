import {
  buildPath,
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  interpolatePoint,
  projectOntoPath,
} from '@northstep/core';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import type { Route } from '@playwright/test';
import { getCenterPx, type MapView } from '../../pages/MapView';
import { expect, test } from '../../support/fixtures';

/** The compass reports magnetic north, which is about 4° east of true north in the sample town. */
const DECLINATION_TOLERANCE_DEG = 8;

/** Measures on screen from the centre of the blue marker to the centre of the last dot. */
async function measureAheadLine(map: MapView) {
  const start = await getCenterPx(map.userMarker);
  const end = await getCenterPx(map.aheadDots.last());
  return {
    lengthM: Math.hypot(end.x - start.x, end.y - start.y) * (await map.getMetersPerPixel()),
    bearingDeg: (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI,
  };
}

test.beforeEach(async ({ app }) => {
  await app.phone.launchApp();
  await app.startWalk();
});

test('check 4: the red dotted line measures 10 m and turns with the phone while the map stays north-up', async ({
  app,
}) => {
  await expect(app.map.aheadDots.nth(2)).toHaveCSS('background-color', 'rgb(217, 30, 24)');

  for (const headingDeg of [45, 135, -90]) {
    await app.phone.setCompassHeading((headingDeg + 360) % 360);

    await expect
      .poll(async () => Math.abs((await measureAheadLine(app.map)).bearingDeg - headingDeg))
      .toBeLessThan(DECLINATION_TOLERANCE_DEG);
    expect((await measureAheadLine(app.map)).lengthM).toBeCloseTo(10, 0);
    expect((await app.map.getState()).bearingDeg).toBe(0);
  }
});

test('check 5: the blue marker measures 18 pt at every zoom from 13 to 19', async ({ app }) => {
  for (let zoom = 13; zoom <= 19; zoom++) {
    await app.map.zoomTo(zoom);

    expect(await app.map.userMarker.boundingBox()).toMatchObject({
      width: expect.closeTo(18),
      height: expect.closeTo(18),
    });
  }
});

test('check 6: a pan holds the camera for 10 s and shows Recenter, which returns it to the user', async ({
  app,
}) => {
  await app.clock.pause();
  await app.map.pan(200);
  const { center: pannedCenter } = await app.map.getState();
  const { cameraMoves } = await app.phone.getCalls();
  expect(computeDistanceM(pannedCenter, SAMPLE_TOWN_START)).toBeGreaterThan(50);

  // A new fix would recenter a camera that is not paused.
  const position = computeDestination(SAMPLE_TOWN_START, 180, 6);
  await app.phone.setPosition(position);
  await app.clock.skipTime(9900);
  expect((await app.phone.getCalls()).cameraMoves).toEqual(cameraMoves);
  expect(await app.getCameraOffsetM(pannedCenter)).toBe(0);

  await app.navigation.recenterChip.click();
  await expect(app.navigation.recenterChip).toBeHidden();
  await app.clock.resume();
  await expect.poll(() => app.getCameraOffsetM(position)).toBeLessThan(0.5);
});

test('check 7: fixes 2 m apart move the camera only past 30% of the half-screen height, once and smoothly', async ({
  app,
  page,
}) => {
  const thresholdM = 0.3 * (page.viewportSize()!.height / 2) * (await app.map.getMetersPerPixel());
  const path = buildPath(await app.map.getDrawnRoute());
  const points = Array.from({ length: 100 }, (_, index) => interpolatePoint(path, index * 2));
  const crossingIndex = points.findIndex(
    point => computeDistanceM(SAMPLE_TOWN_START, point) > thresholdM,
  );
  await app.clock.pause();
  const initialMoveCount = (await app.phone.getCalls()).cameraMoves.length;
  const getNewMoves = async () => (await app.phone.getCalls()).cameraMoves.slice(initialMoveCount);

  await app.sendFixes(points.slice(0, crossingIndex));
  expect(await getNewMoves()).toEqual([]);
  expect(await app.getCameraOffsetM(SAMPLE_TOWN_START)).toBeLessThan(0.5);

  // The 5 m distance filter passes one of any four fixes.
  await app.sendFixes(points.slice(crossingIndex, crossingIndex + 4));
  await app.clock.resume();
  await app.map.waitUntilIdle();
  const moves = await getNewMoves();
  expect(moves).toMatchObject([{ durationMs: 300 }]);
  expect(await app.getCameraOffsetM(SAMPLE_TOWN_START)).toBeGreaterThan(thresholdM);
});

test('check 12: three fixes 50 m off the route show "Rerouting…" and draw a new route', async ({
  app,
  page,
}) => {
  const oldPath = buildPath(await app.map.getDrawnRoute());
  const awayBearingDeg = computeBearingDeg(DESTINATION_CAFE, SAMPLE_TOWN_START);
  const points = [-8, 0, 8].map(angleDeg =>
    computeDestination(oldPath.points[0]!, awayBearingDeg + angleDeg, 50),
  );
  const lastPoint = points.at(-1)!;
  // The request is held until the banner has been read.
  const heldRequest = new Promise<Route>(resolve => page.route('**/api/routes?*', resolve));
  await app.clock.pause();

  await app.sendFixes(points.slice(0, 2));
  await expect(app.navigation.banner).not.toContainText('Rerouting…');
  await app.sendFixes([lastPoint]);
  await expect(app.navigation.banner).toContainText('Rerouting…');

  await (await heldRequest).continue();
  await expect(app.navigation.banner).not.toContainText('Rerouting…');
  const newPath = buildPath(await app.map.getDrawnRoute());
  expect(projectOntoPath(oldPath, lastPoint).distanceM).toBeGreaterThan(40);
  expect(projectOntoPath(newPath, lastPoint).distanceM).toBeLessThan(40);
  expect(newPath.points.at(-1)).toEqual(oldPath.points.at(-1));
});
