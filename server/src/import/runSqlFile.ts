import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Client } from 'pg';

const SQL_DIRECTORY = path.join(__dirname, '../db');

export async function runSqlFile(client: Client, fileName: string): Promise<void> {
  await client.query(await readFile(path.join(SQL_DIRECTORY, fileName), 'utf8'));
}
