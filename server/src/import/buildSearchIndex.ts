import type { Client } from 'pg';
import { buildIndexEntry, type PlaceDocument } from '../places/postgis/indexEntry';
import { runSqlFile } from './runSqlFile';

const BATCH_SIZE = 2_000;

const SELECT_BATCH = `
  SELECT
    document_index AS "documentIndex", name, address, prominence, postcodes, branch,
    other_names AS "otherNames", tag_values AS "tagValues", street_key IS NOT NULL AS "isStreet",
    ST_Y(location::geometry) AS lat, ST_X(location::geometry) AS lon
  FROM place_documents
  WHERE document_index > $1 AND document_index <= $1 + ${BATCH_SIZE}`;

const INSERT_BATCH = `
  INSERT INTO places
  SELECT
    id, street_key, name, address, category, ST_Y(location::geometry), ST_X(location::geometry),
    prominence, names, keywords, context, array_to_tsvector(string_to_array(terms, ' '))
  FROM json_to_recordset($1) AS entries ("documentIndex" int, names text[], keywords text[], context text, terms text)
  JOIN place_documents ON document_index = "documentIndex"
  ORDER BY document_index`;

/**
 * Fills and indexes `places`, and returns its row count. The text passes through this process so
 * that one function normalizes names and queries, whatever the database's locale.
 */
export async function buildSearchIndex(client: Client): Promise<number> {
  let placeCount = 0;
  for (;;) {
    const { rows } = await client.query<PlaceDocument & { documentIndex: number }>(SELECT_BATCH, [
      placeCount,
    ]);
    if (rows.length === 0) {
      break;
    }
    const entries = rows.map(row => {
      const entry = buildIndexEntry(row);
      return { ...entry, terms: entry.terms.join(' '), documentIndex: row.documentIndex };
    });
    await client.query(INSERT_BATCH, [JSON.stringify(entries)]);
    placeCount += rows.length;
  }
  await runSqlFile(client, 'searchIndex.sql');
  return placeCount;
}
