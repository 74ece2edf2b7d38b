import path from 'node:path';
import { loadConfig } from '../config';
import { importExtract } from './importExtract';

function reportProgress(message: string): void {
  console.log(`${process.uptime().toFixed(1).padStart(6)} s  ${message}`);
}

async function main(): Promise<void> {
  const [extractArgument, ...extraArguments] = process.argv.slice(2);
  if (extractArgument === undefined || extraArguments.length > 0) {
    throw new Error('Expected one argument. Usage: npm run import -- <extract.osm.pbf>');
  }
  const { databaseUrl, dataDirectory } = loadConfig();
  // npm runs scripts in the repository's root, and passes the caller's directory in INIT_CWD.
  const extractPath = path.resolve(process.env.INIT_CWD ?? '.', extractArgument);
  const { id } = await importExtract({ extractPath, databaseUrl, dataDirectory, reportProgress });
  reportProgress(`Import complete. The tiles are in ${path.join(dataDirectory, id)}`);
}

main().catch(error => {
  console.error(`Import failed: ${error.message}`);
  process.exitCode = 1;
});
