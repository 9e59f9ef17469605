import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { IconLabel } from '~/components/IconLabel';
import { getLocalDate, getToday } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import { formatTimeUntil } from '~/locale/format';
import { SCHEDULE_TEXT } from '~/locale/schedule';
import { selectDisplayTime, selectFirstDeparture } from '~/state/selectors';
import { DepartureSummary } from './DepartureSummary';
import { getEventTitle } from './planViewModel';

/** The time left until today's first departure. */
export function DepartureCountdown(): ReactNode {
  const time = useAppState(selectDisplayTime);
  const plan = useAppState(selectFirstDeparture);
  if (!plan || getLocalDate(plan.departure.leaveBy, time.timeZone) > getToday(time)) return null;

  const { leaveBy } = plan.departure;
  const countdown =
    leaveBy > time.now
      ? SCHEDULE_TEXT.timeUntilDeparture(formatTimeUntil(leaveBy, time.now))
      : SCHEDULE_TEXT.departureOverdue;
  return (
    <Card isLead>
      <IconLabel icon="departure" label={countdown} variant="title" color="text" />
      <View>
        <AppText variant="detail" numberOfLines={2}>
          {getEventTitle(plan.event)}
        </AppText>
        <DepartureSummary plan={plan} />
      </View>
    </Card>
  );
}
