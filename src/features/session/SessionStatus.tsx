import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CurrentTimeText } from '~/components/CurrentTimeText';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { Notice } from '~/components/Notice';
import type { Occurrence } from '~/domain/alarm/occurrence';
import type { SleepSession } from '~/domain/session/sleepSession';
import { getWallTime } from '~/domain/time/zonedTime';
import { describeWakeWindow } from '~/features/alarm/alarmViewModel';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { SESSION_TEXT } from '~/locale/session';
import { SOUND_NAMES } from '~/locale/sounds';

interface SessionStatusProps {
  session: SleepSession;
  occurrence: Occurrence | null;
}

function describeNextRing({ session, occurrence }: SessionStatusProps, timeZone: string): string {
  if (session.snoozeEndAt !== null)
    return SESSION_TEXT.snoozedUntil(getWallTime(session.snoozeEndAt, timeZone));
  return occurrence
    ? describeWakeWindow(occurrence, session.usesMicrophone, timeZone)
    : ALARM_TEXT.none;
}

export function SessionStatus(props: SessionStatusProps): ReactNode {
  const nextRing = useAppState(({ timeZone }) => describeNextRing(props, timeZone));
  const ambientId = useAppState((state) => state.playingAmbientId);
  const isMicrophoneStalled = useAppState((state) => state.isMicrophoneStalled);
  const { state, usesMicrophone } = props.session;

  return (
    <ScrollContent isNarrow>
      <Column gap="xs" style={styles.status}>
        <CurrentTimeText />
        <IconLabel icon="alarm" label={nextRing} />
        {state === 'recording' && usesMicrophone && !isMicrophoneStalled && (
          <IconLabel icon="waveform" label={SESSION_TEXT.recording} />
        )}
        {ambientId !== null && <IconLabel icon="sound" label={SOUND_NAMES[ambientId]} />}
      </Column>
      {state === 'recording' && !usesMicrophone && (
        <Notice
          tone="neutral"
          icon="microphone"
          title={props.occurrence ? SESSION_TEXT.alarmOnly : SESSION_TEXT.notRecording}
          message={SESSION_TEXT.noMicrophone}
        />
      )}
      {isMicrophoneStalled && <Notice tone="warning" {...SESSION_TEXT.microphoneStalled} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
