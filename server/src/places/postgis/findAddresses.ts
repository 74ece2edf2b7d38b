import { computeDistanceM, type LatLon } from '@northstep/core';
import type { Pool } from 'pg';
import type { Candidate } from './findCandidates';
import type { AddressQuery } from './parseQuery';
import { normalizeText } from '../splitWords';

/** A block of flats can have hundreds of addresses with one base number. */
const MAX_ADDRESS_COUNT_PER_STREET = 10;

interface AddressRow extends LatLon {
  id: string;
  streetKey: number;
  streetName: string;
  houseNumber: string;
  city: string;
}

const SELECT_ADDRESSES = String.raw`
  SELECT
    id, street_key AS "streetKey", street_name AS "streetName", house_number AS "houseNumber", city,
    ST_Y(location::geometry) AS lat, ST_X(location::geometry) AS lon
  FROM unnest((SELECT $1::int[])) AS streets (key), LATERAL (
    SELECT * FROM addresses
    WHERE street_key = key AND base_number = $2
    ORDER BY starts_with(regexp_replace(lower(house_number), '\W', '', 'g'), $3) DESC, length(house_number), house_number
    LIMIT ${MAX_ADDRESS_COUNT_PER_STREET}
  ) AS matches`;

/** Returns the addresses on `streets` that have the query's base number: 53, 53A and 53B for "53". */
export async function findAddresses(
  pool: Pool,
  streets: Candidate[],
  { baseNumber, houseNumber }: AddressQuery,
  near: LatLon | null,
): Promise<Candidate[]> {
  if (streets.length === 0) {
    return [];
  }
  const streetsByKey = new Map(streets.map(street => [street.streetKey, street]));
  const { rows } = await pool.query<AddressRow>({
    name: 'select-addresses',
    text: SELECT_ADDRESSES,
    values: [[...streetsByKey.keys()], baseNumber, houseNumber],
  });
  return rows.map(row => {
    const street = streetsByKey.get(row.streetKey)!;
    return {
      ...street,
      id: row.id,
      name: `${row.streetName} ${row.houseNumber}`,
      address: row.city,
      category: 'address',
      lat: row.lat,
      lon: row.lon,
      names: street.names.map(name => `${name} ${normalizeText(row.houseNumber)}`),
      context: `${street.context} ${normalizeText(row.city)}`,
      distanceM: near ? computeDistanceM(near, row) : 0,
    };
  });
}
