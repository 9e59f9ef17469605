import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@dev/backend.fake';
import { fillField, renderApp, runAndSettle, tapControl } from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';

async function requestCode(emailText, prepareApp) {
  const app = await createTestRuntime();
  prepareApp?.(app);
  await renderApp(app);
  await tapControl('設定');
  await tapControl('ログイン');
  await fillField('メールアドレス', emailText);
  await tapControl('確認コードを送る');
  return app;
}

it('signs in with a full-width address and code', async () => {
  await requestCode(' Ｕｓｅｒ＠example.com ');

  await fillField('確認コード', '２４６ ８１０');
  await tapControl('ログインする');

  expect(screen.getByText('user@example.com')).toBeOnTheScreen();
});

it('explains a malformed address', async () => {
  await requestCode('user@example');

  expect(screen.getByText('メールアドレスの形式を確認してください。')).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  await requestCode('user@example.com');

  await fillField('確認コード', '000000');
  await tapControl('ログインする');

  expect(screen.getByText('コードが違うか、有効期限が切れています。')).toBeOnTheScreen();
});

it('explains a mail failure', async () => {
  await requestCode('user@example.com', ({ backend }) => {
    backend.handlers['POST /auth/code'] = () => buildErrorResponse('mail_unavailable');
  });

  expect(screen.getByText(/^メールを送れませんでした/)).toBeOnTheScreen();
});

it('resends the code', async () => {
  const { backend } = await requestCode('user@example.com');

  await tapControl('コードを再送する');

  expect(backend.requests.filter(({ route }) => route === 'POST /auth/code')).toHaveLength(2);
});

it('sends the single-use code once when the keyboard submits it twice', async () => {
  const { backend } = await requestCode('user@example.com');
  backend.handlers['POST /auth/verify'] = () => new Promise(() => undefined);
  await fillField('確認コード', '246810');

  await runAndSettle(() => fireEvent(screen.getByLabelText('確認コード'), 'submitEditing'));
  await runAndSettle(() => fireEvent(screen.getByLabelText('確認コード'), 'submitEditing'));

  expect(backend.requests.filter(({ route }) => route === 'POST /auth/verify')).toHaveLength(1);
});
