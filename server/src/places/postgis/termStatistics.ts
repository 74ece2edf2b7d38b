import type { Pool } from 'pg';

export interface TermStatistics {
  placeCount: number;
  /** The characters that follow the term in longer terms. */
  nextCharacters: string[] | null;
}

/** Returns the statistics of those `terms` that are in the index. */
export async function readTermStatistics(
  pool: Pool,
  terms: string[],
): Promise<Map<string, TermStatistics>> {
  const { rows } = await pool.query<TermStatistics & { term: string }>({
    name: 'read-term-statistics',
    text: `
      SELECT term, place_count AS "placeCount", next_characters AS "nextCharacters"
      FROM term_statistics
      WHERE term = ANY ((SELECT $1::text[])::text[])`,
    values: [[...new Set(terms)]],
  });
  return new Map(rows.map(row => [row.term, row]));
}
