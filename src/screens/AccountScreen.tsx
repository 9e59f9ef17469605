import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { Button } from '~/components/controls/Button';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { accountController } = useRuntime();
  const runAction = useActionRunner();
  const account = useAppState((state) => state.account);
  const deletion = useMutation({ mutationFn: accountController.deleteAccount });

  useEffect(() => {
    if (!account) navigation.goBack();
  }, [account, navigation]);

  return (
    <DetailScreen isNarrow title={ACCOUNT_TEXT.title}>
      <GroupedList title={ACCOUNT_TEXT.email}>
        <ListRow title={account?.email ?? ''} />
      </GroupedList>
      <Button
        variant="tinted"
        label={ACCOUNT_TEXT.signOut}
        onPress={() => runAction(accountController.signOut, ACCOUNT_TEXT.signOutConfirmation)}
      />
      <Button
        variant="destructive"
        label={ACCOUNT_TEXT.deleteAccount}
        isBusy={deletion.isPending}
        onPress={() => runAction(deletion.mutateAsync, ACCOUNT_TEXT.deleteAccountConfirmation)}
      />
    </DetailScreen>
  );
}
