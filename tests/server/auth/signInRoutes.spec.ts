import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '@tests/support/testServer';

let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  server.setNow('2027-01-12T07:00:00+09:00');
  server.setSmtpAvailable(true);
});

const postCodeRequest = (address = email) =>
  server.sendRequest('POST', '/auth/code', { body: { email: address } });
const postCode = (code: string, address = email) =>
  server.sendRequest('POST', '/auth/verify', { body: { email: address, code } });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const runConcurrently = <Result>(count: number, operation: () => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, () => operation()));

describe('POST /auth/code', () => {
  it('mails a six-digit code in Japanese', async () => {
    await postCodeRequest();

    expect(server.mails.at(-1)).toMatchObject({
      to: email,
      subject: '【あさよみ】確認コードのお知らせ',
      text: expect.stringMatching(/確認コード：\d{6}\s/),
    });
  });

  it('sends the mail as plain text', async () => {
    await postCodeRequest();

    expect(server.mails.at(-1).source).toContain('Content-Type: text/plain; charset=utf-8');
  });

  it('normalises an address typed on a Japanese keyboard', async () => {
    await postCodeRequest('　Ｈａｎａｋｏ＠Ｅｘａｍｐｌｅ．ｃｏｍ ');

    expect(server.mails.at(-1).to).toBe('hanako@example.com');
  });

  it.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'example.com'])(
    'rejects the address %j',
    async (address) => {
      expect((await postCodeRequest(address)).status).toBe(400);
    },
  );

  it('does not reveal whether the address has an account', async () => {
    const unknownResponse = await postCodeRequest();
    await server.signIn(email);

    const knownResponse = await postCodeRequest();

    expect([unknownResponse, knownResponse]).toMatchObject([
      { status: 204, body: null },
      { status: 204, body: null },
    ]);
  });

  it('refuses a sixth code for one address within an hour', async () => {
    await runConcurrently(5, postCodeRequest);

    expect(await postCodeRequest()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('sends codes again after an hour', async () => {
    await runConcurrently(5, postCodeRequest);
    server.setNow('2027-01-12T08:00:00+09:00');

    expect((await postCodeRequest()).status).toBe(204);
  });

  it('responds with 503 when the SMTP server refuses the mail', async () => {
    server.setSmtpAvailable(false);

    expect(await postCodeRequest()).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable', message: 'The sign-in mail could not be sent' },
    });
  });

  it('keeps the previous code valid when a new mail fails', async () => {
    const code = await server.requestCode(email);
    server.setSmtpAvailable(false);
    await postCodeRequest();

    expect((await postCode(code)).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that protected routes accept', async () => {
    const { body } = await postCode(await server.requestCode(email));

    const response = await server.sendRequest('GET', '/entitlement', { token: body.token });

    expect(response.status).toBe(200);
  });

  it('accepts a code in spaced full-width digits', async () => {
    const code = await server.requestCode(email);
    const typedCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');

    expect((await postCode(typedCode)).status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const code = await server.requestCode(email);

    expect(await postCode(getWrongCode(code))).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it('rejects the code of another address', async () => {
    const code = await server.requestCode(email);

    expect((await postCode(code, 'other@example.com')).status).toBe(401);
  });

  it('accepts a code only once among concurrent requests', async () => {
    const code = await server.requestCode(email);

    const responses = await runConcurrently(3, () => postCode(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('rejects a code after a newer one was used', async () => {
    const olderCode = await server.requestCode(email);
    await server.signIn(email);

    expect((await postCode(olderCode)).status).toBe(401);
  });

  it.each([
    ['07:09:59', 200],
    ['07:10:00', 401],
  ])('responds to a code from 07:00:00 at %s with %i', async (time, expectedStatus) => {
    const code = await server.requestCode(email);
    server.setNow(`2027-01-12T${time}+09:00`);

    expect((await postCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('responds to the right code after %i wrong ones with %i', async (count, expectedStatus) => {
    const code = await server.requestCode(email);
    await runConcurrently(count, () => postCode(getWrongCode(code)));

    expect((await postCode(code)).status).toBe(expectedStatus);
  });
});

describe('secrets', () => {
  it('stores no plain code', async () => {
    const code = await server.requestCode(email);

    const cells = server.database.prepare('SELECT * FROM sign_in_codes').raw().all().flat();

    expect(cells).not.toContain(code);
  });

  it('stores no plain token', async () => {
    const token = await server.signIn(email);

    expect(server.database.serialize().includes(token)).toBe(false);
  });

  it('stores no address before it is verified', async () => {
    await postCodeRequest();

    expect(server.database.serialize().includes(email)).toBe(false);
  });

  it('logs nothing during a sign-in', async () => {
    const lineCount = server.logLines.length;

    await server.signIn(email);

    expect(server.logLines.slice(lineCount)).toEqual([]);
  });
});
