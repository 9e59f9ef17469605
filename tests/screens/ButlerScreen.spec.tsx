import { screen } from '@testing-library/react-native';
import { BUTLER_PLAN } from '@tests/support/butlerPlan';
import { getControl, renderApp, runAndSettle, tapControl } from '@tests/support/renderApp';
import { createTestRuntime, parseTime } from '@tests/support/testRuntime';

async function openButler({ isPremium }) {
  const app = await createTestRuntime();
  app.backend.handlers['POST /butler/generate'] = () => ({ status: 200, data: BUTLER_PLAN });
  await app.signInWithHome();
  if (isPremium) await app.entitlementController.purchaseProduct('trial');
  await renderApp(app);
  await tapControl('バトラー', 'tab');
  await screen.findByText(isPremium ? '傘を持つ' : '購入を復元');
  return app;
}

describe('for a free user', () => {
  it('shows the prices of the product list', async () => {
    await openButler({ isPremium: false });

    expect(screen.getByText('480円 / 月')).toBeOnTheScreen();
    expect(screen.getByText('3,800円 / 年・1か月あたり約317円')).toBeOnTheScreen();
  });

  it.each([
    ['pending', '購入の承認を待っています'],
    ['refused', '購入は完了しませんでした'],
    ['storeUnavailable', 'ストアを利用できません'],
  ])('explains a purchase that ends as %s', async (status, expectedTitle) => {
    const { billing } = await openButler({ isPremium: false });
    billing.purchaseStatus = status;

    await tapControl('月額プランに申し込む');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openButler({ isPremium: false });

    await tapControl('購入を復元');

    expect(await screen.findByText('復元できる購入はありません')).toBeOnTheScreen();
  });

  it('disables purchases offline', async () => {
    const { network } = await openButler({ isPremium: false });

    await runAndSettle(() => network.setOnline(false));

    expect(getControl('7日間 無料で試す')).toBeDisabled();
  });
});

describe('for a subscriber', () => {
  it('ticks a task', async () => {
    await openButler({ isPremium: true });

    await tapControl(/傘を持つ/, 'checkbox');

    expect(screen.getByText('1件中1件 完了')).toBeOnTheScreen();
  });

  it('needs a connection offline', async () => {
    const { network } = await openButler({ isPremium: true });

    await runAndSettle(() => network.setOnline(false));

    expect(screen.getByText('接続が必要です')).toBeOnTheScreen();
  });

  it("keeps last night's plan during the morning that it covers", async () => {
    const { clock, backend } = await openButler({ isPremium: true });

    await runAndSettle(() => clock.setNow(parseTime('2027-01-13T07:30')));

    expect(backend.requests.filter(({ route }) => route === 'POST /butler/generate')).toHaveLength(
      1,
    );
    expect(screen.getByText('傘を持つ')).toBeOnTheScreen();
  });

  it('returns to the paywall, without a second trial, when the trial ends', async () => {
    const { clock } = await openButler({ isPremium: true });

    await runAndSettle(() => clock.setNow(parseTime('2027-01-19T20:01')));

    expect(await screen.findByText(/無料体験は利用済みです/)).toBeOnTheScreen();
  });
});
