import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_PORT = 65_535;

/** pg also accepts "user@/name", without a host. A "#" would cut off the rest of the URL. */
function isWellFormedUrl(databaseUrl: string): boolean {
  return URL.canParse(databaseUrl.replace('@/', '@localhost/')) && !databaseUrl.includes('#');
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to the address of PostgreSQL, as in postgres://user:password@host/name')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(isWellFormedUrl, 'must be a URL, with / ? and # in the password percent-encoded'),
  DATA_DIRECTORY: z.string().default('data'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(`must be an integer from 0 to ${MAX_PORT}`)
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(4000),
  NOMINATIM_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
    .regex(/^[^@]*$/, 'must not contain a user name or password')
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).default(300),
  TRUST_PROXY: z.coerce
    .number('must be the number of reverse proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

const configSchema = environmentSchema.transform(variables => ({
  databaseUrl: variables.DATABASE_URL,
  dataDirectory: path.resolve(REPOSITORY_DIRECTORY, variables.DATA_DIRECTORY),
  host: variables.HOST,
  port: variables.PORT,
  nominatimUrl: variables.NOMINATIM_URL ?? null,
  rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
  trustedProxyCount: variables.TRUST_PROXY,
  logLevel: variables.LOG_LEVEL,
}));

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment`. The error names each invalid variable but not its value, which may be a password. */
export function parseConfig(environment: Environment): Config {
  // "NOMINATIM_URL=" in a .env file means that the variable is unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
  }
  return result.data;
}

/** Adds the variables of the repository's .env file to process.env. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  dotenv.config({ path: path.join(REPOSITORY_DIRECTORY, '.env'), quiet: true });
}

export function loadConfig(): Config {
  loadEnvironmentFile();
  return parseConfig(process.env);
}
