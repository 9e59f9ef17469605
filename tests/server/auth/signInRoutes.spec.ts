import { startTestServer, type TestServer } from '@tests/support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('exchanges the mailed code for a token that protected routes accept', async () => {
  const token = await server.signIn('user@example.com');

  const response = await server.sendRequest('GET', '/entitlement', { token });

  expect(response.status).toBe(200);
});
