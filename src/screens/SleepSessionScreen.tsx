import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { Footer } from '~/components/layout/Footer';
import { ScreenFrame } from '~/components/layout/ScreenFrame';
import { findFollowedOccurrence } from '~/domain/session/deadlines';
import type { SleepSession } from '~/domain/session/sleepSession';
import { RecordingActions } from '~/features/session/RecordingActions';
import { SessionControls } from '~/features/session/SessionControls';
import { SessionStatus } from '~/features/session/SessionStatus';
import { StopButton } from '~/features/session/StopButton';
import { useAppState } from '~/hooks/useRuntime';
import { BEDSIDE_COLORS } from '~/theme/colors';
import { ColorsContext } from '~/theme/useColors';

/** The nearly black screen of a session that records or is snoozed. */
export function SleepSessionScreen({ session }: { session: SleepSession }): ReactNode {
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  const alarms = useAppState((state) => state.alarms);
  const timeZone = useAppState((state) => state.timeZone);
  const occurrence = findFollowedOccurrence(alarms, session.startedAt, timeZone);

  return (
    <ColorsContext value={BEDSIDE_COLORS}>
      <StatusBar hidden style="light" />
      <ScreenFrame>
        {areControlsOpen ? (
          <SessionControls occurrence={occurrence} onClose={() => setAreControlsOpen(false)} />
        ) : (
          <>
            <SessionStatus session={session} occurrence={occurrence} />
            <Footer>
              {session.state === 'snoozed' ? (
                <StopButton />
              ) : (
                <RecordingActions
                  occurrence={occurrence}
                  onOpenControls={() => setAreControlsOpen(true)}
                />
              )}
            </Footer>
          </>
        )}
      </ScreenFrame>
    </ColorsContext>
  );
}
