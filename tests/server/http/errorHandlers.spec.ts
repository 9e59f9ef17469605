import { startTestServer, type TestServer } from '@tests/support/testServer';

let server: TestServer;
let token: string;

beforeAll(async () => {
  const verifyReceipt = () => Promise.reject(new Error('Verifier secret rejected'));
  server = await startTestServer({ receiptVerifier: { verifyReceipt } });
  token = await server.signIn('user@example.com');
});
afterAll(() => server.close());

async function postRawBody(body: string, contentType = 'application/json') {
  const headers = { 'content-type': contentType };
  const response = await fetch(`${server.baseUrl}/auth/code`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

const causeInternalError = () =>
  server.sendRequest('POST', '/entitlement/receipt', { token, body: { receipt: 'receipt' } });

it('names the invalid field of a body', async () => {
  const body = { origin: { lat: 135, lon: 35 } };

  expect(await server.sendRequest('POST', '/travel', { token, body })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringContaining('body.origin.lat: ') },
  });
});

it('names the invalid field of a query string', async () => {
  const response = await server.sendRequest('GET', '/places?q=a&lat=35&lon=', { token });

  expect(response.body.message).toMatch(/^querystring\.lon: /);
});

it.each([
  ['malformed JSON', '{"email":', 'application/json'],
  ['an empty body', '', 'application/json'],
  ['a prototype key', '{"email":"a@example.com","__proto__":{}}', 'application/json'],
  ['a form body', 'email=a@example.com', 'application/x-www-form-urlencoded'],
])('responds to %s with 400', async (_description, body, contentType) => {
  expect(await postRawBody(body, contentType)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'ignores the content type %s of a request without a body',
  async (contentType) => {
    const headers = { 'content-type': contentType };
    const accountToken = await server.signIn(`${contentType.replace('/', '-')}@example.com`);

    const response = await server.sendRequest('POST', '/entitlement/trial', {
      token: accountToken,
      headers,
    });

    expect(response.status).toBe(200);
  },
);

it('responds to a malformed path with 400', async () => {
  expect(await server.sendRequest('PATCH', '/butler/tasks/%E0%A4', { token })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

it('responds to an oversized body with 413', async () => {
  const body = JSON.stringify({ email: 'a'.repeat(300_000) });

  expect(await postRawBody(body)).toMatchObject({
    status: 413,
    body: { code: 'payload_too_large' },
  });
});

it('responds to an unknown path with 404', async () => {
  expect(await server.sendRequest('GET', '/unknown')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('hides the cause of an internal error from the client', async () => {
  const response = await causeInternalError();

  expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
});

it('logs the cause of an internal error', async () => {
  await causeInternalError();

  expect(server.logLines.at(-1)).toContain('Verifier secret rejected');
});
