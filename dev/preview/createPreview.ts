import { buildPath, projectOntoPath, slicePath } from '@northstep/core';
import type { AppServices } from '@northstep/mobile/src/services/AppServices';
import { createHttpGeoApi } from '@northstep/mobile/src/services/createHttpGeoApi';
import { darkPalette, lightPalette } from '@northstep/mobile/src/styles/palettes';
import { createFakeGeoApi } from '../fake/createFakeGeoApi';
import { createLocationSimulator } from '../simulator/createLocationSimulator';
import { createCallLog } from './callLog';
import { DEFAULT_DEVICE_STATE } from './device';
import { createMapStandIn } from './map/createMapStandIn';
import { createObservable } from './observable';
import type { PreviewConfig } from './PreviewConfig';
import type { PreviewControls } from './PreviewControls';
import { createCueStandIns } from './services/createCueStandIns';
import { createSharingStandIns } from './services/createSharingStandIns';
import { createStorageStandIns } from './services/createStorageStandIns';
import { createSystemStandIns } from './services/createSystemStandIns';
import { simulateOffline } from './services/simulateOffline';

const SELECTED_ROUTE_COLORS = [lightPalette.route, darkPalette.route];

/** Builds a stand-in for every service, and the controls that drive them. */
export function createPreview(config: PreviewConfig): {
  services: AppServices;
  controls: PreviewControls;
} {
  const device = createObservable(DEFAULT_DEVICE_STATE);
  const calls = createCallLog();
  const simulator = createLocationSimulator(config.startPosition);
  const fakeGeoApi = config.isFakeApi ? createFakeGeoApi() : null;
  const map = createMapStandIn(calls);
  const lastLink = createObservable<{ link: { url: string } | null }>({ link: null });

  function getDrawnRoute() {
    const lines = map.getMapState()?.lines ?? [];
    return lines.find(({ color }) => SELECTED_ROUTE_COLORS.includes(color))?.points ?? null;
  }

  function followDrawnRoute(speedMps?: number) {
    const points = getDrawnRoute();
    if (points) {
      const path = buildPath(points);
      const { offsetM } = projectOntoPath(path, simulator.getState().position);
      simulator.followPath(slicePath(path, offsetM, path.lengthM), speedMps);
    }
  }

  return {
    services: {
      geoApi: simulateOffline(fakeGeoApi ?? createHttpGeoApi(`${window.origin}/api`), device),
      map: map.components,
      location: simulator.location,
      compass: simulator.compass,
      links: { watchUrls: onUrl => lastLink.watch('link', link => link && onUrl(link.url)) },
      ...createStorageStandIns(device),
      ...createSharingStandIns(device, calls),
      ...createCueStandIns(calls),
      ...createSystemStandIns(device, calls),
    },
    controls: {
      device,
      simulator,
      calls,
      fakeGeoApi,
      getMapState: map.getMapState,
      getDrawnRoute,
      followDrawnRoute,
      openUrl: url => lastLink.update({ link: { url } }),
    },
  };
}
