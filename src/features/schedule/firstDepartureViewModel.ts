import type { TitledTextProps } from '~/components/TitledText';
import { getUnresolvedReason } from '~/domain/departure/planState';
import { HOME_TEXT } from '~/locale/home';
import { UNRESOLVED_TEXT } from '~/locale/schedule';
import type { AppState } from '~/state/appStore';
import { selectServerAccess } from '~/state/selectors';
import { selectUnresolvedTrips } from './scheduleSelectors';

/** Explains why Home has no departure to show, and names the next step. */
export function describeMissingDeparture(state: AppState): TitledTextProps {
  const [unresolvedTrip] = selectUnresolvedTrips(state);
  if (unresolvedTrip) {
    const reason = getUnresolvedReason(unresolvedTrip, selectServerAccess(state));
    return { title: HOME_TEXT.unresolvedDeparture, message: UNRESOLVED_TEXT[reason].message };
  }

  const hasTripSource = state.permissions.calendar === 'granted' || state.commute !== null;
  return {
    title: HOME_TEXT.noDeparture,
    message: hasTripSource ? HOME_TEXT.noTrips : HOME_TEXT.noTripSource,
  };
}
