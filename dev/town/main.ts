import { writeSampleTown } from './writeSampleTown';

writeSampleTown(process.argv[2] ?? 'data/sample-town').then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
