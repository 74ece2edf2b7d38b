import type { Maneuver, Place, RouteOption } from '@northstep/core';
import {
  formatDate,
  formatDistance,
  formatDuration,
  joinDetails,
  type Units,
} from '../utils/format';
import { TRAVEL_MODE_LABELS } from '../utils/labels';
import { computeRouteOutline, type RouteOutline } from './routeOutline';
import { truncateText } from './truncateText';

export const MAP_ASPECT_RATIO = 16 / 9;

/** The north arrow beside the app's name: a stroke path in a 24 × 24 box. */
export const LOGO_PATH = 'M12 2 19 21 12 17 5 21Z';

const OUTLINE_SIZE = { width: 320, height: 320 / MAP_ASPECT_RATIO };
const MAX_TITLE_LENGTH = 80;
const MAX_PLACE_LABEL_LENGTH = 70;

export interface PageStep {
  stepNumber: number;
  maneuver: Maneuver;
  instruction: string;
  /** Null for the arrival. */
  distanceText: string | null;
}

/** The content that the preview, the PDF and the image share. */
export interface RoutePage {
  title: string;
  subtitle: string;
  dateText: string;
  /** A data URI. Without it, the page shows `outline`. */
  snapshotUri: string | null;
  outline: RouteOutline;
  facts: { label: string; value: string }[];
  steps: PageStep[];
  credit: string;
}

export interface RoutePageInput {
  route: RouteOption;
  title: string;
  date: Date;
  units: Units;
  snapshotBase64: string | null;
}

/** Returns "Ateneum, Kaivokatu 2", or the name alone when it already contains the street. */
function formatPlaceLabel({ name, address }: Place): string {
  const street = address.split(',')[0]!.trim();
  return truncateText(name.includes(street) ? name : `${name}, ${street}`, MAX_PLACE_LABEL_LENGTH);
}

export function buildRoutePage({
  route,
  title,
  date,
  units,
  snapshotBase64,
}: RoutePageInput): RoutePage {
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    subtitle: `From ${formatPlaceLabel(route.origin)} to ${formatPlaceLabel(route.destination)}`,
    dateText: formatDate(date),
    snapshotUri: snapshotBase64 === null ? null : `data:image/jpeg;base64,${snapshotBase64}`,
    outline: computeRouteOutline(route.polyline, OUTLINE_SIZE),
    facts: [
      { label: 'Mode', value: TRAVEL_MODE_LABELS[route.mode] },
      { label: 'Time', value: formatDuration(route.durationSec) },
      { label: 'Distance', value: formatDistance(route.distanceM, units) },
    ],
    steps: route.steps.map(({ maneuver, instruction, distanceM }, index) => ({
      stepNumber: index + 1,
      maneuver,
      instruction,
      distanceText: index === route.steps.length - 1 ? null : formatDistance(distanceM, units),
    })),
    credit: joinDetails(
      snapshotBase64 !== null && 'Map © Google',
      'Route and places © OpenStreetMap contributors',
    ),
  };
}
