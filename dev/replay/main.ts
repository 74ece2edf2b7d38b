import { latLonSchema, routeOptionSchema, stepSchema } from '@northstep/core';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { replayTrace } from './replayTrace';

const traceSchema = z.object({
  id: z.string(),
  route: routeOptionSchema.pick({ polyline: true, distanceM: true, durationSec: true }).extend({
    steps: z
      .array(
        stepSchema.pick({ distanceM: true, durationSec: true, startLat: true, startLon: true }),
      )
      .min(1),
    destination: latLonSchema,
  }),
  fixes: z.array(
    latLonSchema.extend({
      accuracyM: z.number().nonnegative(),
      headingDeg: z.number().nullable().default(null),
      ts: z.number(),
    }),
  ),
});
const traceFileSchema = z.object({ traces: z.array(traceSchema) });

function replayFile(tracesPath: string | undefined) {
  if (!tracesPath) {
    throw new Error('Usage: npm run --silent replay -- <traces.json>');
  }
  const { data, error } = traceFileSchema.safeParse(JSON.parse(readFileSync(tracesPath, 'utf8')));
  if (error) {
    throw new Error(`${tracesPath} is not a trace file:\n${z.prettifyError(error)}`);
  }
  return Object.fromEntries(
    data.traces.map(({ id, route, fixes }) => [id, replayTrace(route, fixes)]),
  );
}

try {
  console.log(JSON.stringify(replayFile(process.argv[2])));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
