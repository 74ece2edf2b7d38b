import { buildPath, computeDestination, decodePolyline, interpolatePoint } from '@northstep/core';
import { DESTINATION_CAFE } from '@northstep/dev/town/landmarks';
import { pressButton, waitForText, type Tour } from './Tour';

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
      const path = buildPath(decodePolyline((await app.startWalk()).polyline));
      const moveTo = (offsetM: number) => app.phone.setPosition(interpolatePoint(path, offsetM));
      await inspectState('opening');
      await app.phone.followDrawnRoute(12);
      await page
        .getByTestId('guidance-banner')
        .getByText(/^\d+ m$/)
        .waitFor();
      await moveTo(path.lengthM / 4);
      await inspectState('following');

      await pressButton(page, 'Fit route');
      await app.navigation.recenterChip.waitFor();
      await inspectState('fit-route');
      await page.evaluate(
        point => window.preview.simulator.setPosition(point, 80),
        interpolatePoint(path, path.lengthM / 4 + 20),
      );
      await waitForText(page, /^Weak GPS/);
      await inspectState('weak-gps');
      await moveTo(path.lengthM / 4 + 30);
      await pressButton(page, 'Expand steps');
      await inspectState('steps');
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
    },
  },
];
