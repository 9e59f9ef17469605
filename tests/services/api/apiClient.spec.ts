import { buildErrorResponse, FAKE_STATION, FakeBackend } from '@dev/backend.fake';
import { FakeClock } from '@dev/clock.fake';
import { FakeDevices } from '@dev/devices.fake';
import { createApiClient } from '~/services/api/apiClient';

function createClient() {
  const devices = new FakeDevices(new FakeClock(0, 'Asia/Tokyo'), 'granted');
  const { tokenStore } = devices;
  tokenStore.token = 'token-1';
  const backend = new FakeBackend(devices);
  const api = createApiClient(backend.createHttpClient(), tokenStore);
  const handleSessionExpiry = jest.fn();
  api.subscribeToSessionExpiry(handleSessionExpiry);
  return { api, backend, tokenStore, handleSessionExpiry };
}

describe('the session', () => {
  it.each([
    ['unauthorized', 1],
    ['premium_required', 0],
  ])('after the error %s expires %s times', async (code, expectedCount) => {
    const { api, backend, handleSessionExpiry } = createClient();
    backend.handlers['GET /entitlement'] = () => buildErrorResponse(code);

    await expect(api.getEntitlement()).rejects.toMatchObject({ code });
    expect(handleSessionExpiry).toHaveBeenCalledTimes(expectedCount);
  });

  it('is required before a request is sent', async () => {
    const { api, backend, tokenStore } = createClient();
    tokenStore.token = null;

    await expect(api.searchPlaces('渋谷駅', null)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(backend.requests).toEqual([]);
  });

  it("does not receive the previous session's response", async () => {
    const { api, backend, tokenStore } = createClient();
    backend.handlers['GET /entitlement'] = () => {
      tokenStore.token = 'token-2';
      return { status: 200, data: backend.entitlement };
    };

    await expect(api.getEntitlement()).rejects.toMatchObject({ code: 'session_changed' });
  });
});

describe('searchPlaces', () => {
  it('finds nothing for blank text', async () => {
    const { api } = createClient();

    expect(await api.searchPlaces(' 　', null)).toEqual({ places: [], isConfident: false });
  });

  it.each([
    ['to 300 characters', 'あ'.repeat(400), 'あ'.repeat(300)],
    ['before an emoji that spans the limit', `${'あ'.repeat(299)}🍻`, 'あ'.repeat(299)],
  ])('shortens long text %s', async (_, text, expectedQuery) => {
    const { api, backend } = createClient();

    await api.searchPlaces(text, null);

    expect(backend.requests[0].input).toEqual({ q: expectedQuery });
  });
});

describe('getForecast', () => {
  it('returns null when the server has no forecast', async () => {
    const { api, backend } = createClient();
    backend.weatherCode = null;

    expect(await api.getForecast(FAKE_STATION, 0)).toBeNull();
  });

  it('rejects any other 404', async () => {
    const { api, backend } = createClient();
    backend.handlers['GET /weather'] = () => buildErrorResponse('not_found');

    await expect(api.getForecast(FAKE_STATION, 0)).rejects.toMatchObject({ code: 'not_found' });
  });
});
