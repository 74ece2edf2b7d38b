/** Named points of the sample town. This module and its imports use no Node API. */
import type { Bounds, LatLon } from '@northstep/core';
import { KEY_BUSINESSES, type Business } from './businesses';
import { createPoint, translatePoint, type Point } from './geometry';
import {
  convertToLatLon,
  locateJunction,
  LONG_ROW_Y,
  TOWN_HALF_HEIGHT_M,
  TOWN_HALF_WIDTH_M,
} from './layout';
import * as oldTown from './sites/oldTown';
import * as park from './sites/park';
import * as southBank from './sites/southBank';
import { locateRoadside } from './streetGraph';
import { HALF_WIDTH_M } from './streets';

export { TOWN_NAME as SAMPLE_TOWN_NAME } from './layout';

export interface Landmark extends LatLon {
  name: string;
}

export interface Trip {
  from: LatLon;
  to: LatLon;
}

const createLandmark = (name: string, point: Point): Landmark => ({
  name,
  ...convertToLatLon(point),
});

const convertBusiness = ({ tags, point }: Business) => createLandmark(tags.name!, point);

const createTrip = (from: Point, to: Point): Trip => ({
  from: convertToLatLon(from),
  to: convertToLatLon(to),
});

const southWest = convertToLatLon(createPoint(-TOWN_HALF_WIDTH_M, -TOWN_HALF_HEIGHT_M));
const northEast = convertToLatLon(createPoint(TOWN_HALF_WIDTH_M, TOWN_HALF_HEIGHT_M));

export const SAMPLE_TOWN_BOUNDS: Bounds = {
  south: southWest.lat,
  west: southWest.lon,
  north: northEast.lat,
  east: northEast.lon,
};

/** On the east sidewalk of Abbey Street, one block from Market Square. */
export const SAMPLE_TOWN_START = convertToLatLon(locateRoadside('E5 E4', 0.5));
/** Across the river from SAMPLE_TOWN_START, with several routes in each mode. */
export const DESTINATION_CAFE = convertBusiness(KEY_BUSINESSES.destinationCafe);
export const OUTSIDE_TOWN_POINT = convertToLatLon(createPoint(0, 14_000));

// Search

/** Three cafés with one name and brand, nearest to SAMPLE_TOWN_START first. */
export const CHAIN_BRANCHES = [
  KEY_BUSINESSES.nearChainBranch,
  KEY_BUSINESSES.middleChainBranch,
  KEY_BUSINESSES.farChainBranch,
].map(convertBusiness);
/** A supermarket whose name does not contain its brand, "Grønn". */
export const BRAND_ONLY_BRANCH = convertBusiness(KEY_BUSINESSES.brandOnlyBranch);
/** Its name is also that of a street of three ways. */
export const SHARED_NAME_BUS_STOP = convertBusiness(KEY_BUSINESSES.sharedNameBusStop);
export const BANK_WITH_ATM = convertBusiness(KEY_BUSINESSES.bankWithAtm);
export const BANK_WITHOUT_ATM = convertBusiness(KEY_BUSINESSES.bankWithoutAtm);
/** About 50 m from BANK_WITH_ATM, with no name, brand or operator. */
export const UNNAMED_ATM = convertToLatLon(KEY_BUSINESSES.unnamedAtm.point);
/** Names with é and å, ä, ß, ø and ł. */
export const ACCENTED_PLACES = [
  KEY_BUSINESSES.destinationCafe,
  KEY_BUSINESSES.umlautName,
  KEY_BUSINESSES.eszettName,
  KEY_BUSINESSES.slashedOName,
  KEY_BUSINESSES.strokedLName,
].map(convertBusiness);
export const NON_LATIN_PLACE = {
  ...convertBusiness(KEY_BUSINESSES.nonLatinName),
  englishName: KEY_BUSINESSES.nonLatinName.tags['name:en']!,
};
export const ALTERNATIVE_NAME_PLACE = {
  ...convertBusiness(KEY_BUSINESSES.alternativeName),
  alternativeName: KEY_BUSINESSES.alternativeName.tags.alt_name!,
};
export const PARK = createLandmark(park.PARK_NAME, park.PARK_CENTER);
export const SQUARE = createLandmark(oldTown.SQUARE_NAME, oldTown.SQUARE_CENTER);

// Routing

const longRowSidewalkY = LONG_ROW_Y + HALF_WIDTH_M.secondary;

/** 600 m east along Long Row. The sidewalk jogs 4 m at the crossings of three side streets. */
export const STRAIGHT_WITH_JOGS_TRIP = createTrip(
  createPoint(-560, longRowSidewalkY),
  createPoint(40, longRowSidewalkY),
);
/** East along Station Road, from its north sidewalk to its south sidewalk over one crossing. */
export const OPPOSITE_SIDEWALK_TRIP = createTrip(
  createPoint(southBank.MID_BLOCK_CROSSING.x - 80, southBank.NORTH_SIDEWALK_Y),
  createPoint(southBank.MID_BLOCK_CROSSING.x + 60, southBank.SOUTH_SIDEWALK_Y),
);
/** In Goose Meadow, 60 m north of the nearest path, which is Station Road's sidewalk. */
export const OFF_PATH_POINT = convertToLatLon(createPoint(570, southBank.NORTH_SIDEWALK_Y + 60));
/** The shortest route takes the stairs of Castle Hill. A longer one has no stairs. */
export const AVOIDABLE_STAIRS_TRIP = createTrip(
  oldTown.CASTLE_PATH_BOTTOM,
  oldTown.CASTLE_PATH_TOP,
);
/** Ends at a viewpoint that only stairs lead to. */
export const UNAVOIDABLE_STAIRS_TRIP = createTrip(locateRoadside('K5 J5', 0.5), park.VIEWPOINT);
/** The shortest route takes the park's unlit paths. The streets around the park are lit. */
export const UNLIT_PARK_TRIP = createTrip(locateRoadside('H5 H4', 0), locateRoadside('K3 K4', 0));
/** Leads under the railway. */
export const UNDERPASS_TRIP = createTrip(
  translatePoint(southBank.UNDERPASS_NORTH_END, -40, 0),
  translatePoint(southBank.UNDERPASS_SOUTH_END, 60, 0),
);
/** Over Ferry Footbridge. */
export const FOOTBRIDGE_TRIP = createTrip(locateJunction('E6'), locateRoadside('E7 E8', 0.5));
/** Along the unnamed cycle path between the river and South Quay. */
export const CYCLE_PATH_TRIP = createTrip(locateJunction('A7'), locateJunction('L7'));
/** By car from Westgate through the roundabout into Castle Road, at the third exit. */
export const ROUNDABOUT_TRIP = createTrip(
  locateRoadside('B4 C4', 0.2),
  locateRoadside('C4 C3', 0.7),
);
/** Against the direction of Coopers Street, which is one-way. */
export const AGAINST_ONE_WAY_TRIP = createTrip(
  locateRoadside('D5 D6', 0.5),
  locateRoadside('D4 D5', 0.5),
);
/** On Station Road, directly above a tunnel and 5 m from the sidewalk. */
export const ABOVE_TUNNEL_POINT = convertToLatLon(southBank.TUNNEL_POINT);
/** On Station Road, directly above an indoor corridor and 5 m from the sidewalk. */
export const ABOVE_CORRIDOR_POINT = convertToLatLon(southBank.CORRIDOR_POINT);
/** On an island in Swan Pond, inside a footway loop that connects to nothing. */
export const DISCONNECTED_ISLAND_POINT = convertToLatLon(park.ISLAND_CENTER);
/** The path nearest to the centre is on the south side. `entrance` is on the north side. */
export const MUSEUM = {
  ...createLandmark(
    southBank.MUSEUM_NAME,
    translatePoint(southBank.MUSEUM_ENTRANCE, 0, -southBank.MUSEUM_DEPTH_M / 2),
  ),
  entrance: convertToLatLon(southBank.MUSEUM_ENTRANCE),
};
export const STATION_ENTRANCE = createLandmark(southBank.STATION_NAME, southBank.STATION_ENTRANCE);
