export type StreetClass = 'secondary' | 'tertiary' | 'residential' | 'living_street' | 'pedestrian';

export interface Street {
  name: string;
  highway: StreetClass;
  /** Junction ids in order. Each pair of neighbours becomes one OSM way. */
  junctionIds: string[];
  isOneWay?: boolean;
  isUnlit?: boolean;
  bridgeName?: string;
}

/** Distance between the centre line and each sidewalk, or the street's edge where it has none. */
export const HALF_WIDTH_M: Record<StreetClass, number> = {
  secondary: 10,
  tertiary: 9,
  residential: 7.5,
  living_street: 4,
  pedestrian: 4,
};

export const ROUNDABOUT_JUNCTION_ID = 'C4';

export const hasSidewalks = ({ highway }: Street): boolean =>
  highway !== 'living_street' && highway !== 'pedestrian';

function defineStreet(
  name: string,
  highway: StreetClass,
  junctionIds: string,
  options: Pick<Street, 'isOneWay' | 'isUnlit' | 'bridgeName'> = {},
): Street {
  return { name, highway, junctionIds: junctionIds.split(' '), ...options };
}

/** Every junction joins at least two segments, so that each street side belongs to a block. */
export const STREETS: readonly Street[] = [
  // West to east
  defineStreet('Rampart Crescent', 'residential', 'A2 B1 C1 D1 E1 F1 G1 H1 I1 J1 K1 L2'),
  defineStreet('Long Row', 'secondary', 'A2 B2 C2 D2 E2 F2 G2 H2 I2 J2 K2 L2'),
  defineStreet('Upper Castle Street', 'residential', 'A3 B3 C3'),
  defineStreet('Weavers Street', 'residential', 'C3 D3 E3'),
  defineStreet('Chapel Street', 'residential', 'E3 F3 G3 H3'),
  defineStreet('Park Terrace', 'residential', 'H3 I3 J3 K3 L3'),
  defineStreet('Westgate', 'tertiary', 'A4 B4 C4 D4 E4'),
  defineStreet('Market Street', 'pedestrian', 'E4 F4 G4 H4'),
  defineStreet('Orchard Lane', 'living_street', 'K4 L4', { isUnlit: true }),
  defineStreet('Mühlenstraße', 'residential', 'E5 D5 C5 B5 A5', { isOneWay: true }),
  defineStreet('Guild Street', 'tertiary', 'E5 F5 G5 H5 I5 J5 K5 L5'),
  defineStreet('North Quay', 'residential', 'A6 B6 C6 D6 E6 F6 G6 H6 I6 J6 K6 L6'),
  defineStreet('South Quay', 'tertiary', 'A7 B7 C7 D7 E7 F7 G7 H7 I7 J7 K7 L7'),
  defineStreet('Foundry Street', 'residential', 'A8 B8 C8 D8 E8 F8 G8'),
  defineStreet('Linden Avenue', 'residential', 'G8 H8 I8 J8'),
  defineStreet('Station Road', 'secondary', 'A9 B9 C9 D9 E9 F9 G9 H9 I9 J9 K9 L9'),
  // North to south
  defineStreet('West Wall', 'residential', 'A2 A3 A4 A5 A6', { isUnlit: true }),
  defineStreet('Tannery Road', 'residential', 'A7 A8 A9', { isUnlit: true }),
  defineStreet('Falcon Lane', 'living_street', 'B2 B3'),
  defineStreet('Bäckergasse', 'living_street', 'B4 B5 B6'),
  defineStreet('Dyers Lane', 'living_street', 'B7 B8', { isUnlit: true }),
  defineStreet('Castle Road', 'secondary', 'C1 C2 C3 C4 C5 C6 C7 C8 C9', {
    bridgeName: 'Castle Bridge',
  }),
  defineStreet('School Street', 'residential', 'D1 D2 D3'),
  defineStreet('Coopers Street', 'residential', 'D4 D5 D6', { isOneWay: true }),
  defineStreet('Kiln Street', 'residential', 'D7 D8 D9'),
  defineStreet('Abbey Street', 'tertiary', 'E2 E3 E4 E5 E6'),
  defineStreet('Ferry Walk', 'pedestrian', 'E6 E7', { bridgeName: 'Ferry Footbridge' }),
  defineStreet('Museum Street', 'residential', 'E7 E8 E9'),
  defineStreet('Northgate', 'residential', 'F1 F2 F3'),
  defineStreet('Goldsmiths Lane', 'pedestrian', 'F3 F4 F5 F6'),
  defineStreet('Bridge Street', 'tertiary', 'G2 G3 G4 G5 G6 G7 G8 G9', {
    bridgeName: 'Old Bridge',
  }),
  defineStreet('Theatre Street', 'residential', 'H1 H2 H3 H4 H5 H6'),
  defineStreet('Løkke Street', 'residential', 'H9 H8 H7', { isOneWay: true }),
  defineStreet('Ivy Lane', 'living_street', 'I2 I3'),
  defineStreet('Fishers Lane', 'living_street', 'I5 I6', { isUnlit: true }),
  defineStreet('Sailmakers Street', 'residential', 'I7 I8'),
  defineStreet('Observatory Street', 'residential', 'J1 J2 J3'),
  defineStreet('Meadow Road', 'tertiary', 'J5 J6 J7 J8 J9', { bridgeName: 'Heron Bridge' }),
  defineStreet('Białystok Street', 'residential', 'K2 K3 K4 K5 K6'),
  defineStreet('East Wall', 'residential', 'L2 L3 L4 L5 L6'),
  defineStreet('Sluice Road', 'residential', 'L7 L8 L9', { isUnlit: true }),
  // Diagonals
  defineStreet('Pilgrims Way', 'pedestrian', 'D2 E3 F4'),
  defineStreet('Carters Street', 'residential', 'G7 F8 E9'),
];
