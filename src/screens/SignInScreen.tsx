import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { Notice } from '~/components/Notice';
import { CodeForm } from '~/features/account/CodeForm';
import { EmailForm } from '~/features/account/EmailForm';
import { useAppState } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAppState((state) => state.account);
  const [emailText, setEmailText] = useState(account?.email ?? '');
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  return (
    <DetailScreen isNarrow title={ACCOUNT_TEXT.signIn}>
      {account?.isSignedIn === false && <Notice tone="warning" {...ACCOUNT_TEXT.sessionExpired} />}
      {codeRecipient === null ? (
        <EmailForm text={emailText} onChangeText={setEmailText} onCodeSent={setCodeRecipient} />
      ) : (
        <CodeForm
          email={codeRecipient}
          onChangeEmail={() => setCodeRecipient(null)}
          onSignedIn={() => navigation.goBack()}
        />
      )}
    </DetailScreen>
  );
}
