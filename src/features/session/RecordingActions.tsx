import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { HoldButton } from '~/components/controls/HoldButton';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { SESSION_TEXT } from '~/locale/session';
import { useSessionEnd } from './useSessionEnd';

interface RecordingActionsProps {
  occurrence: Occurrence | null;
  onOpenControls: () => void;
}

export function RecordingActions({ occurrence, onOpenControls }: RecordingActionsProps): ReactNode {
  const endSession = useSessionEnd(occurrence);

  return (
    <>
      <AppText variant="note" color="secondaryText" isCentered>
        {SESSION_TEXT.holdHint}
      </AppText>
      <HoldButton icon="sound" label={SESSION_TEXT.openControls} onHold={onOpenControls} />
      <HoldButton icon="close" label={SESSION_TEXT.end} onHold={endSession} />
    </>
  );
}
