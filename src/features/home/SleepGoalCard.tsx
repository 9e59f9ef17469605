import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import { Row } from '~/components/layout/Row';
import { SleepRing } from '~/components/ring/SleepRing';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { useToday } from '~/hooks/useToday';
import { HOME_TEXT } from '~/locale/home';
import { FLEX } from '~/theme/flexStyles';
import { buildSleepGoalViewModel } from './sleepGoalViewModel';

const RING_SIZE = { regular: 132, wide: 200 };

export function SleepGoalCard(): ReactNode {
  const { isTwoColumn } = useLayout();
  const today = useToday();
  const goalMin = useAppState((state) => state.settings.sleepGoalMin);
  const nights = useAppState((state) => state.nights);
  const { progress, starCount, ringLabel, value, detail } = buildSleepGoalViewModel(
    nights,
    today,
    goalMin,
  );

  return (
    <Card isLead style={isTwoColumn && styles.wideCard}>
      <Row accessible gap={isTwoColumn ? 'md' : 'sm'}>
        <SleepRing
          progress={progress}
          starCount={starCount}
          size={isTwoColumn ? RING_SIZE.wide : RING_SIZE.regular}
        >
          <AppText
            variant={isTwoColumn ? 'display' : 'value'}
            color="sleep"
            allowFontScaling={false}
          >
            {ringLabel}
          </AppText>
        </SleepRing>
        <Column gap="xxs" style={FLEX.fill}>
          <AppText variant="label" color="sleep">
            {HOME_TEXT.sleepToday}
          </AppText>
          <AppText variant="title">{value}</AppText>
          <AppText variant="note" color="secondaryText">
            {detail}
          </AppText>
          {progress !== null && (
            <IconLabel icon="star" variant="note" label={HOME_TEXT.stars(starCount)} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ wideCard: { flexGrow: 1, justifyContent: 'center' } });
