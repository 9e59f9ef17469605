import { FAKE_STATION } from '@dev/backend.fake';
import {
  createSignedInRuntime,
  getLeaveBy,
  getPlanStatus,
  listRequestInputs,
  YOKOHAMA,
} from '@tests/support/scheduleFixtures';
import { createTestRuntime, flushPromises, HOME } from '@tests/support/testRuntime';

const OFFICE = { name: '本社', endpoint: null, ownTravelMin: 35 };

async function addMeetingAtOffice(app, place = OFFICE) {
  app.placeController.savePlace(null, place);
  await app.addEvent('会議', '2027-01-13T09:00', { locationText: '本社　３Ｆ' });
  return app.store.getState().savedPlaces[0].id;
}

describe("a saved place with the user's own minutes", () => {
  it('gives a current departure while signed out', async () => {
    const app = await createTestRuntime();

    await addMeetingAtOffice(app);

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:15', 'planned']);
  });

  it('causes no request while signed out', async () => {
    const app = await createTestRuntime();

    await addMeetingAtOffice(app);

    expect(app.backend.requests).toEqual([]);
  });

  it("replaces the server's estimate, but not the weather delay", async () => {
    const app = await createSignedInRuntime();
    app.backend.weatherCode = 'snow';

    await addMeetingAtOffice(app, { ...OFFICE, endpoint: YOKOHAMA });

    expect(getLeaveBy(app)).toBe('08:00');
  });

  it('updates the departure when its minutes are edited', async () => {
    const app = await createTestRuntime();
    const placeId = await addMeetingAtOffice(app);

    app.placeController.savePlace(placeId, { ...OFFICE, ownTravelMin: 50 });

    expect(getLeaveBy(app)).toBe('08:00');
  });

  it("gives way to the server's estimate when it is deleted", async () => {
    const app = await createSignedInRuntime();
    const placeId = await addMeetingAtOffice(app);

    app.placeController.deletePlace(placeId);
    await flushPromises();

    expect(getLeaveBy(app)).toBe('08:10');
  });
});

describe('savePlace', () => {
  it.each([
    ['a blank name', { name: '　' }],
    ['0 minutes', { ownTravelMin: 0 }],
    ['neither a position nor minutes', { ownTravelMin: null }],
  ])('refuses a place with %s', async (_, fields) => {
    const app = await createTestRuntime();

    expect(() => app.placeController.savePlace(null, { ...OFFICE, ...fields })).toThrow();
    expect(app.store.getState().savedPlaces).toEqual([]);
  });
});

describe('place search', () => {
  it('returns the candidates of an ambiguous name', async () => {
    const app = await createSignedInRuntime();
    app.backend.places = { places: [FAKE_STATION, YOKOHAMA], isConfident: false };

    const places = await app.placeController.searchPlaces('駅', HOME);

    expect(places.map(({ name }) => name)).toEqual(['渋谷駅', '横浜駅']);
  });

  it('sends only the coordinate to find nearby stations', async () => {
    const app = await createSignedInRuntime();

    await app.placeController.listNearbyStations(HOME);

    expect(listRequestInputs(app, 'GET /stations')).toEqual([{ lat: 35.7031, lon: 139.5798 }]);
  });
});

describe('locateDevice', () => {
  it('returns the position once the user grants the permission', async () => {
    const app = await createTestRuntime({ isFreshInstall: true });

    expect(await app.placeController.locateDevice()).toMatchObject({
      lat: 35.7075,
      lon: 139.5775,
      precision: 'position',
    });
  });

  it('returns null when the user refuses the permission', async () => {
    const app = await createTestRuntime({ isFreshInstall: true });
    app.permissions.promptAnswer = 'blocked';

    expect(await app.placeController.locateDevice()).toBeNull();
  });

  it('rejects when the device finds no position', async () => {
    const app = await createTestRuntime();
    app.geolocation.position = null;

    await expect(app.placeController.locateDevice()).rejects.toThrow('timed out');
  });
});
