import {
  buildPath,
  computeDistanceM,
  interpolatePoint,
  routeOptionSchema,
  type LatLon,
  type RouteOption,
} from '@northstep/core';
import { WALKING_SPEED_MPS } from '@northstep/dev/simulator/createLocationSimulator';
import { DESTINATION_CAFE, SAMPLE_TOWN_START } from '@northstep/dev/town/landmarks';
import { expect, type Page } from '@playwright/test';
import { BrowsePage } from '../pages/BrowsePage';
import { MapView } from '../pages/MapView';
import { NavigationPage } from '../pages/NavigationPage';
import { RouteDetailsPage } from '../pages/RouteDetailsPage';
import { RouteOptionsPage } from '../pages/RouteOptionsPage';
import { SavedRoutesPage } from '../pages/SavedRoutesPage';
import { Clock } from './Clock';
import { Phone } from './Phone';

/** The navigation profile's minimum interval between fixes. */
const NAVIGATION_INTERVAL_MS = 2000;
/** Every fix redraws the map in software, so a walk sends fewer than a phone would. */
const WALK_FIX_SPACING_M = 14;

/** The app's screens and the flows across them that tests start from. */
export class Northstep {
  readonly phone: Phone;
  readonly clock: Clock;
  readonly map: MapView;
  readonly browse: BrowsePage;
  readonly routeOptions: RouteOptionsPage;
  readonly navigation: NavigationPage;
  readonly routeDetails: RouteDetailsPage;
  readonly savedRoutes: SavedRoutesPage;

  constructor(private readonly page: Page) {
    this.phone = new Phone(page);
    this.clock = new Clock(page);
    this.map = new MapView(page);
    this.browse = new BrowsePage(page);
    this.routeOptions = new RouteOptionsPage(page);
    this.navigation = new NavigationPage(page);
    this.routeDetails = new RouteDetailsPage(page);
    this.savedRoutes = new SavedRoutesPage(page);
  }

  /** Goes from Map to Route Options for DESTINATION_CAFE. Returns the server's fastest walk. */
  async planWalk(): Promise<RouteOption> {
    await this.browse.openPlace(DESTINATION_CAFE.name, DESTINATION_CAFE.name);
    const [response] = await Promise.all([
      this.page.waitForResponse('**/api/routes?*'),
      this.browse.requestDirections(),
    ]);
    await this.routeOptions.getRouteCards('Walk').first().waitFor();
    return routeOptionSchema.parse((await response.json())[0]);
  }

  /** Goes from Map to Navigation, and waits until the camera rests on the user. */
  async startWalk(): Promise<RouteOption> {
    const route = await this.planWalk();
    await this.routeOptions.startNavigation();
    await this.navigation.banner.waitFor();
    await expect.poll(() => this.getCameraOffsetM(SAMPLE_TOWN_START)).toBeLessThan(0.5);
    await this.map.waitUntilIdle();
    return route;
  }

  /** Goes from Map to Route Details, and waits for the map snapshot. */
  async openWalkDetails(): Promise<RouteOption> {
    const route = await this.planWalk();
    // In real time, a busy machine can exceed the app's 8 s timeout for the snapshot.
    await this.clock.pause();
    await this.routeOptions.openDetails();
    await this.clock.advanceUntilVisible(this.routeDetails.snapshot);
    await this.clock.resume();
    return route;
  }

  /** Saves the walk, restarts the app and opens Saved Routes. */
  async saveWalkAndRestart(): Promise<RouteOption> {
    const route = await this.openWalkDetails();
    await this.routeDetails.saveRoute();
    await this.phone.restartApp();
    await this.savedRoutes.open();
    return route;
  }

  /** Sends each point as a fix under a paused clock. */
  async sendFixes(points: readonly LatLon[], intervalMs = NAVIGATION_INTERVAL_MS): Promise<void> {
    for (const point of points) {
      await this.clock.skipTime(intervalMs);
      await this.phone.setPosition(point);
    }
  }

  /** Walks the drawn route to its end in simulated time. */
  async walkDrawnRoute(): Promise<void> {
    await this.navigation.banner.waitFor();
    await this.map.waitUntilIdle();
    const path = buildPath(await this.map.getDrawnRoute());
    const points = Array.from(
      { length: Math.ceil(path.lengthM / WALK_FIX_SPACING_M) },
      (_, index) => interpolatePoint(path, (index + 1) * WALK_FIX_SPACING_M),
    );
    await this.clock.pause();
    await this.sendFixes(points, (WALK_FIX_SPACING_M / WALKING_SPEED_MPS) * 1000);
    await this.clock.resume();
  }

  async getCameraOffsetM(point: LatLon): Promise<number> {
    return computeDistanceM((await this.map.getState()).center, point);
  }
}
