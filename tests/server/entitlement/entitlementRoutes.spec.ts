import { randomUUID } from 'node:crypto';
import { encodeReceipt } from '@dev/receipt';
import { startTestServer, type TestServer } from '@tests/support/testServer';

let server: TestServer;
let email: string;
let token: string;
let purchaseId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setNow('2027-01-12T00:00:00Z');
  email = `${randomUUID()}@example.com`;
  token = await server.signIn(email);
  purchaseId = randomUUID();
});

const signInOtherAccount = () => server.signIn(`${randomUUID()}@example.com`);
const postTrial = () => server.sendRequest('POST', '/entitlement/trial', { token });

async function getEntitlement(bearerToken = token) {
  return (await server.sendRequest('GET', '/entitlement', { token: bearerToken })).body;
}

function postReceipt({ source = 'monthly', expiryDate = '2027-02-12', bearerToken = token } = {}) {
  const receipt = encodeReceipt({ purchaseId, source, expiresAt: Date.parse(expiryDate) });
  return server.sendRequest('POST', '/entitlement/receipt', {
    token: bearerToken,
    body: { receipt },
  });
}

async function recreateAccount() {
  await server.sendRequest('DELETE', '/account', { token });
  token = await server.signIn(email);
}

it('reports a new account as free', async () => {
  expect(await getEntitlement()).toEqual({
    premium: false,
    source: 'none',
    expiresAt: null,
    trialUsed: false,
  });
});

describe('trial', () => {
  it('grants premium for seven days', async () => {
    expect((await postTrial()).body).toEqual({
      premium: true,
      source: 'trial',
      expiresAt: '2027-01-19T00:00:00.000Z',
      trialUsed: true,
    });
  });

  it('ends at its expiry time', async () => {
    await postTrial();
    server.setNow('2027-01-19T00:00:00Z');

    expect(await getEntitlement()).toMatchObject({ premium: false, source: 'none' });
  });

  it('is refused a second time', async () => {
    await postTrial();

    expect(await postTrial()).toMatchObject({ status: 409, body: { code: 'trial_used' } });
  });

  it('stays used after the account is deleted', async () => {
    await postTrial();
    await recreateAccount();

    expect((await postTrial()).status).toBe(409);
  });

  it('does not affect another account', async () => {
    await postTrial();

    expect(await getEntitlement(await signInOtherAccount())).toMatchObject({
      premium: false,
      trialUsed: false,
    });
  });

  it('does not replace a paid subscription', async () => {
    await postReceipt();

    expect((await postTrial()).body).toMatchObject({ source: 'monthly', trialUsed: false });
  });

  it('is used up by a trial receipt', async () => {
    await postReceipt({ source: 'trial', expiryDate: '2027-01-01' });

    expect((await postTrial()).status).toBe(409);
  });
});

describe('receipt', () => {
  it('grants premium until the purchase expires', async () => {
    const response = await postReceipt({ source: 'yearly', expiryDate: '2028-01-12' });

    expect(response.body).toMatchObject({
      premium: true,
      source: 'yearly',
      expiresAt: '2028-01-12T00:00:00.000Z',
    });
  });

  it('extends premium on renewal', async () => {
    await postReceipt();

    const response = await postReceipt({ expiryDate: '2027-03-12' });

    expect(response.body.expiresAt).toBe('2027-03-12T00:00:00.000Z');
  });

  it('ends premium when it has expired', async () => {
    await postReceipt();

    await postReceipt({ expiryDate: '2027-01-11' });

    expect((await getEntitlement()).premium).toBe(false);
  });

  it('is refused for a second account', async () => {
    await postReceipt();

    const response = await postReceipt({ bearerToken: await signInOtherAccount() });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_receipt' } });
  });

  it('grants nothing to a second account', async () => {
    const otherToken = await signInOtherAccount();
    await postReceipt();

    await postReceipt({ bearerToken: otherToken });

    expect((await getEntitlement(otherToken)).premium).toBe(false);
  });

  it('restores the purchase after its account was deleted', async () => {
    await postReceipt();
    await recreateAccount();

    expect((await postReceipt()).body.premium).toBe(true);
  });

  it('is refused when the verifier rejects it', async () => {
    expect((await postReceipt({ source: 'lifetime' })).status).toBe(422);
  });
});
