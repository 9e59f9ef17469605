import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '~/components/Card';
import { Button } from '~/components/controls/Button';
import { IconLabel } from '~/components/IconLabel';
import { Row } from '~/components/layout/Row';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { describeWakeWindow } from '~/features/alarm/alarmViewModel';
import { OccurrenceSummary } from '~/features/alarm/OccurrenceSummary';
import { useStopPreviewOnBlur } from '~/features/sounds/usePreview';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { SLEEP_CHECK_TEXT } from '~/locale/session';

export function TestRingCard({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const navigation = useNavigation();
  const { playTestRing, stopPreview } = useRuntime().previewController;
  const alarm = useAppState(({ alarms }) => alarms.find(({ id }) => id === occurrence.alarmId));
  const isRinging = useAppState((state) => state.isTestRinging);
  const wakeWindow = useAppState(({ permissions, timeZone }) =>
    describeWakeWindow(occurrence, permissions.microphone === 'granted', timeZone),
  );
  useStopPreviewOnBlur();
  if (!alarm) return null;

  return (
    <Card isLead>
      <IconLabel icon="alarm" label={wakeWindow} variant="label" color="accent" />
      <OccurrenceSummary occurrence={occurrence} />
      <Row wraps>
        {isRinging ? (
          <Button
            variant="tinted"
            icon="stop"
            label={SLEEP_CHECK_TEXT.stopTestRing}
            onPress={stopPreview}
          />
        ) : (
          <Button
            variant="tinted"
            icon="volume"
            label={SLEEP_CHECK_TEXT.testRing}
            onPress={() => playTestRing(alarm)}
          />
        )}
        <Button
          variant="text"
          label={ALARM_TEXT.edit}
          onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
        />
      </Row>
    </Card>
  );
}
