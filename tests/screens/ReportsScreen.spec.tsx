import { fireEvent, screen } from '@testing-library/react-native';
import { saveNoisyNight, saveSampleNights } from '@dev/samples/sampleNights';
import { recordNight } from '@tests/support/recordedNight';
import { getControl, renderApp, tapControl } from '@tests/support/renderApp';
import { createTestRuntime, parseTime } from '@tests/support/testRuntime';

async function openReports(app) {
  await renderApp(app);
  await tapControl('レポート', 'tab');
}

function stepChart(label) {
  return fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

async function recordTwoNights() {
  const app = await createTestRuntime({ now: '2027-01-11T23:30' });
  await recordNight(app, '2027-01-12T01:30');
  app.clock.setNow(parseTime('2027-01-14T00:30'));
  await recordNight(app, '2027-01-14T03:30');
  return app;
}

it('lists a night with its date, score and duration', async () => {
  await openReports(await recordTwoNights());

  expect(getControl('1月14日(木)、69点、3時間、00:30〜03:30')).toBeOnTheScreen();
});

it('leaves untracked nights out of the average of a week', async () => {
  await openReports(await recordTwoNights());

  await tapControl('週', 'radio');

  expect(screen.getByLabelText('睡眠時間のグラフ。2晩の平均、2時間30分')).toBeOnTheScreen();
});

it('averages bedtimes of 23:30 and 00:30 to 00:00', async () => {
  await openReports(await recordTwoNights());

  await tapControl('月', 'radio');

  expect(screen.getByText('00:00')).toBeOnTheScreen();
});

it('reads out an untracked date as no record', async () => {
  await openReports(await recordTwoNights());
  await tapControl('週', 'radio');

  await stepChart(/^睡眠時間のグラフ/);

  expect(screen.getByText('1月11日(月) 記録なし')).toBeOnTheScreen();
});

it('renders only the first rows of a long history', async () => {
  const app = await createTestRuntime();
  saveSampleNights(app.runtime, 60);

  await openReports(app);

  expect(screen.getAllByLabelText(/^\d+月\d+日.*点/).length).toBeLessThanOrEqual(10);
});

it('plays a kept clip from the report', async () => {
  const app = await createTestRuntime({ now: '2027-01-13T01:00' });
  app.settingsController.updateSettings({ keepClips: true });
  await recordNight(app, '2027-01-13T01:10', { '2027-01-13T01:05': 'talking' });
  await openReports(app);
  await tapControl(/^1月13日/);

  await tapControl('01:05 寝言の録音を再生');

  expect(app.previewPlayer.playback.source.uri).toMatch(/_talk\.wav$/);
});

describe('for a night with 500 events and a gap from 02:05', () => {
  beforeEach(async () => {
    const app = await createTestRuntime();
    saveNoisyNight(app.runtime);
    await openReports(app);
    await tapControl(/^1月12日/);
  });

  it('shows no latency, because the night never became quiet', () => {
    expect(screen.getByText('判定できません')).toBeOnTheScreen();
  });

  it('reads out a minute of the gap without the sounds beside it', async () => {
    for (let step = 0; step < 18; step++) await stepChart(/^一晩のグラフ/);

    expect(screen.getByText('03:00・記録なし')).toBeOnTheScreen();
  });
});
