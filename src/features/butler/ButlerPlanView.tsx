import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButlerPeriod, ButlerPlan } from '@contracts/butler';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Row } from '~/components/layout/Row';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { GroupedList } from '~/components/list/GroupedList';
import { MarkdownText } from '~/components/MarkdownText';
import { Notice } from '~/components/Notice';
import { ProgressBar } from '~/components/ProgressBar';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { BUTLER_TEXT } from '~/locale/butler';
import { formatDuration } from '~/locale/format';
import { ButlerTaskRow } from './ButlerTaskRow';
import { listMilestones } from './butlerViewModel';

export function ButlerPlanView({ plan }: { plan: ButlerPlan }): ReactNode {
  const navigation = useNavigation();
  const timeZone = useAppState((state) => state.timeZone);
  const doneCount = plan.tasks.filter((task) => task.done).length;

  function renderPeriod(period: ButlerPeriod): ReactNode {
    const tasks = plan.tasks.filter((task) => task.period === period);
    if (tasks.length === 0) return null;
    return (
      <GroupedList title={BUTLER_TEXT.periods[period]}>
        {tasks.map((task) => (
          <ButlerTaskRow key={task.id} task={task} />
        ))}
      </GroupedList>
    );
  }

  return (
    <>
      <Card isLead>
        <Row wraps style={styles.milestones}>
          {listMilestones(plan, timeZone).map(({ label, time }) => (
            <View key={label} accessible>
              <AppText variant="note" color="secondaryText" isCentered>
                {label}
              </AppText>
              <AppText variant="value">{time}</AppText>
            </View>
          ))}
        </Row>
        <MarkdownText markdown={plan.summary} />
        <ProgressBar fraction={doneCount / Math.max(1, plan.tasks.length)} />
        <AppText variant="note" color="secondaryText">
          {BUTLER_TEXT.progress(doneCount, plan.tasks.length)}
        </AppText>
      </Card>
      {plan.shortfallMin > 0 && (
        <Notice
          tone="warning"
          title={BUTLER_TEXT.shortfallTitle(formatDuration(plan.shortfallMin))}
          message={BUTLER_TEXT.shortfallMessage}
          action={{ label: ALARM_TEXT.showAll, onPress: () => navigation.navigate('Alarms') }}
        />
      )}
      <TwoColumns>
        {renderPeriod('tonight')}
        {renderPeriod('morning')}
      </TwoColumns>
    </>
  );
}

const styles = StyleSheet.create({ milestones: { justifyContent: 'space-around' } });
