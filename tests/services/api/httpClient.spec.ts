import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { z } from 'zod';
import { createHttpClient, sendRequest } from '~/services/api/httpClient';

const SHORT_TIMEOUT_MS = 100;
const responseSchema = z.object({ minutes: z.number() });
let server;

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

async function connectToServer(handleResponse) {
  server = createServer((_, response) => handleResponse(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${server.address().port}`);
}

function requestTravel(httpClient) {
  const config = {
    method: 'GET',
    url: '/travel',
    headers: { Authorization: 'Bearer secret-token' },
  };
  return sendRequest(httpClient, config, responseSchema);
}

function sendEndlessBody(response) {
  response.writeHead(200);
  const timer = setInterval(() => response.write(' '), 10);
  response.on('close', () => clearInterval(timer));
}

describe('the timeout', () => {
  it('is 8 seconds', () => {
    expect(createHttpClient(null).defaults.timeout).toBe(8000);
  });

  it.each([
    ['never answers', () => undefined],
    ['sends its body byte by byte without an end', sendEndlessBody],
  ])('ends a request to a server that %s', async (_, handleResponse) => {
    const httpClient = await connectToServer(handleResponse);
    httpClient.defaults.timeout = SHORT_TIMEOUT_MS;

    await expect(requestTravel(httpClient)).rejects.toMatchObject({
      code: 'unreachable',
      message: expect.stringContaining('timeout'),
    });
  });
});

describe('sendRequest', () => {
  it('returns the body without the fields of a newer server', async () => {
    const httpClient = await connectToServer((response) =>
      response.end('{"minutes":40,"fare":210}'),
    );

    expect(await requestTravel(httpClient)).toEqual({ minutes: 40 });
  });

  it.each([
    [500, '{"code":"internal_error","message":""}', 'internal_error'],
    [409, '{"code":"newer_code","message":""}', 'newer_code'],
    [502, '<html>Bad Gateway</html>', 'invalid_response'],
    [401, '<html>Unauthorized</html>', 'unauthorized'],
    [300, '{"minutes":40}', 'invalid_response'],
    [200, '{"minutes":4', 'invalid_response'],
    [200, '{"minutes":"40"}', 'invalid_response'],
    [200, '', 'invalid_response'],
  ])('rejects status %s with the body "%s" as %s', async (status, body, code) => {
    const httpClient = await connectToServer((response) => response.writeHead(status).end(body));

    await expect(requestTravel(httpClient)).rejects.toMatchObject({ code });
  });

  it('rejects a dropped connection as unreachable', async () => {
    const httpClient = await connectToServer((response) => response.destroy());

    await expect(requestTravel(httpClient)).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('keeps the bearer token out of its error', async () => {
    const httpClient = await connectToServer((response) => response.destroy());

    const error = await requestTravel(httpClient).catch((reason) => reason);

    expect(inspect(error, { depth: null })).not.toContain('secret-token');
  });
});
