import {
  computeBearingDeg,
  computeDistanceM,
  getCompassDirection,
  type LatLon,
} from '@northstep/core';

export type Units = 'metric' | 'imperial';

const METERS_PER_FOOT = 0.3048;
const SHORT_UNIT_ROUNDING = 10;

const UNIT_SCALES = {
  metric: { shortUnit: 'm', longUnit: 'km', metersPerShortUnit: 1, shortUnitsPerLongUnit: 1000 },
  imperial: {
    shortUnit: 'ft',
    longUnit: 'mi',
    metersPerShortUnit: METERS_PER_FOOT,
    shortUnitsPerLongUnit: 5280,
  },
} as const;

interface RoundedDistance {
  amount: string;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

/** Rounds first and then selects the unit, so 995 m is 1.0 km and never 1000 m. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const { shortUnit, longUnit, metersPerShortUnit, shortUnitsPerLongUnit } = UNIT_SCALES[units];
  const shortAmount = distanceM / metersPerShortUnit;
  const roundedAmount = Math.round(shortAmount / SHORT_UNIT_ROUNDING) * SHORT_UNIT_ROUNDING;
  if (roundedAmount < shortUnitsPerLongUnit) {
    return { amount: String(roundedAmount), unit: shortUnit };
  }
  const tenthCount = Math.round((shortAmount * 10) / shortUnitsPerLongUnit);
  return { amount: (tenthCount / 10).toFixed(1), unit: longUnit };
}

export function formatDistance(distanceM: number, units: Units): string {
  const { amount, unit } = roundDistance(distanceM, units);
  return `${amount} ${unit}`;
}

/** Returns "200 m northeast". */
export function formatDirection(from: LatLon, to: LatLon, units: Units): string {
  const distanceText = formatDistance(computeDistanceM(from, to), units);
  return `${distanceText} ${getCompassDirection(computeBearingDeg(from, to))}`;
}

/** Returns "9 min", "1 h 5 min" or "2 h", and at least "1 min". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.max(1, Math.round(durationSec / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Returns "10 Jan 2027". */
export function formatDate(date: Date): string {
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });
}

/** Uses the phone's locale and current time zone. A shared Intl.DateTimeFormat keeps its first zone. */
export function formatClockTime(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
