import { screen } from '@testing-library/react-native';
import { FAKE_STATION } from '@dev/backend.fake';
import {
  fillField,
  getControl,
  renderApp,
  runAndSettle,
  setSwitch,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime, parseTime } from '@tests/support/testRuntime';

async function openSchedule(eventFields, prepareApp) {
  const app = await createTestRuntime();
  await app.signInWithHome();
  await prepareApp?.(app);
  await app.addEvent('商談', '2027-01-13T09:00', eventFields);
  await renderApp(app);
  await tapControl('予定', 'tab');
  return app;
}

it('plans an event without a location once a station is chosen', async () => {
  await openSchedule({ locationText: '' });
  await tapControl(/場所を追加/);

  await tapControl('行き先を探す');
  await fillField('駅名・住所・施設名', '渋谷');
  await screen.findByText('候補');
  await tapControl(/渋谷駅/);
  await tapControl('この場所にする');

  expect(screen.getByText('08:05 までに出発')).toBeOnTheScreen();
});

it('leaves earlier with a larger buffer', async () => {
  await openSchedule();
  await tapControl(/商談/);

  await tapControl('余裕時間を増やす');

  expect(screen.getByText('08:05 までに出発')).toBeOnTheScreen();
});

it('estimates the trip again for another mode', async () => {
  const { backend } = await openSchedule();
  await tapControl(/商談/);
  backend.travelMin = 25;

  await tapControl('車', 'radio');

  expect(screen.getByText('車 25分（目安）')).toBeOnTheScreen();
});

it('asks for the nearest station of a place that is only a municipality', async () => {
  await openSchedule({ locationText: '渋谷区' }, ({ backend }) => {
    backend.places = {
      places: [{ ...FAKE_STATION, name: '渋谷区', precision: 'municipality' }],
      isConfident: true,
    };
  });

  await tapControl(/おおよそ/);

  expect(getControl('最寄り駅を選ぶ')).toBeOnTheScreen();
});

it('warns when the previous event ends after the departure', async () => {
  await openSchedule({}, ({ addEvent }) =>
    addEvent('朝会', '2027-01-13T07:30', { locationText: 'オンライン' }),
  );

  await tapControl(/商談/);

  expect(screen.getByText(/「朝会」は 08:30 までです/)).toBeOnTheScreen();
});

it('shows neither a departure nor a prompt for an online event', async () => {
  await openSchedule({ locationText: 'https://zoom.us/j/1' });

  expect(screen.getByText('オンライン')).toBeOnTheScreen();
  expect(screen.queryByText(/までに出発|場所を追加/)).toBeNull();
});

it('marks a cached plan stale while offline', async () => {
  const { network } = await openSchedule();

  await runAndSettle(() => network.setOnline(false));

  expect(screen.getByText('未更新')).toBeOnTheScreen();
});

it("plans a commute with the user's own minutes while signed out", async () => {
  await renderApp(await createTestRuntime());
  await tapControl('予定', 'tab');

  await tapControl('いつもの通勤・通学を登録');
  await tapControl('場所を追加');
  await fillField('名前', '会社');
  await fillField('自宅からの所要時間（分）', '４５');
  await tapControl('保存');
  await tapControl('保存');

  expect(screen.getByText('08:05 までに出発')).toBeOnTheScreen();
});

it('names both dates of an event that lasts several days', async () => {
  await openSchedule({ endAt: parseTime('2027-01-15T17:00') });

  expect(screen.getByText('1月13日 09:00〜1月15日 17:00')).toBeOnTheScreen();
});

it.each([
  ['09:00', '09:00〜10:00・開始済み'],
  ['10:00', '09:00〜10:00・終了'],
])('at %s describes the event as %s', async (wallTime, expectedText) => {
  const { clock } = await openSchedule();

  await runAndSettle(() => clock.setNow(parseTime(`2027-01-13T${wallTime}`)));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('warns that monitoring cannot alert while notifications are blocked', async () => {
  await openSchedule({}, ({ permissions, lifecycle }) => {
    permissions.statuses.notifications = 'blocked';
    lifecycle.setState('active');
  });
  await tapControl(/商談/);

  await setSwitch('自動チェック', true);

  expect(screen.getByText('出発が早まっても、お知らせできません。')).toBeOnTheScreen();
});
