import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Config } from '../config';
import { MAX_HEADER_SIZE_BYTES, REQUEST_TIMEOUT_MS } from './limits';

/** Above the 60 s idle timeout of common load balancers, which otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 1_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  port: number;
  /** Stops accepting connections and resolves once the requests in progress are answered. */
  close(): Promise<void>;
}

export async function listen(
  handleRequest: RequestListener,
  { host, port }: Pick<Config, 'host' | 'port'>,
): Promise<RunningServer> {
  const server = createServer(
    { maxHeaderSize: MAX_HEADER_SIZE_BYTES, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handleRequest,
  );
  await once(server.listen(port, host), 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  async function close(): Promise<void> {
    // server.close() ends only the keep-alive connections that are idle at the time of the call.
    server.prependListener('request', (_request, response) => {
      response.setHeader('Connection', 'close');
    });
    const poll = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(poll);
    clearTimeout(timeout);
  }

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    port: boundPort,
    close,
  };
}
