import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { useAppState } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { PLAN_NAMES, PREMIUM_TEXT } from '~/locale/premium';

export function AccountSettings(): ReactNode {
  const navigation = useNavigation();
  const account = useAppState((state) => state.account);
  const planName = useAppState((state) => PLAN_NAMES[state.entitlement.source]);
  return (
    <GroupedList title={ACCOUNT_TEXT.title}>
      {account?.isSignedIn ? (
        <ListRow
          title={ACCOUNT_TEXT.manage}
          subtitle={account.email}
          onPress={() => navigation.navigate('Account')}
        />
      ) : (
        <ListRow title={ACCOUNT_TEXT.signIn} onPress={() => navigation.navigate('SignIn')} />
      )}
      <ListRow
        title={PREMIUM_TEXT.title}
        value={planName}
        onPress={() => navigation.navigate('Paywall')}
      />
    </GroupedList>
  );
}
