import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';
import { buildErrorResponse } from '@dev/backend.fake';
import {
  getControl,
  holdButton,
  renderAndSettle,
  renderApp,
  runAndSettle,
  startSleep,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';
import { RuntimeContext } from '~/hooks/useRuntime';
import { SessionOverlay } from '~/navigation/SessionOverlay';

async function startSession(prepareApp, alarmSettings) {
  const app = await createTestRuntime({ now: '2027-01-13T06:55' });
  await app.addAlarm(alarmSettings);
  await prepareApp?.(app);
  await renderApp(app);
  await startSleep();
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('ignores a short tap on End', async () => {
  const { dialog, store } = await startSession();

  await tapControl('長押しで終了');

  expect([dialog.store.getState(), store.getState().session.state]).toEqual([null, 'recording']);
});

it.each([
  ['アラームは残す', '今日'],
  ['アラームも止める', '明日'],
])('after End with "%s", the next ring is %s', async (choice, expectedDay) => {
  await startSession();

  await holdButton('長押しで終了');
  await tapControl(choice);
  await tapControl('戻る');

  expect(screen.getByText(expectedDay)).toBeOnTheScreen();
});

it('keeps ringing when the End dialog is answered after the ring has started', async () => {
  const app = await startSession();
  await holdButton('長押しで終了');
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));

  await tapControl('アラームは残す');

  expect(getControl('スヌーズ')).toBeOnTheScreen();
});

it('explains the alarm limit instead of offering a 21st alarm', async () => {
  await startSession(
    async ({ addAlarm }) => {
      for (let index = 0; index < 19; index++) await addAlarm({ enabled: false });
    },
    { enabled: false },
  );

  await holdButton('サウンドとアラーム');

  expect(screen.getByText('アラームは20件まで登録できます。')).toBeOnTheScreen();
});

describe('without the microphone', () => {
  function blockMicrophone({ permissions, lifecycle }) {
    permissions.statuses.microphone = 'blocked';
    lifecycle.setState('active');
  }

  it('says that only the alarm runs', async () => {
    await startSession(blockMicrophone);

    expect(screen.getByText('アラームだけが動いています')).toBeOnTheScreen();
  });

  it('claims no alarm when none is on', async () => {
    await startSession(blockMicrophone, { enabled: false });

    expect(screen.getByText('睡眠を記録していません')).toBeOnTheScreen();
  });
});

it("consumes Android's back button during a ring", async () => {
  const app = await createTestRuntime({ now: '2027-01-13T06:59' });
  await app.addAlarm();
  await renderApp(app);
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(app.store.getState().session.state).toBe('ringing');
});

it('shows the time left until departure after Stop', async () => {
  const app = await startSession(async ({ signInWithHome, addEvent }) => {
    await signInWithHome();
    await addEvent('会議', '2027-01-13T09:00');
  });
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));

  await holdButton('長押しでストップ');

  expect(screen.getByText('出発まであと1時間10分')).toBeOnTheScreen();
});

it('asks for sign-in after a 401 only once the session has ended', async () => {
  const app = await startSession(({ signInWithHome }) => signInWithHome());
  app.backend.handlers['GET /weather'] = () => buildErrorResponse('unauthorized');
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));
  expect(screen.queryByText('ログインの有効期限が切れました')).toBeNull();

  await holdButton('長押しでストップ');
  await tapControl('閉じる');

  expect(screen.getByText('ログインの有効期限が切れました')).toBeOnTheScreen();
});

it('does not render for microphone input within a minute', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  app.sessionController.startSession();
  const onRender = jest.fn();
  await renderAndSettle(
    <Profiler id="app" onRender={onRender}>
      <RuntimeContext value={app.runtime}>
        <SessionOverlay />
      </RuntimeContext>
    </Profiler>,
  );
  onRender.mockClear();

  await runAndSettle(() => app.playScene('restless', 59));

  expect(onRender).not.toHaveBeenCalled();
});
