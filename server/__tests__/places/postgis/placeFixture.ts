import { buildNode, buildSquareArea, buildStreet } from '../../support/writeExtract';

const buildAddress = (eastM, northM, street, houseNumber, tags = {}) =>
  buildNode(eastM, northM, {
    'addr:street': street,
    'addr:housenumber': houseNumber,
    'addr:city': 'Testheim',
    ...tags,
  });

const buildShop = (eastM, northM, name, tags = {}) =>
  buildNode(eastM, northM, { shop: 'gift', name, ...tags });

/** More matches for "qu" than one unrestricted query reads, every 50 m from 10 km east. */
const commonPrefixShops = Array.from({ length: 400 }, (_, index) =>
  buildShop(10_000 + index * 50, 0, `Quilt Store ${index}`),
);

export const PLACE_FIXTURE = [
  buildStreet('Harbour Road', 0, 0, 200, { 'name:sv': 'Hamnvägen' }),
  buildStreet('Harbour Road', 0, 200, 400),
  buildStreet('Harbour Road', 0, 400, 600),
  buildNode(300, 8, { highway: 'bus_stop', name: 'Harbour Road' }),
  buildNode(390, -8, { highway: 'bus_stop', name: 'Harbour Road' }),
  buildAddress(20, 15, 'Harbour Road', '1', { 'addr:postcode': '1234 AB' }),
  buildAddress(60, 15, 'Harbour Road', '12'),
  buildAddress(70, 15, 'Harbour Road', '12B'),
  buildAddress(90, 15, 'Harbour Road', '120'),
  buildAddress(62, 18, 'Harbour Road', '12', { shop: 'gift', name: 'Tenant' }),
  buildStreet('5th Avenue', 900),
  buildAddress(50, 915, '5th Avenue', '350'),
  buildAddress(0, -900, 'Unmapped Close', '3'),
  buildStreet('Church Lane', 2_000),
  buildStreet('Church Lane', 8_000),
  buildAddress(10, 2_010, 'Church Lane', '7'),
  buildAddress(10, 8_010, 'Church Lane', '7', { 'addr:city': 'Oberdorf' }),

  buildNode(1_500, 30, { amenity: 'cafe', name: 'Bean There', wikidata: 'Q1' }),
  buildNode(900, 30, { amenity: 'cafe', name: 'Bean There' }),
  buildNode(-4_000, 30, { amenity: 'cafe', name: 'Bean There' }),
  buildNode(40, 2_020, { amenity: 'cafe', name: 'Bean There' }),
  buildNode(120, 30, { amenity: 'cafe', name: 'Petit Matin' }),
  buildSquareArea(110, 20, 20, { building: 'yes', name: 'Petit Matin' }),
  buildNode(200, 30, { amenity: 'pharmacy', name: 'Apotheke am Hafen' }),
  buildNode(700, 30, { amenity: 'pharmacy', name: 'Central Pharmacy' }),
  buildNode(250, 30, { amenity: 'bank', name: 'Sparbank', atm: 'yes' }),
  buildNode(260, 90, { amenity: 'bank', name: 'Privatbank' }),
  buildNode(300, 30, { amenity: 'atm' }),
  buildNode(350, 30, { amenity: 'atm', operator: 'Cashnet' }),
  buildNode(420, 30, { shop: 'supermarket', name: 'Hafenmarkt', brand: 'Freshly' }),
  buildNode(450, 30, { amenity: 'restaurant', name: 'Da Enzo', cuisine: 'italian;pizza' }),
  buildNode(800, 60, { amenity: 'fast_food', name: 'Subway' }),
  buildNode(10, 60, { railway: 'subway_entrance', name: 'Exit A' }),
  buildSquareArea(0, 300, 300, { leisure: 'park', name: 'Lindenhof' }),
  buildNode(20, 320, { amenity: 'restaurant', name: 'Lindenhof' }),
  buildNode(1_195, 500, { amenity: 'bicycle_parking', name: 'Flatpack' }),
  buildSquareArea(1_200, 500, 80, { shop: 'furniture', name: 'Flatpack' }),
  buildNode(1_200, 700, { amenity: 'atm', name: 'Nordkasse' }),
  buildNode(1_205, 700, { amenity: 'bank', name: 'Nordkasse' }),
  buildNode(2_000, 700, { railway: 'station', name: 'Ostbahnhof', alt_name: 'Zughaus' }),
  buildNode(2_100, 700, { tourism: 'museum', name: 'Zughaus' }),
  buildNode(600, 500, { railway: 'tram_stop', name: 'Rathaus' }),
  buildShop(0, 250, 'Trampoline World'),
  buildShop(0, 260, 'H&M'),
  buildShop(0, 270, 'Andrea Maria Hats'),
  buildNode(60_000, 0, { place: 'city', name: 'Quentin' }),
  buildShop(14_000, 9_000, 'Quilt'),
  buildShop(0, 100, 'Weiße Rose'),
  buildShop(0, 110, 'Smørrebrød'),
  buildShop(0, 120, 'Łódź Müller'),
  buildShop(0, 130, "McDougal's"),
  buildShop(0, 140, 'Jack & Jill'),
  buildShop(0, 150, 'Mediacorner'),
  buildShop(0, 160, 'Книжный дом', { 'name:en': 'House of Books' }),
  buildShop(0, 170, '東京書店'),
  buildShop(0, 180, 'Καλός Κόσμος'),
  buildShop(0, 190, 'Saint Anne', { alt_name: 'Old Chapel;Pilgrim Rest' }),
  buildShop(0, 200, 'Marble'),
  buildShop(0, 210, 'Marple'),
  buildShop(0, 220, 'Back\\slash "Quoted" <b>'),
  buildShop(0, 230, 'Donaudampfschifffahrtsgesellschaft'),
  buildShop(0, 240, '🎁'),
  ...commonPrefixShops,
];
