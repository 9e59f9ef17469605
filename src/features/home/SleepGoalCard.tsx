import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { CardHeading } from '~/components/CardHeading';
import { SleepRing } from '~/components/ring/SleepRing';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { useToday } from '~/hooks/useToday';
import { joinSpoken } from '~/locale/format';
import { HOME_TEXT } from '~/locale/home';
import { SPACE } from '~/theme/tokens';
import { buildSleepGoalViewModel } from './sleepGoalViewModel';

const RING_SIZE = { regular: 112, wide: 216 };

export function SleepGoalCard(): ReactNode {
  const navigation = useNavigation();
  const { isTwoColumn, isLandscapePhone } = useLayout();
  const isLarge = isTwoColumn && !isLandscapePhone;
  const today = useToday();
  const goalMin = useAppState((state) => state.settings.sleepGoalMin);
  const nights = useAppState((state) => state.nights);
  const { progress, starCount, ringLabel, value, goal } = buildSleepGoalViewModel(
    nights,
    today,
    goalMin,
  );

  return (
    <Card
      isLead
      spokenLabel={joinSpoken(
        HOME_TEXT.sleepToday,
        value,
        goal,
        progress !== null && HOME_TEXT.stars(starCount),
      )}
      onPress={() => navigation.navigate('Tabs', { screen: 'Reports' })}
      style={styles.card}
    >
      <CardHeading icon="bedtime" label={HOME_TEXT.sleepToday} color="sleep" />
      <View style={styles.content}>
        <SleepRing
          progress={progress}
          starCount={starCount}
          size={isLarge ? RING_SIZE.wide : RING_SIZE.regular}
        >
          <AppText variant={isLarge ? 'display' : 'title'} color="sleep" allowFontScaling={false}>
            {ringLabel}
          </AppText>
        </SleepRing>
        <AppText variant={isLarge ? 'title' : 'heading'} isCentered>
          {value}
        </AppText>
        <AppText variant="note" color="secondaryText" isCentered>
          {goal}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.xxs },
  content: { flexGrow: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
});
