import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButlerTask } from '@contracts/butler';
import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/controls/Touchable';
import { Row } from '~/components/layout/Row';
import { useRowStyles } from '~/components/list/useRowStyles';
import { MarkdownText } from '~/components/MarkdownText';
import { SelectionIcon } from '~/components/SelectionIcon';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { FLEX } from '~/theme/flexStyles';
import { describeTaskTime } from './butlerViewModel';

export function ButlerTaskRow({ task }: { task: ButlerTask }): ReactNode {
  const rowStyles = useRowStyles();
  const { butlerController, services } = useRuntime();
  const runAction = useActionRunner();
  const time = useAppState(({ timeZone }) => describeTaskTime(task, timeZone));

  function toggleDone(): void {
    services.haptics.playSelection();
    void runAction(() => butlerController.setTaskDone(task.id, !task.done));
  }

  return (
    <Touchable role="checkbox" aria-checked={task.done} onPress={toggleDone} style={rowStyles.row}>
      <Row gap="sm">
        <SelectionIcon isSelected={task.done} />
        <View style={FLEX.fill}>
          <AppText variant="note" color={task.dueAt ? 'accent' : 'warning'}>
            {time}
          </AppText>
          <AppText color={task.done ? 'secondaryText' : 'text'} style={task.done && styles.done}>
            {task.text}
          </AppText>
          <MarkdownText markdown={task.note} variant="note" color="secondaryText" />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
