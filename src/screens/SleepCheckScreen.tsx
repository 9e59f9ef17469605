import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { GroupedList } from '~/components/list/GroupedList';
import { KeepClipsRow } from '~/features/settings/KeepClipsRow';
import { SleepCheckResults } from '~/features/sleepCheck/SleepCheckResults';
import { AmbientPicker } from '~/features/sounds/AmbientPicker';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { SLEEP_CHECK_TEXT } from '~/locale/session';

export function SleepCheckScreen(): ReactNode {
  const navigation = useNavigation();
  const { sessionController, services } = useRuntime();
  const isFirstSleep = useAppState((state) => state.nights.length === 0);

  function startSleep(): void {
    services.haptics.playConfirmation();
    sessionController.startSession();
    navigation.goBack();
  }

  return (
    <DetailScreen
      title={SLEEP_CHECK_TEXT.title}
      footer={<Button icon="bedtime" label={SLEEP_CHECK_TEXT.start} onPress={startSleep} />}
    >
      <TwoColumns>
        <SleepCheckResults />
        <>
          <AmbientPicker />
          {isFirstSleep && (
            <GroupedList>
              <KeepClipsRow />
            </GroupedList>
          )}
        </>
      </TwoColumns>
    </DetailScreen>
  );
}
