import {
  buildPath,
  computeBearingDeg,
  computeDestination,
  decodePolyline,
  interpolatePoint,
} from '@northstep/core';
import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { pressButton, waitForText, type Tour } from './Tour';

const REROUTE_INTERVAL_MS = 20_000;

export const NAVIGATION_TOURS: Tour[] = [
  {
    name: 'routes',
    async run({ app, page, inspectState }) {
      await app.planWalk();
      await inspectState('walk');
      await app.routeOptions.selectMode('Bike');
      await inspectState('bike');
      await page.route('**/api/routes?mode=car*', () => {});
      await app.routeOptions.getModeButton('Car').click();
      await inspectState('loading');
      await waitForText(page, 'No connection');
      await inspectState('timeout');
      await app.routeOptions.selectMode('Walk');
      await pressButton(page, 'Swap start and destination');
      await app.routeOptions.startNavigation();
      await waitForText(page, 'Start from your location?');
      await inspectState('distant-origin-dialog');
    },
  },
  {
    name: 'navigation',
    async run({ app, page, inspectState }) {
      const { polyline, steps } = await app.startWalk();
      const path = buildPath(decodePolyline(polyline));
      await app.phone.setCompassHeading(
        computeBearingDeg(path.points[0]!, interpolatePoint(path, 50)),
      );
      await inspectState('opening');
      const turnOffsetM = steps[0]!.distanceM;
      await app.clock.pause();
      await app.sendFixes(
        [0.25, 0.5, 0.75].map(ratio => interpolatePoint(path, turnOffsetM * ratio)),
      );
      await app.clock.resume();
      await inspectState('following');

      await pressButton(page, 'Fit route');
      await app.navigation.recenterChip.waitFor();
      await inspectState('fit-route');
      await page.evaluate(
        point => window.preview.simulator.setPosition(point, 80),
        interpolatePoint(path, turnOffsetM * 0.85),
      );
      await waitForText(page, /^Weak GPS/);
      await inspectState('weak-gps');
      await app.phone.setPosition(interpolatePoint(path, turnOffsetM));
      await waitForText(page, 'Now');
      await pressButton(page, 'Expand steps');
      await inspectState('now-and-steps');
      await app.phone.setPosition(DESTINATION_CAFE);
      await app.navigation.arrivedHeading.waitFor();
      await inspectState('arrived');
    },
  },
  {
    name: 'resume',
    async run({ app, page, inspectState }) {
      await app.startWalk();
      await app.phone.restartApp();
      await waitForText(page, 'Still walking?');
      await inspectState('offer');
      await pressButton(page, 'Resume');
      await app.navigation.banner.waitFor();
    },
  },
  {
    name: 'first-fix',
    async run({ app, page, inspectState }) {
      await app.planWalk();
      await page.evaluate(() => {
        window.preview.simulator.location.watchPosition = () => () => {};
      });
      await app.routeOptions.startNavigation();
      await waitForText(page, 'Waiting for GPS…');
      await inspectState('waiting');
    },
  },
  {
    name: 'close-turns',
    async run({ app, page, inspectState }) {
      const { steps } = await app.startWalk();
      const shortStep = steps
        .slice(1, -1)
        .reduce((left, right) => (left.distanceM <= right.distanceM ? left : right));
      const offsetM = steps
        .slice(0, shortStep.index)
        .reduce((sumM, step) => sumM + step.distanceM, 0);
      const path = buildPath([...(await app.map.getDrawnRoute())]);
      await app.clock.pause();
      await app.sendFixes([60, 50, 40, 30].map(gapM => interpolatePoint(path, offsetM - gapM)));
      await app.clock.resume();
      await waitForText(page, 'Then');
      await inspectState('then');
    },
  },
  {
    name: 'deviation',
    async run({ app, page, inspectState }) {
      const { origin } = await app.startWalk();
      await page.route('**/api/routes?*', () => {});
      await app.clock.pause();
      await app.sendFixes(
        [60, 70, 80, 90].map(distanceM => computeDestination(origin, 45, distanceM)),
      );
      await app.clock.resume();
      await waitForText(page, 'Rerouting…');
      await inspectState('rerouting');
      await waitForText(page, 'Off route');
      await inspectState('offline');
      await page.route('**/api/routes?*', route => route.fulfill({ status: 503 }));
      await app.clock.skipTime(REROUTE_INTERVAL_MS);
      await waitForText(page, 'Couldn’t reroute yet');
      await inspectState('refused');
      // A link leaves Navigation as Android's back button does.
      await page.evaluate(url => window.preview.openUrl(url), `geo:${origin.lat},${origin.lon}`);
      await waitForText(page, 'Stop navigation?');
      await inspectState('stop-dialog');
    },
  },
];
