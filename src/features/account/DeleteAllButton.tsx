import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { ACCOUNT_TEXT } from '~/locale/account';
import { useDataDeletion } from './useDataDeletion';

export function DeleteAllButton(): ReactNode {
  const { isDeleting, deleteAllData } = useDataDeletion();

  return (
    <Button
      variant="destructive"
      label={ACCOUNT_TEXT.deleteAll}
      isBusy={isDeleting}
      onPress={deleteAllData}
    />
  );
}
