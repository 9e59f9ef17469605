import deviceStore from '@tests/fixtures/deviceStore.v1.json';
import { isAlarmPlaying } from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';
import { createAppRuntime } from '~/runtime';
import { createAppStore } from '~/state/appStore';
import { createNightRepository } from '~/state/nightRepository';
import { createRecordStore } from '~/state/recordStore';

// The fixture is the store of a phone on Wednesday at 07:01, while its alarm rings. Users have data
// in this format, so a change of format needs a migration and a second fixture, not an edit.
const FIXTURE_TIME = '2027-01-13T07:01';
const RECORD_KEYS = Object.keys(deviceStore).filter(
  (key) => !/^(schemaVersion|quarantine)/.test(key),
);

/** Returns a phone without a process. `jsonByKey` replaces records of the fixture. */
async function createPhoneWithFixture(jsonByKey = {}) {
  const phone = await createTestRuntime({ now: FIXTURE_TIME });
  phone.killApp();
  phone.storage.clearAll();
  for (const [key, value] of Object.entries(deviceStore))
    phone.storage.setString(key, jsonByKey[key] ?? JSON.stringify(value));
  return phone;
}

/** Opens the store and returns the keys of the fixture whose value the app now holds unchanged. */
function listLoadedKeys(phone, records = createRecordStore(phone)) {
  const store = createAppStore(records);
  const nightRepository = createNightRepository(records, store);
  nightRepository.loadNextPage();
  const state = store.getState();
  const itemsByPrefix = {
    alarm: state.alarms,
    plan: state.planRecords,
    savedPlace: state.savedPlaces,
    night: state.nights,
    recording: nightRepository.listRecordingIds().map(nightRepository.readRecording),
  };
  return RECORD_KEYS.filter((key) => {
    const values = itemsByPrefix[key.split('/')[0]] ?? [state[key]];
    return expect.arrayContaining([deviceStore[key]]).asymmetricMatch(values);
  });
}

it('has a fixture with every kind of record that the app reads', async () => {
  const phone = await createPhoneWithFixture();
  const records = createRecordStore(phone);
  const spies = [jest.spyOn(records, 'readRecord'), jest.spyOn(records, 'listKeys')];

  listLoadedKeys(phone, records);

  const prefixes = spies.flatMap((spy) => spy.mock.calls.map(([prefix]) => prefix));
  expect(prefixes.filter((prefix) => !RECORD_KEYS.some((key) => key.startsWith(prefix)))).toEqual(
    [],
  );
});

it('loads every record of the fixture unchanged', async () => {
  expect(listLoadedKeys(await createPhoneWithFixture())).toEqual(RECORD_KEYS);
});

it('launches on the fixture and resumes its ring without an error', async () => {
  const app = await (await createPhoneWithFixture()).relaunchApp();

  expect([isAlarmPlaying(app), app.loggedErrors]).toEqual([true, []]);
});

describe.each(RECORD_KEYS)('a corrupt record %s', (corruptKey) => {
  it('costs only itself', async () => {
    const phone = await createPhoneWithFixture({ [corruptKey]: '{"trunc' });

    expect(listLoadedKeys(phone)).toEqual(RECORD_KEYS.filter((key) => key !== corruptKey));
  });

  it('does not prevent the ring', async () => {
    const app = await (await createPhoneWithFixture({ [corruptKey]: '"invalid"' })).relaunchApp();

    expect(isAlarmPlaying(app)).toBe(true);
  });
});

it('leaves the data of a newer version untouched', async () => {
  const phone = await createPhoneWithFixture({ schemaVersion: '2', settings: '{"format":2}' });
  const expectedValues = new Map(phone.storage.valuesByKey);

  expect(createAppRuntime(phone)).toBeNull();
  expect(phone.storage.valuesByKey).toEqual(expectedValues);
});
