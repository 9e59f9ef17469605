import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { getWallTime } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import { formatRelativeDay } from '~/locale/format';
import { selectDisplayTime } from '~/state/selectors';
import { describeMove, describeTimeUntilRing } from './alarmViewModel';

export function OccurrenceSummary({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const time = useAppState(selectDisplayTime);
  const label = useAppState(
    ({ alarms }) => alarms.find(({ id }) => id === occurrence.alarmId)?.label,
  );
  const timeUntilRing = describeTimeUntilRing(occurrence, time.now);
  const move = describeMove(occurrence);
  return (
    <Column accessible gap="xxs">
      <Row wraps align="baseline">
        <AppText variant="display">{getWallTime(occurrence.targetAt, time.timeZone)}</AppText>
        <AppText variant="label">{formatRelativeDay(occurrence.targetAt, time)}</AppText>
        {timeUntilRing !== null && (
          <AppText variant="note" color="secondaryText">
            {timeUntilRing}
          </AppText>
        )}
      </Row>
      {label ? (
        <AppText variant="note" color="secondaryText" numberOfLines={1}>
          {label}
        </AppText>
      ) : null}
      {move !== null && <Badge tone="info" icon="clock" label={move} />}
    </Column>
  );
}
