import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** A Tuesday evening. */
const START_AT = Date.parse('2027-01-12T22:50:00+09:00');
/** Covers the replay of a whole night on a slow machine. */
const ACTION_TIMEOUT_MS = 60_000;
const HOLD_DURATION_MS = 1100;
const PERMISSION_LABELS = ['マイクを許可', '通知を許可', 'カレンダーを許可', '位置情報を許可'];

/** Operates the browser preview as a user would, for the journeys, screenshots and benchmarks. */
export class PreviewPage {
  readonly page: Page;
  readonly consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && this.consoleErrors.push(message.text()),
    );
  }

  async openApp(url: string): Promise<void> {
    await this.page.goto(`${url}&now=${START_AT}`);
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tapControl(name: string | RegExp, role?: Role): Promise<void> {
    return this.getControl(name, role).click();
  }

  holdButton(name: string): Promise<void> {
    return this.getControl(name).click({ delay: HOLD_DURATION_MS });
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Opens the control panel, runs `operation` on it and closes it again. */
  async operatePanel<Result>(operation: (panel: Locator) => Promise<Result>): Promise<Result> {
    await this.tapControl('Control panel');
    const result = await operation(this.page.getByTestId('control-panel'));
    await this.tapControl('Control panel');
    return result;
  }

  /** Runs the controls in order, and returns the result of the last one. */
  runPanelControls(...labels: (string | RegExp)[]): Promise<string> {
    return this.operatePanel(async (panel) => {
      const status = panel.getByRole('status').filter({ hasText: /^Done: / });
      for (const label of labels) {
        await this.tapControl(label, 'checkbox');
        await status.waitFor();
      }
      return (await status.innerText()).replace('Done: ', '');
    });
  }

  async acceptNotice(): Promise<void> {
    await this.tapControl('内容を確認しました', 'switch');
    await this.tapControl('同意して続ける');
  }

  async completeOnboarding(): Promise<void> {
    for (const label of ['次へ', '次へ', '次へ']) await this.tapControl(label);
    await this.acceptNotice();
    for (const label of PERMISSION_LABELS) await this.tapControl(label);
  }

  async requestSignInCode(): Promise<void> {
    await this.fillField('メールアドレス', 'user@example.com');
    await this.tapControl('確認コードを送る');
    await this.getControl('確認コード', 'textbox').waitFor();
  }

  /** Enters the code that the dev server has mailed. */
  async submitSignInCode(): Promise<void> {
    await this.fillField('確認コード', await this.runPanelControls('Show sign-in code'));
    await this.tapControl('ログインする');
  }

  /** From Home: signs in, sets a home five minutes from 吉祥寺駅 and returns. */
  async signInWithHome(): Promise<void> {
    await this.tapControl('設定');
    await this.tapControl('ログイン');
    await this.requestSignInCode();
    await this.submitSignInCode();
    await this.tapControl(/^自宅/);
    await this.fillField('駅名・住所・施設名', '吉祥寺駅');
    await this.tapControl(/^吉祥寺駅/);
    await this.tapControl('この場所にする');
    await this.tapControl('戻る');
  }

  /** From Home: starts a session at 23:00. */
  async startSleep(): Promise<void> {
    await this.runPanelControls('To 23:00');
    await this.tapControl('おやすみ');
    await this.tapControl('睡眠をはじめる');
  }
}
