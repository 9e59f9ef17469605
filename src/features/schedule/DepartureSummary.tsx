import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import type { PlanWithDeparture } from '~/domain/departure/eventPlan';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT, WEATHER_NAMES } from '~/locale/common';
import { selectDisplayTime, selectEventPlans, selectServerAccess } from '~/state/selectors';
import { SPACE } from '~/theme/tokens';
import { describeTravel, formatLeaveBy, listPlanBadges } from './planViewModel';

/** The time to leave, what it rests on, and the plan's state. */
export function DepartureSummary({ plan }: { plan: PlanWithDeparture }): ReactNode {
  const leaveBy = useAppState((state) => formatLeaveBy(plan, selectDisplayTime(state)));
  const badges = listPlanBadges(
    plan,
    useAppState(selectEventPlans),
    useAppState(selectServerAccess),
  );
  const { weatherCode } = plan.departure;
  return (
    <Column gap="xxs">
      <AppText variant="value" color={plan.announcement?.alert ? 'error' : 'accent'}>
        {leaveBy}
      </AppText>
      <Row wraps gap="sm">
        <IconLabel icon={plan.mode} label={describeTravel(plan)} />
        {weatherCode ? (
          <IconLabel icon={weatherCode} label={WEATHER_NAMES[weatherCode]} />
        ) : (
          <IconLabel icon="info" label={COMMON_TEXT.noForecast} />
        )}
      </Row>
      {badges.length > 0 && (
        <Row wraps gap="xxs" style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: SPACE.xxs } });
