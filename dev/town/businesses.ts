import type { Tags } from './features';
import type { Point } from './geometry';
import { findHalfEdge, locateRoadside } from './streetGraph';

/** Puts a business inside the house, near its front wall. */
const SHOP_SETBACK_M = 8;

export interface Business {
  point: Point;
  streetName: string;
  tags: Tags;
}

/** Locates a business at `ratio` (0 to 1) of the right side of `edgeId`. */
const defineBusiness = (edgeId: string, ratio: number, tags: Tags): Business => ({
  point: locateRoadside(edgeId, ratio, SHOP_SETBACK_M),
  streetName: findHalfEdge(edgeId).street.name,
  tags,
});

const defineBusStop = (edgeId: string, name: string): Business => ({
  point: locateRoadside(edgeId, 0.5, -1.5),
  streetName: findHalfEdge(edgeId).street.name,
  tags: { highway: 'bus_stop', public_transport: 'platform', name },
});

const COFFEE_CHAIN = { amenity: 'cafe', name: 'Bean & Barrow', brand: 'Bean & Barrow' };
const GROCERY_CHAIN = { shop: 'supermarket', name: 'Grønn Market', brand: 'Grønn' };
const BANK_CHAIN = { amenity: 'bank', name: 'Velde Savings Bank', brand: 'Velde Savings Bank' };

/** The businesses that landmarks.ts exports. */
export const KEY_BUSINESSES = {
  destinationCafe: defineBusiness('I7 I8', 0.5, { amenity: 'cafe', name: 'Café Solstråle' }),
  nearChainBranch: defineBusiness('E4 F4', 0.5, COFFEE_CHAIN),
  middleChainBranch: defineBusiness('G8 G9', 0.7, COFFEE_CHAIN),
  farChainBranch: defineBusiness('K2 K3', 0.5, COFFEE_CHAIN),
  brandOnlyBranch: defineBusiness('C7 C8', 0.5, { ...GROCERY_CHAIN, name: 'Castle Road Grocer' }),
  bankWithAtm: defineBusiness('F5 G5', 0.3, { ...BANK_CHAIN, atm: 'yes' }),
  bankWithoutAtm: defineBusiness('F2 G2', 0.5, {
    amenity: 'bank',
    name: 'Hanse Kredit',
    atm: 'no',
  }),
  unnamedAtm: defineBusiness('F5 G5', 0.75, { amenity: 'atm' }),
  umlautName: defineBusiness('B4 B5', 0.5, { shop: 'bakery', name: 'Bäckerei Käthe' }),
  eszettName: defineBusiness('D5 C5', 0.5, { amenity: 'restaurant', name: 'Weißes Rößl' }),
  slashedOName: defineBusiness('H6 G6', 0.5, { amenity: 'restaurant', name: 'Smørrebrød Hus' }),
  strokedLName: defineBusiness('K5 K6', 0.5, { amenity: 'restaurant', name: 'Złota Łyżka' }),
  nonLatinName: defineBusiness('E3 F3', 0.7, {
    amenity: 'restaurant',
    name: 'Самовар',
    'name:en': 'The Copper Kettle',
  }),
  alternativeName: defineBusiness('H4 H5', 0.5, {
    amenity: 'theatre',
    name: 'Municipal Theatre',
    alt_name: 'Old Playhouse',
  }),
  sharedNameBusStop: defineBusStop('H8 I8', 'Linden Avenue'),
};

export const BUSINESSES: readonly Business[] = [
  ...Object.values(KEY_BUSINESSES),
  defineBusiness('F4 F5', 0.5, { amenity: 'cafe', name: 'Café Élodie' }),
  defineBusiness('E5 D5', 0.35, { amenity: 'cafe', name: 'The Mill Wheel' }),
  defineBusiness('F6 E6', 0.5, { amenity: 'cafe', name: 'Quayside Coffee' }),
  defineBusiness('E3 E4', 0.4, { amenity: 'cafe', name: 'Little Wren' }),
  defineBusiness('E7 F7', 0.3, { amenity: 'cafe', name: 'Ferry House Café' }),
  defineBusiness('J3 I3', 0.5, { amenity: 'cafe', name: 'Parkside Tea Room' }),
  defineBusiness('C2 D2', 0.4, { amenity: 'cafe', name: 'Kaffeehaus Morgenrot' }),
  defineBusiness('G4 F4', 0.3, { amenity: 'restaurant', name: 'Trattoria Lucciola' }),
  defineBusiness('G7 H7', 0.6, { amenity: 'restaurant', name: 'The Heron' }),
  defineBusiness('D8 C8', 0.5, {
    amenity: 'restaurant',
    name: '桜食堂',
    'name:en': 'Sakura Diner',
  }),
  defineBusiness('G9 F9', 0.4, { ...BANK_CHAIN, atm: 'yes' }),
  defineBusiness('D4 E4', 0.4, { amenity: 'bank', name: 'Merchants Bank' }),
  defineBusiness('C5 C6', 0.5, { amenity: 'atm', operator: 'Hanse Kredit' }),
  defineBusiness('J7 J8', 0.5, { amenity: 'atm', name: 'Cashpoint Meadow Road' }),
  defineBusiness('E5 F5', 0.5, { amenity: 'pharmacy', name: 'Löwen Apotheke' }),
  defineBusiness('H2 I2', 0.5, { amenity: 'pharmacy', name: 'Long Row Pharmacy' }),
  defineBusiness('G8 H8', 0.4, { amenity: 'pharmacy', name: 'Linden Pharmacy' }),
  defineBusiness('B7 C7', 0.5, { amenity: 'pharmacy', name: 'South Quay Chemist' }),
  defineBusiness('D4 D5', 0.5, GROCERY_CHAIN),
  defineBusiness('I5 J5', 0.5, GROCERY_CHAIN),
  defineBusiness('I9 H9', 0.5, GROCERY_CHAIN),
  defineBusiness('F2 F3', 0.5, { shop: 'supermarket', name: 'Northgate Foods' }),
  defineBusiness('G4 F4', 0.7, { amenity: 'townhall', name: 'Town Hall' }),
  defineBusiness('G4 H4', 0.5, { amenity: 'library', name: 'Town Library' }),
  defineBusiness('D2 D3', 0.6, { amenity: 'school', name: 'Abbey School' }),
  defineBusiness('G5 G6', 0.6, { tourism: 'hotel', name: 'Hotel Three Bridges' }),
  defineBusiness('F3 F4', 0.3, { shop: 'books', name: 'Folio Books' }),
  defineBusiness('E8 F8', 0.3, { shop: 'bicycle', name: 'Spoke & Chain' }),
  defineBusStop('G4 G5', 'Market Square'),
  defineBusStop('F9 G9', 'Central Station'),
  defineBusStop('C2 C3', 'Castle'),
];
