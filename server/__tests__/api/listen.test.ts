import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { text } from 'node:stream/consumers';
import { listen } from '../../src/api/listen';
import { createDeferred } from '../support/asyncHelpers';

const ADDRESS = { host: '127.0.0.1', port: 0 };

test('rejects when the port is in use', async () => {
  const server = await listen(jest.fn(), ADDRESS);

  await expect(listen(jest.fn(), { ...ADDRESS, port: server.port })).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
  await server.close();
});

describe('close, with a keep-alive request in progress', () => {
  let server, clientRequest, serverResponse, closed;

  beforeEach(async () => {
    const receivedResponse = createDeferred();
    server = await listen((_request, response) => receivedResponse.resolve(response), ADDRESS);
    clientRequest = get(server.url, { agent: new Agent({ keepAlive: true }) });
    serverResponse = await receivedResponse.promise;
    closed = server.close();
  });

  async function finishRequest() {
    serverResponse.end('done');
    const [response] = await once(clientRequest, 'response');
    const body = await text(response);
    await closed;
    return body;
  }

  test('lets the request finish', async () => {
    expect(await finishRequest()).toBe('done');
  });

  test('refuses a new connection', async () => {
    const [error] = await once(get(server.url), 'error');

    expect(error.code).toBe('ECONNREFUSED');
    await finishRequest();
  });
});
