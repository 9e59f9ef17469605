import { screen } from '@testing-library/react-native';
import {
  getControl,
  renderApp,
  runAndSettle,
  setSwitch,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

it('check 8: leaves by 07:55 for 09:00 with 40 min of travel, 10 of buffer and snow', async () => {
  const app = await createTestRuntime();
  app.backend.travelMin = 40;
  app.backend.weatherCode = 'snow';
  await app.signInWithHome();
  await app.addEvent('会議', '2027-01-13T09:00');
  await renderApp(app);

  await tapControl('予定', 'tab');

  expect(screen.getByText('07:55 までに出発')).toBeOnTheScreen();
});

describe('check 9: monitoring a fourth event in a week', () => {
  beforeEach(async () => {
    const app = await createTestRuntime();
    await app.signInWithHome();
    for (const hour of [11, 13, 15]) {
      const plan = await app.addEvent(`${hour}時の会議`, `2027-01-13T${hour}:00`);
      app.monitorController.setMonitoring(plan.id, true);
    }
    await app.addEvent('朝礼', '2027-01-13T09:00');
    await renderApp(app);
    await tapControl('予定', 'tab');
    await tapControl(/朝礼/);

    await setSwitch('自動チェック', true);
  });

  it('shows the paywall', async () => {
    expect(await screen.findByText('7日間 無料で試す')).toBeOnTheScreen();
  });

  it('leaves the switch off', async () => {
    await tapControl('戻る');

    expect(getControl('自動チェック', 'switch')).not.toBeChecked();
  });
});

it('check 11: keeps the departure time, marked stale, when a recheck fails', async () => {
  const app = await createTestRuntime({ now: '2027-01-13T06:00' });
  await app.signInWithHome();
  const plan = await app.addEvent('会議', '2027-01-13T09:00');
  app.monitorController.setMonitoring(plan.id, true);
  await renderApp(app);
  await tapControl('予定', 'tab');

  app.backend.handlers['POST /travel'] = () => Promise.reject(new Error('ECONNREFUSED'));
  await runAndSettle(() => app.advanceTo('2027-01-13T06:16'));

  expect(screen.getByText('08:10 までに出発')).toBeOnTheScreen();
  expect(screen.getByText('未更新')).toBeOnTheScreen();
});
