import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { IconLabel } from '~/components/IconLabel';
import { Row } from '~/components/layout/Row';
import { type EventPlan, hasDeparture, isUpcomingTrip } from '~/domain/departure/eventPlan';
import { getUnresolvedReason } from '~/domain/departure/planState';
import { useAppState } from '~/hooks/useRuntime';
import { joinDetails } from '~/locale/format';
import { UNRESOLVED_TEXT } from '~/locale/schedule';
import { selectServerAccess } from '~/state/selectors';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { DepartureSummary } from './DepartureSummary';
import {
  describeEventProgress,
  describeLocation,
  formatEventTimes,
  getEventTitle,
  UNRESOLVED_APPEARANCE,
} from './planViewModel';

interface PlanCardProps {
  plan: EventPlan;
  onOpen: (planId: string) => void;
}

export const PlanCard = memo(function PlanCard({ plan, onOpen }: PlanCardProps): ReactNode {
  const { event } = plan;
  const times = useAppState(({ timeZone }) => formatEventTimes(event, timeZone));
  const progress = useAppState(({ displayedAt }) => describeEventProgress(event, displayedAt));
  const canOpenPlan = useAppState(({ displayedAt }) => isUpcomingTrip(event, displayedAt));
  const reason = getUnresolvedReason(plan, useAppState(selectServerAccess));
  const location = describeLocation(plan);

  return (
    <Card onPress={canOpenPlan ? () => onOpen(plan.id) : undefined} style={styles.card}>
      <Row>
        <View style={FLEX.fill}>
          <AppText variant="note" color="secondaryText">
            {joinDetails(times, progress)}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {getEventTitle(event)}
          </AppText>
          {location !== '' && (
            <IconLabel
              icon={event.kind === 'online' ? 'online' : 'place'}
              label={location}
              variant="note"
              numberOfLines={2}
            />
          )}
        </View>
        {canOpenPlan && <Icon name="forward" size="small" />}
      </Row>
      {canOpenPlan &&
        (hasDeparture(plan) ? (
          <DepartureSummary plan={plan} />
        ) : (
          <Badge
            variant="label"
            {...UNRESOLVED_APPEARANCE[reason]}
            label={UNRESOLVED_TEXT[reason].title}
          />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginTop: SPACE.xs } });
