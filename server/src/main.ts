import { loadConfig } from './config';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const config = loadConfig();
  const server = await startServer(config);
  // npm forwards Ctrl-C to a process that the terminal has already signalled, so signals can repeat.
  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
