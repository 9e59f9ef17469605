import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Row } from '~/components/layout/Row';
import type { Night } from '~/domain/sleep/night';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';
import { RADIUS, SPACE } from '~/theme/tokens';
import { buildNightRowViewModel } from './reportViewModel';

const SCORE_DISC_SIZE = 52;

export const NightRow = memo(function NightRow({ night }: { night: Night }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { score, title, duration, detail, spokenLabel } = buildNightRowViewModel(night);
  return (
    <Card
      spokenLabel={spokenLabel}
      onPress={() => navigation.navigate('Report', { nightId: night.id })}
      style={styles.card}
    >
      <Row gap="sm">
        <View style={styles.scoreDisc}>
          <AppText variant="title" color="sleep" allowFontScaling={false}>
            {score}
          </AppText>
        </View>
        <View style={FLEX.fill}>
          <Row wraps align="baseline" style={styles.titleRow}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="detail">{duration}</AppText>
          </Row>
          <AppText variant="note" color="secondaryText">
            {detail}
          </AppText>
        </View>
      </Row>
    </Card>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: { padding: SPACE.sm, marginTop: SPACE.xs },
  titleRow: { justifyContent: 'space-between' },
  scoreDisc: {
    width: SCORE_DISC_SIZE,
    height: SCORE_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sleepFill,
  },
}));
