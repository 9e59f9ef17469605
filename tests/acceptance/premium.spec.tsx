import { screen } from '@testing-library/react-native';
import { BUTLER_PLAN } from '@tests/support/butlerPlan';
import { renderApp, tapControl } from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

describe('check 10: after a trial purchase', () => {
  beforeEach(async () => {
    const app = await createTestRuntime();
    app.backend.handlers['POST /butler/generate'] = () => ({ status: 200, data: BUTLER_PLAN });
    await app.signInWithHome();
    await renderApp(app);
    await tapControl('サウンド', 'tab');
    await tapControl('鈴虫、プレミアム');
    await screen.findByText('7日間 無料で試す');
    await tapControl('7日間 無料で試す');
    await screen.findByLabelText('鈴虫を試聴');
  });

  it('unlocks all twelve sounds', () => {
    expect(screen.getAllByLabelText(/を試聴$/)).toHaveLength(12);
  });

  it('generates a task list in the butler', async () => {
    await tapControl('バトラー', 'tab');

    expect(await screen.findByText('傘を持つ')).toBeOnTheScreen();
  });
});
