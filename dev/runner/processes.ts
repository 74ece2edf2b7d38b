import { isIPv6 } from 'node:net';
import type { Config, Environment } from '@northstep/server/src/config';

const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const DEFAULT_METRO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 5173;

export interface DevProcess {
  name: string;
  command: string;
  env?: Environment;
  host: string;
  port: number;
  /** The environment variable that sets `port`. */
  portVariable: string;
  /** Answers 200 once the process is ready. */
  readinessPath: string;
}

export interface Backend {
  config: Pick<Config, 'host' | 'port'>;
  /** null stands for the sample town. */
  extractPath: string | null;
}

export function formatUrl({ host, port }: Pick<DevProcess, 'host' | 'port'>): string {
  const reachableHost = WILDCARD_HOSTS.includes(host) ? LOOPBACK_HOST : host;
  return `http://${isIPv6(reachableHost) ? `[${reachableHost}]` : reachableHost}:${port}`;
}

/** Lists the processes of `npm run dev`. Without a `backend` there is no server. */
export function listProcesses(backend: Backend | null, environment: Environment): DevProcess[] {
  const previewPort = Number(environment.PREVIEW_PORT || DEFAULT_PREVIEW_PORT);
  const metroPort = Number(environment.RCT_METRO_PORT || DEFAULT_METRO_PORT);
  const preview: DevProcess = {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mts --port ${previewPort} --strictPort --logLevel warn`,
    env: {
      PREVIEW_API_URL: backend ? formatUrl(backend.config) : undefined,
      PREVIEW_EXTRACT_PATH: backend?.extractPath ?? undefined,
    },
    host: LOOPBACK_HOST,
    port: previewPort,
    portVariable: 'PREVIEW_PORT',
    readinessPath: '/',
  };
  const metro: DevProcess = {
    name: 'metro',
    command: `npm run --silent start --workspace mobile -- --projectRoot ../dev/phone --port ${metroPort} --no-interactive`,
    host: LOOPBACK_HOST,
    port: metroPort,
    portVariable: 'RCT_METRO_PORT',
    readinessPath: '/status',
  };
  if (!backend) {
    return [preview, metro];
  }
  const server: DevProcess = {
    name: 'server',
    command: 'tsx watch --clear-screen=false server/src/main.ts',
    env: { LOG_LEVEL: environment.LOG_LEVEL || 'warn' },
    host: backend.config.host,
    port: backend.config.port,
    portVariable: 'PORT',
    readinessPath: '/health',
  };
  return [preview, metro, server];
}
