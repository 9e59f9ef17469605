import type { EventPlan } from './eventPlan';

export type PlanState = 'unresolved' | 'planned' | 'stale' | 'alerted';

export type ServerAccess = 'available' | 'offline' | 'signedOut';

export type UnresolvedReason =
  | 'noLocation'
  | 'ambiguous'
  | 'notFound'
  | 'noHome'
  | 'no_route'
  | 'no_service'
  | 'signedOut'
  | 'unreachable'
  | 'pending';

/** The user's own minutes need no server, so they never become stale. */
export function getPlanState(plan: EventPlan, serverAccess: ServerAccess): PlanState {
  if (!plan.departure) return 'unresolved';
  const isOutdated = serverAccess !== 'available' || plan.lastLookup?.hasFailed === true;
  if (isOutdated && plan.route?.ownTravelMin === null) return 'stale';
  return plan.announcement?.alert ? 'alerted' : 'planned';
}

/** Explains why a trip has no departure time. */
export function getUnresolvedReason(plan: EventPlan, serverAccess: ServerAccess): UnresolvedReason {
  const { destination, geocode, estimate } = plan;
  if (!destination && plan.event.locationText === '') return 'noLocation';
  if (!destination && geocode) return geocode.hasCandidates ? 'ambiguous' : 'notFound';
  if (destination && !plan.route) return 'noHome';
  if (typeof estimate?.travel === 'string') return estimate.travel;
  if (serverAccess === 'signedOut') return 'signedOut';
  return serverAccess === 'offline' || plan.lastLookup?.hasFailed ? 'unreachable' : 'pending';
}
