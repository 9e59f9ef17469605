import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Button } from '~/components/controls/Button';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { Notice } from '~/components/Notice';
import type { Night } from '~/domain/sleep/night';
import type { Recording } from '~/domain/sleep/recording';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useRuntime } from '~/hooks/useRuntime';
import { REPORT_TEXT } from '~/locale/report';
import { NightChartCard } from './chart/NightChartCard';
import { ClipList } from './ClipList';
import { ScoreCard } from './ScoreCard';
import { SuggestionList } from './SuggestionList';

export function ReportContent({ night }: { night: Night }): ReactNode {
  const navigation = useNavigation();
  const { reportController } = useRuntime();
  const runAction = useActionRunner();
  const [recording, setRecording] = useState<Recording | null>();

  // Opening a report can update the store, which must not happen during a render.
  useLayoutEffect(
    () => setRecording(reportController.openReport(night)),
    [night, reportController],
  );

  function deleteReport(): void {
    reportController.deleteReport(night);
    navigation.goBack();
  }

  return (
    <>
      {night.state === 'aborted' && <Notice tone="warning" {...REPORT_TEXT.interruption} />}
      <TwoColumns>
        <ScoreCard night={night} />
        <>
          {recording && <NightChartCard night={night} recording={recording} />}
          {recording === null && <Notice tone="warning" {...REPORT_TEXT.missingRecording} />}
        </>
      </TwoColumns>
      <TwoColumns>
        <SuggestionList night={night} />
        <>
          {recording && <ClipList events={recording.events} timeZone={night.timeZone} />}
          <Button
            variant="destructive"
            label={REPORT_TEXT.delete}
            onPress={() => runAction(deleteReport, REPORT_TEXT.deleteConfirmation)}
          />
        </>
      </TwoColumns>
    </>
  );
}
