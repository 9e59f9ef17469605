import type { ReactNode } from 'react';
import { HoldButton } from '~/components/controls/HoldButton';
import { useRuntime } from '~/hooks/useRuntime';
import { SESSION_TEXT } from '~/locale/session';

export function StopButton(): ReactNode {
  const { sessionController } = useRuntime();
  return (
    <HoldButton
      isLarge
      icon="stop"
      label={SESSION_TEXT.stop}
      onHold={sessionController.finishSession}
    />
  );
}
