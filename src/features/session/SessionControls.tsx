import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from '~/components/controls/IconButton';
import { HeaderBar } from '~/components/layout/HeaderBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { TwoColumns } from '~/components/layout/TwoColumns';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { AmbientPicker } from '~/features/sounds/AmbientPicker';
import { COMMON_TEXT } from '~/locale/common';
import { SESSION_TEXT } from '~/locale/session';
import { FLEX } from '~/theme/flexStyles';
import { SessionAlarmForm } from './SessionAlarmForm';

/** The controls close by themselves, so that a sleeper's stray touch cannot change the alarm. */
const IDLE_TIMEOUT_MS = 60_000;

interface SessionControlsProps {
  occurrence: Occurrence | null;
  onClose: () => void;
}

export function SessionControls({ occurrence, onClose }: SessionControlsProps): ReactNode {
  const restartIdleTimeout = useDebouncedCallback(onClose, IDLE_TIMEOUT_MS);

  useEffect(() => {
    restartIdleTimeout();
    return restartIdleTimeout.cancel;
  }, [restartIdleTimeout]);

  return (
    <View onTouchStart={() => restartIdleTimeout()} style={FLEX.fill}>
      <HeaderBar
        title={SESSION_TEXT.openControls}
        trailing={<IconButton icon="close" label={COMMON_TEXT.close} onPress={onClose} />}
      />
      <ScrollContent>
        <TwoColumns>
          <AmbientPicker />
          <SessionAlarmForm occurrence={occurrence} onSaved={onClose} />
        </TwoColumns>
      </ScrollContent>
    </View>
  );
}
