import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { CardHeading } from '~/components/CardHeading';
import { TitledText } from '~/components/TitledText';
import { useAppState } from '~/hooks/useRuntime';
import { formatDayAndTime } from '~/locale/format';
import { HOME_TEXT } from '~/locale/home';
import { selectDisplayTime, selectFirstDeparture } from '~/state/selectors';
import { DepartureSummary } from './DepartureSummary';
import { describeMissingDeparture } from './firstDepartureViewModel';
import { getEventTitle } from './planViewModel';

export function FirstDepartureCard(): ReactNode {
  const navigation = useNavigation();
  const time = useAppState(selectDisplayTime);
  const plan = useAppState(selectFirstDeparture);
  const explanation = useAppState(useShallow(describeMissingDeparture));

  return (
    <Card isLead onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}>
      <CardHeading icon="departure" label={HOME_TEXT.nextDeparture} />
      {plan ? (
        <View>
          <AppText
            variant="detail"
            numberOfLines={2}
          >{`${formatDayAndTime(plan.event.startAt, time)} ${getEventTitle(plan.event)}`}</AppText>
          <DepartureSummary plan={plan} />
        </View>
      ) : (
        <TitledText {...explanation} />
      )}
    </Card>
  );
}
