import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { ACCOUNT_TEXT } from '~/locale/account';

export function SignInNotice({ message }: { message: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice
      tone="info"
      title={ACCOUNT_TEXT.signInRequired}
      message={message}
      action={{ label: ACCOUNT_TEXT.signIn, onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
