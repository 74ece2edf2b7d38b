import type { Category, TravelMode } from '@northstep/core';

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  walk: 'Walk',
  bike: 'Bike',
  car: 'Car',
};

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  cafe: 'Cafés',
  bank: 'Banks',
  pharmacy: 'Pharmacies',
  supermarket: 'Supermarkets',
  restaurant: 'Restaurants',
  atm: 'ATMs',
};

const IRREGULAR_CATEGORY_LABELS = new Map([
  ['cafe', 'Café'],
  ['atm', 'ATM'],
]);

/** Converts an OpenStreetMap tag value to a label: "bus_stop" is "Bus stop". */
export function formatCategory(category: string): string {
  const words = category.replace(/_/g, ' ');
  return IRREGULAR_CATEGORY_LABELS.get(category) ?? words.charAt(0).toUpperCase() + words.slice(1);
}
