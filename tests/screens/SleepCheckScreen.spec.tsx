import { screen } from '@testing-library/react-native';
import { renderApp, tapControl } from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

async function openCheck(prepareApp) {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  await app.addAlarm({ followsSchedule: true });
  await prepareApp?.(app);
  await renderApp(app);
  await tapControl('おやすみ');
  return app;
}

it('says that everything is ready when nothing needs attention', async () => {
  await openCheck();

  expect(await screen.findByText('準備ができました')).toBeOnTheScreen();
});

it('warns of an unplugged battery below 20%', async () => {
  await openCheck(({ battery }) => (battery.status = { level: 0.19, isUnplugged: true }));

  expect(await screen.findByText('電池の残りが19%です')).toBeOnTheScreen();
});

it('accepts a low battery that is charging', async () => {
  await openCheck(({ battery }) => (battery.status = { level: 0.05, isUnplugged: false }));

  expect(await screen.findByText('準備ができました')).toBeOnTheScreen();
});

it('warns of a low system volume', async () => {
  await openCheck(({ systemVolume }) => (systemVolume.volume = 0.1));

  expect(await screen.findByText('端末の音量が小さくなっています')).toBeOnTheScreen();
});

it('plays a test ring at the volume of the alarm', async () => {
  const { alarmPlayer, systemVolume } = await openCheck();

  await tapControl('試しに鳴らす');

  expect([alarmPlayer.playback.volume, systemVolume.volume]).toEqual([1, 0.8]);
});

it('says that the alarm will not move when the monitoring quota is used up', async () => {
  await openCheck(async (app) => {
    await app.signInWithHome();
    await app.addEvent('会議', '2027-01-13T09:00');
    app.store.updateState({ monitorQuota: { weekStart: '2027-01-11', planIds: ['a', 'b', 'c'] } });
  });

  expect(screen.getByText('今夜はアラームを自動で早められません')).toBeOnTheScreen();
});
