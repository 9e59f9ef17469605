import { screen } from '@testing-library/react-native';
import { getControl, renderApp, setSwitch, tapControl } from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

describe('check 1: after onboarding with every permission skipped', () => {
  beforeEach(async () => {
    await renderApp(await createTestRuntime({ isFreshInstall: true }));
    for (const label of ['次へ', '次へ', '次へ']) await tapControl(label);
    await setSwitch('内容を確認しました', true);
    for (const label of ['同意して続ける', 'あとで', 'あとで', 'あとで', 'あとで'])
      await tapControl(label);
  });

  it('shows no alarm on Home', () => {
    expect(screen.getByText('アラームなし')).toBeOnTheScreen();
  });

  it('shows an empty report list', async () => {
    await tapControl('レポート', 'tab');

    expect(screen.getByText('まだレポートがありません')).toBeOnTheScreen();
  });

  it('shows the grant button on Schedule', async () => {
    await tapControl('予定', 'tab');

    expect(getControl('カレンダーを許可')).toBeOnTheScreen();
  });
});
