import type { Bounds } from '@northstep/core';
import { DatabaseError, type Pool } from 'pg';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

export interface Dataset {
  /** Also the name of the dataset's tile directory in DATA_DIRECTORY. */
  id: string;
  coverage: Bounds;
  /** Absolute path of the imported extract on the machine that imported it. */
  extractPath: string;
}

/** Until the first import, the tables of a query do not exist. */
export function isMissingDatasetError(error: unknown): boolean {
  return error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE;
}

/** Returns the live dataset, or null when nothing has been imported. */
export async function readDataset(pool: Pool): Promise<Dataset | null> {
  try {
    const { rows } = await pool.query<Dataset>(
      'SELECT id, coverage, extract_path AS "extractPath" FROM dataset',
    );
    return rows[0] ?? null;
  } catch (error) {
    if (isMissingDatasetError(error)) {
      return null;
    }
    throw error;
  }
}
