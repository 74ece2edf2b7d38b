import { act, screen } from '@testing-library/react-native';
import { locate, sampleOffsets, type Offset } from '../../guidance/support';
import { buildFix } from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, openRouteOptions, pressControl, renderApp } from '../../support/renderApp';

/** Delivers a fix and waits for the navigation profile's interval. */
export async function sendFix(services, offset: Offset, accuracyM = 5) {
  act(() => services.events.fix.emit(buildFix({ ...locate(offset), accuracyM })));
  await advanceTime(2000);
}

export async function walk(services, ...corners: Offset[]) {
  for (const offset of sampleOffsets(corners)) {
    await sendFix(services, offset);
  }
}

/** Goes from the Map to Navigation, on `route` or else buildRoute(). No fix has come since Start. */
export async function startNavigation(route?) {
  const services = createTestServices();
  if (route) {
    services.geoApi.planRoutes.mockResolvedValue([route]);
  }
  const app = await renderApp(services);
  await openRouteOptions();
  await pressControl('Start');
  return app;
}

export function getBannerLabel(): string {
  return screen.getByTestId('guidance-banner').props.accessibilityLabel;
}

export function getAheadDots() {
  return screen
    .queryAllByTestId('map-marker')
    .filter(marker => marker.props.children.props.testID === 'ahead-dot')
    .map(marker => marker.props.position);
}

/** Reports a pan or zoom by the user that ends at `camera`. */
export async function sendGesture(camera) {
  act(() => screen.getByTestId('map').props.onGestureStart());
  act(() => screen.getByTestId('map').props.onCameraIdle(camera, true));
  await advanceTime(0);
}
