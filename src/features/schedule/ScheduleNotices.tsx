import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import {
  getPlanState,
  getUnresolvedReason,
  type UnresolvedReason,
} from '~/domain/departure/planState';
import { SignInNotice } from '~/features/account/SignInNotice';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { useAppState } from '~/hooks/useRuntime';
import { PLACE_TEXT } from '~/locale/places';
import { SCHEDULE_TEXT, UNRESOLVED_TEXT } from '~/locale/schedule';
import type { AppState } from '~/state/appStore';
import { selectEventPlans, selectServerAccess } from '~/state/selectors';
import { selectUnresolvedTrips } from './scheduleSelectors';

function selectHasUnresolved(state: AppState, reason: UnresolvedReason): boolean {
  return selectUnresolvedTrips(state).some(
    (plan) => getUnresolvedReason(plan, selectServerAccess(state)) === reason,
  );
}

function selectHasStalePlan(state: AppState): boolean {
  return selectEventPlans(state).some(
    (plan) =>
      plan.event.startAt > state.displayedAt &&
      getPlanState(plan, selectServerAccess(state)) === 'stale',
  );
}

/** What keeps the schedule from being complete and current, each with its next step. */
export function ScheduleNotices(): ReactNode {
  const navigation = useNavigation();
  const serverAccess = useAppState(selectServerAccess);
  const hasCalendarFailure = useAppState((state) => state.hasCalendarFailure);
  const hasStalePlan = useAppState(selectHasStalePlan);
  const needsSignIn =
    useAppState((state) => selectHasUnresolved(state, 'signedOut')) ||
    (hasStalePlan && serverAccess === 'signedOut');
  const needsHome = useAppState((state) => selectHasUnresolved(state, 'noHome'));

  return (
    <>
      <PermissionNotice kind="calendar" tone="info" />
      {hasCalendarFailure && <Notice tone="warning" {...SCHEDULE_TEXT.calendarFailure} />}
      {serverAccess === 'offline' && (
        <Notice tone="warning" icon="offline" {...SCHEDULE_TEXT.offline} />
      )}
      {serverAccess === 'available' && hasStalePlan && (
        <Notice tone="warning" icon="offline" {...SCHEDULE_TEXT.lookupFailure} />
      )}
      {needsSignIn && <SignInNotice message={UNRESOLVED_TEXT.signedOut.message} />}
      {needsHome && (
        <Notice
          tone="info"
          icon="home"
          {...SCHEDULE_TEXT.noHome}
          action={{
            label: PLACE_TEXT.registerHome,
            onPress: () => navigation.navigate('HomeLocation'),
          }}
        />
      )}
    </>
  );
}
