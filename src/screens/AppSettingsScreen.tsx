import type { ReactNode } from 'react';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { DeleteAllButton } from '~/features/account/DeleteAllButton';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { AboutList } from '~/features/settings/AboutList';
import { AccountSettings } from '~/features/settings/AccountSettings';
import { DepartureSettings } from '~/features/settings/DepartureSettings';
import { SleepSettings } from '~/features/settings/SleepSettings';
import { SETTINGS_TEXT } from '~/locale/settings';

export function AppSettingsScreen(): ReactNode {
  return (
    <DetailScreen title={SETTINGS_TEXT.title}>
      <TwoColumns>
        <>
          <PermissionNotice kind="notifications" />
          <PermissionNotice kind="microphone" />
          <SleepSettings />
          <DepartureSettings />
        </>
        <>
          <AccountSettings />
          <AboutList />
          <DeleteAllButton />
        </>
      </TwoColumns>
    </DetailScreen>
  );
}
