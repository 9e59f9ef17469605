import type { EventPlan } from '~/domain/departure/eventPlan';
import { updateAnnouncement } from '~/domain/departure/monitoring';
import type { Announcement } from '~/domain/departure/planRecord';
import type { ControllerContext } from '~/features/controllerContext';
import { selectEventPlans } from '~/state/selectors';

function hasRouteChanged({ announcement, route }: EventPlan): boolean {
  return announcement?.routeKey !== route?.key;
}

/** The user has not seen a route that the calendar changed, so the comparison continues on it. */
function carryOverAnnouncement(plan: EventPlan): EventPlan {
  const { announcement, route } = plan;
  if (!announcement || !route || !hasRouteChanged(plan)) return plan;
  return { ...plan, announcement: { ...announcement, routeKey: route.key } };
}

/**
 * Keeps, for each monitored plan, the departure that the user was last told. An announcement with an
 * alert becomes a notification through `planNotifications`.
 */
export function trackAnnouncements({ services, store }: ControllerContext): void {
  function storeAnnouncements(getAnnouncement: (plan: EventPlan) => Announcement | null): void {
    const plans = selectEventPlans(store.getState());
    const announcementsById = new Map(plans.map((plan) => [plan.id, getAnnouncement(plan)]));
    if (plans.every(({ id, announcement }) => announcement === announcementsById.get(id))) return;
    const planRecords = store.getState().planRecords.map((record) => {
      const announcement = announcementsById.get(record.id) ?? null;
      return announcement === record.announcement ? record : { ...record, announcement };
    });
    store.updateState({ planRecords });
  }

  // This watcher must run first, so that the user's own change of route raises no alert.
  store.watchState(
    (state) => [state.settings.home, state.savedPlaces, state.tripChoices, state.commute],
    () => storeAnnouncements((plan) => (hasRouteChanged(plan) ? null : plan.announcement)),
  );
  store.watchState(selectEventPlans, () =>
    storeAnnouncements((plan) =>
      updateAnnouncement(carryOverAnnouncement(plan), services.clock.getNow()),
    ),
  );
}
