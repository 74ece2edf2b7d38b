import { formatCoordinates, type LatLon, type Place } from '@northstep/core';
import { buildPointPlace } from '../buildPointPlace';
import type { NominatimResult } from './nominatimResponses';

/** Nominatim's ranks: a lower one is an area such as a suburb or a country, a higher one a house. */
const STREET_RANKS = [26, 27];
const MIN_STREET_RANK = Math.min(...STREET_RANKS);

function formatStreetAddress({ address }: NominatimResult): string | undefined {
  const street = address.road ?? address.square;
  return street && address.house_number ? `${street} ${address.house_number}` : street;
}

function getLocality({ address }: NominatimResult): string | undefined {
  return address.city ?? address.town ?? address.village ?? address.municipality;
}

function getCategory(result: NominatimResult): string {
  if (result.category === 'highway' && STREET_RANKS.includes(result.place_rank)) {
    return 'street';
  }
  if (!result.name && ['place', 'building'].includes(result.category)) {
    return 'address';
  }
  return result.type === 'yes' ? result.category : result.type;
}

function formatCategoryName(category: string): string {
  const words = category.replaceAll('_', ' ');
  return category === 'cafe' ? 'Café' : words.charAt(0).toUpperCase() + words.slice(1);
}

function getName(result: NominatimResult, category: string): string {
  if (result.name) {
    return result.name;
  }
  if (category === 'address') {
    return formatStreetAddress(result) ?? formatCoordinates(result);
  }
  const brand = result.extratags?.brand;
  if (category === 'atm') {
    return [brand ?? result.extratags?.operator, 'ATM'].filter(Boolean).join(' ');
  }
  return brand ?? formatCategoryName(category);
}

/** Joins the street address and the locality, without the part that repeats `name`. */
function formatAddress(result: NominatimResult, name: string): string {
  const parts = [formatStreetAddress(result), getLocality(result)];
  return parts.filter(part => part && part !== name).join(', ');
}

export function convertResult(result: NominatimResult, source: Place['source']): Place {
  const { osm_type: osmType, osm_id: osmId, lat, lon } = result;
  const category = getCategory(result);
  const name = getName(result, category);
  const id = osmType && osmId ? `${osmType[0]}${osmId}` : `${category}:${lat},${lon}`;
  return { id, name, address: formatAddress(result, name), category, lat, lon, source };
}

/** Outside its data Nominatim returns the whole country, which does not name a point. */
export function convertReverseResult(result: NominatimResult | null, point: LatLon): Place {
  const name = result && result.place_rank >= MIN_STREET_RANK && formatStreetAddress(result);
  if (!name) {
    return buildPointPlace(point);
  }
  const category = result.address.house_number ? 'address' : 'street';
  return buildPointPlace(point, { name, address: formatAddress(result, name), category });
}
