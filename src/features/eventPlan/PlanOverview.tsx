import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import type { ButtonAction } from '~/components/controls/Button';
import { Notice } from '~/components/Notice';
import { type EventPlan, findConflictingEvent, hasDeparture } from '~/domain/departure/eventPlan';
import { getUnresolvedReason, type UnresolvedReason } from '~/domain/departure/planState';
import { getWallTime } from '~/domain/time/zonedTime';
import { DepartureSummary } from '~/features/schedule/DepartureSummary';
import {
  formatEventTimes,
  getEventTitle,
  UNRESOLVED_APPEARANCE,
} from '~/features/schedule/planViewModel';
import { useAppState } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { formatDayAndTime, formatRelativeDay, joinDetails } from '~/locale/format';
import { PLACE_TEXT } from '~/locale/places';
import { PLAN_TEXT, SCHEDULE_TEXT, UNRESOLVED_TEXT } from '~/locale/schedule';
import { selectDisplayTime, selectEventPlans, selectServerAccess } from '~/state/selectors';
import { ApproximatePlaceNotice } from './ApproximatePlaceNotice';
import type { EndpointSearchRequest } from './EndpointSearch';

export interface PlanSectionProps {
  plan: EventPlan;
  onSearch: (request: EndpointSearchRequest) => void;
}

export function PlanOverview({ plan, onSearch }: PlanSectionProps): ReactNode {
  const navigation = useNavigation();
  const time = useAppState(selectDisplayTime);
  const reason = getUnresolvedReason(plan, useAppState(selectServerAccess));
  const conflict = findConflictingEvent(plan, useAppState(selectEventPlans));
  const openHomeLocation = (): void => navigation.navigate('HomeLocation');
  const searchAction = {
    label: PLAN_TEXT.searchDestination,
    onPress: () => onSearch({ end: 'destination' }),
  };
  const actionsByReason: Partial<Record<UnresolvedReason, ButtonAction>> = {
    noLocation: searchAction,
    ambiguous: searchAction,
    notFound: searchAction,
    noHome: { label: PLACE_TEXT.registerHome, onPress: openHomeLocation },
    signedOut: {
      label: ACCOUNT_TEXT.signIn,
      onPress: () => navigation.navigate('SignIn'),
    },
  };

  return (
    <>
      <Card isLead>
        <View>
          <AppText variant="note" color="secondaryText">
            {joinDetails(
              formatRelativeDay(plan.event.startAt, time),
              formatEventTimes(plan.event, time.timeZone),
            )}
          </AppText>
          <AppText variant="heading" numberOfLines={3}>
            {getEventTitle(plan.event)}
          </AppText>
        </View>
        {hasDeparture(plan) ? (
          <DepartureSummary plan={plan} />
        ) : (
          <Notice
            {...UNRESOLVED_APPEARANCE[reason]}
            {...UNRESOLVED_TEXT[reason]}
            action={actionsByReason[reason]}
          />
        )}
        {plan.estimate && (
          <AppText variant="note" color="secondaryText">
            {PLAN_TEXT.checkedAt(formatDayAndTime(plan.estimate.checkedAt, time))}
          </AppText>
        )}
      </Card>
      {conflict && (
        <Notice
          tone="warning"
          title={SCHEDULE_TEXT.conflictTitle}
          message={SCHEDULE_TEXT.conflictMessage(
            getEventTitle(conflict),
            getWallTime(conflict.endAt, time.timeZone),
          )}
        />
      )}
      <ApproximatePlaceNotice
        endpoint={plan.destination?.endpoint}
        onRefine={(place) => onSearch({ end: 'destination', place })}
      />
      <ApproximatePlaceNotice
        endpoint={plan.origin?.endpoint}
        onRefine={(place) =>
          plan.origin?.source === 'home' ? openHomeLocation() : onSearch({ end: 'origin', place })
        }
      />
    </>
  );
}
