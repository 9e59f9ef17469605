import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import { ProgressBar } from '~/components/ProgressBar';
import { TitledText } from '~/components/TitledText';
import type { Night } from '~/domain/sleep/night';
import { findUnscoredReason } from '~/domain/sleep/score';
import { formatDuration, joinDetails } from '~/locale/format';
import { REPORT_TEXT, UNSCORED_TEXT } from '~/locale/report';
import { SPACE } from '~/theme/tokens';
import { formatNightTimes, listScoreParts } from './reportViewModel';

export function ScoreCard({ night }: { night: Night }): ReactNode {
  const unscoredReason = findUnscoredReason(night);
  const times = (
    <AppText variant="detail" color="secondaryText">
      {joinDetails(formatNightTimes(night), formatDuration(night.durationMin))}
    </AppText>
  );

  if (unscoredReason) {
    return (
      <Card isLead>
        {times}
        <TitledText {...UNSCORED_TEXT[unscoredReason]} />
      </Card>
    );
  }
  return (
    <Card isLead style={styles.card}>
      <View accessible>
        <IconLabel
          icon="bedtime"
          label={REPORT_TEXT.estimatedScore}
          variant="label"
          color="sleep"
        />
        <AppText variant="clock" color="sleep">
          {night.score}
          <AppText variant="title" color="secondaryText">
            {REPORT_TEXT.pointUnit}
          </AppText>
        </AppText>
        {times}
      </View>
      {listScoreParts(night).map(({ name, measurement, points, fraction }) => (
        <Column key={name} accessible gap="xxs">
          <Row wraps align="baseline">
            <AppText variant="detail">{name}</AppText>
            <AppText variant="label">{measurement}</AppText>
            <AppText variant="note" color="secondaryText" style={styles.points}>
              {points}
            </AppText>
          </Row>
          <ProgressBar fraction={fraction} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.sm, justifyContent: 'space-between', paddingBottom: SPACE.xl },
  points: { marginLeft: 'auto' },
});
