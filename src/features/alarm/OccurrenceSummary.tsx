import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Row } from '~/components/layout/Row';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { getWallTime } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import { formatRelativeDay, joinDetails } from '~/locale/format';
import { selectDisplayTime } from '~/state/selectors';
import { FLEX } from '~/theme/flexStyles';
import { describeMove, describeTimeUntilRing } from './alarmViewModel';

export function OccurrenceSummary({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const time = useAppState(selectDisplayTime);
  const label = useAppState(
    ({ alarms }) => alarms.find(({ id }) => id === occurrence.alarmId)?.label,
  );
  const move = describeMove(occurrence);
  return (
    <View accessible>
      <Row wraps align="baseline" gap="sm">
        <AppText variant="display">{getWallTime(occurrence.targetAt, time.timeZone)}</AppText>
        <AppText variant="detail" color="secondaryText" style={FLEX.shrink}>
          {joinDetails(
            formatRelativeDay(occurrence.targetAt, time),
            describeTimeUntilRing(occurrence, time.now),
            label,
          )}
        </AppText>
      </Row>
      {move !== null && <Badge tone="info" icon="clock" label={move} />}
    </View>
  );
}
