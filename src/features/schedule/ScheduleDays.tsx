import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '~/components/controls/Button';
import { IconButton } from '~/components/controls/IconButton';
import { Column } from '~/components/layout/Column';
import { ScreenTitle } from '~/components/layout/ScreenTitle';
import { useLayout } from '~/hooks/useLayout';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { TAB_NAMES } from '~/locale/common';
import { SCHEDULE_TEXT } from '~/locale/schedule';
import { selectDisplayTime, selectEventPlans } from '~/state/selectors';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { PlanList } from './PlanList';
import { listDaySections } from './planViewModel';
import { ScheduleNotices } from './ScheduleNotices';

/** Today and tomorrow: one list on a phone, side by side on a tablet. */
export function ScheduleDays({ onOpenPlan }: { onOpenPlan: (planId: string) => void }): ReactNode {
  const navigation = useNavigation();
  const { scheduleController } = useRuntime();
  const { isTwoColumn, isShort, contentStyle } = useLayout();
  const [today, tomorrow] = listDaySections(
    useAppState(selectEventPlans),
    useAppState(selectDisplayTime),
  );
  const hasCommute = useAppState((state) => state.commute !== null);
  const refresh = useMutation({ mutationFn: scheduleController.refreshSchedule });
  const listProps = {
    isRefreshing: refresh.isPending,
    onRefresh: () => refresh.mutate(),
    onOpenPlan,
  };

  const header = (
    <Column style={styles.header}>
      <ScreenTitle
        title={TAB_NAMES.Schedule}
        trailing={
          <IconButton
            isTinted
            icon="refresh"
            label={SCHEDULE_TEXT.refresh}
            isDisabled={refresh.isPending}
            onPress={listProps.onRefresh}
          />
        }
      />
      <ScheduleNotices />
    </Column>
  );
  const footer = hasCommute ? undefined : (
    <Button
      variant="tinted"
      icon="add"
      label={SCHEDULE_TEXT.addCommute}
      onPress={() => navigation.navigate('Commute')}
    />
  );

  if (!isTwoColumn || isShort)
    return (
      <PlanList
        {...listProps}
        sections={[today, tomorrow]}
        header={header}
        footer={footer}
        contentStyle={contentStyle}
      />
    );
  return (
    <View style={[contentStyle, FLEX.fill]}>
      {header}
      <View style={styles.columns}>
        <View style={FLEX.fill}>
          <PlanList {...listProps} sections={[today]} footer={footer} />
        </View>
        <View style={FLEX.fill}>
          <PlanList {...listProps} sections={[tomorrow]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.md },
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.xl },
});
