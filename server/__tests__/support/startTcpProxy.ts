import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Forwards a local port to the test database. `stop` and `start` look like a PostgreSQL restart to
 * the server, while the real one keeps serving the other tests.
 */
export async function startTcpProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) || DEFAULT_POSTGRES_PORT };
  const clientSockets = new Set();
  let isDiscarding = false;
  let discardedChunkCount = 0;

  async function* forwardChunks(chunks) {
    for await (const chunk of chunks) {
      if (isDiscarding) {
        discardedChunkCount++;
      } else {
        yield chunk;
      }
    }
  }

  const server = createServer({ noDelay: true }, clientSocket => {
    const databaseSocket = connect({ ...target, noDelay: true });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, forwardChunks, databaseSocket, clientSocket, () => {
      clientSockets.delete(clientSocket);
      databaseSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    /** Keeps the connections open but forwards no more queries, like a network partition. */
    discardQueries() {
      isDiscarding = true;
    },
    getDiscardedChunkCount: () => discardedChunkCount,
    async stop() {
      const closed = once(server.close(), 'close');
      clientSockets.forEach(socket => socket.destroy());
      await closed;
    },
    async start() {
      isDiscarding = false;
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
