import deviceStore from '@tests/fixtures/deviceStore.v1.json';
import { createTestRuntime } from '@tests/support/testRuntime';
import { addLocalDays } from '~/domain/time/localDate';
import { DAY_MS } from '~/domain/time/units';

const [, NIGHT] = Object.entries(deviceStore).find(([key]) => key.startsWith('night/'));

/** Stores one night for each of `nightCount` dates up to 2027-01-12. */
async function launchWithNights(nightCount) {
  const app = await createTestRuntime();
  for (let index = 0; index < nightCount; index++) {
    const date = addLocalDays('2027-01-12', -index);
    app.nightRepository.saveNight({
      ...NIGHT,
      id: `night-${index}`,
      date,
      endedAt: NIGHT.endedAt - index * DAY_MS,
    });
  }
  return app.relaunchApp();
}

function summarizeLoadedNights({ store }) {
  const { nights, hasOlderNights } = store.getState();
  return { count: nights.length, firstDate: nights[0].date, hasOlderNights };
}

it('loads only the newest 120 nights at launch', async () => {
  const app = await launchWithNights(130);

  expect(summarizeLoadedNights(app)).toEqual({
    count: 120,
    firstDate: '2027-01-12',
    hasOlderNights: true,
  });
});

it('loads the remaining nights with the next page', async () => {
  const app = await launchWithNights(130);

  app.nightRepository.loadNextPage();

  expect(summarizeLoadedNights(app)).toEqual({
    count: 130,
    firstDate: '2027-01-12',
    hasOlderNights: false,
  });
});

it('loads the nights since a date, that date included', async () => {
  const app = await launchWithNights(130);

  app.nightRepository.loadNightsSince('2026-09-10');

  expect(app.store.getState().nights.at(-1).date).toBe('2026-09-10');
});
