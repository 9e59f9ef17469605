import type { ButlerPlan, ButlerTask } from '@contracts/butler';
import { HOUR_MS } from '~/domain/time/units';
import { type CurrentTime, getWallTime } from '~/domain/time/zonedTime';
import { BUTLER_TEXT } from '~/locale/butler';
import { formatDuration, joinDetails } from '~/locale/format';
import type { AppState } from '~/state/appStore';
import { selectDisplayTime } from '~/state/selectors';
import { getButlerDate } from './butlerRequest';

/** A morning's plan stays on screen this long after its departure or wake time. */
const MORNING_GRACE_PERIOD_MS = HOUR_MS;

/** Returns true while the user is still working through the morning that `plan` was made for. */
export function isMorningInProgress(plan: ButlerPlan, time: CurrentTime): boolean {
  return (
    plan.date < getButlerDate(time) &&
    time.now < Date.parse(plan.leaveBy ?? plan.wakeAt) + MORNING_GRACE_PERIOD_MS
  );
}

/** Returns the stored plan unless its morning is over. */
export function selectCurrentButlerPlan(state: AppState): ButlerPlan | null {
  const plan = state.butlerPlan;
  const time = selectDisplayTime(state);
  return plan && (plan.date === getButlerDate(time) || isMorningInProgress(plan, time))
    ? plan
    : null;
}

export function describeTaskTime({ dueAt, durationMin }: ButlerTask, timeZone: string): string {
  return joinDetails(
    dueAt ? getWallTime(Date.parse(dueAt), timeZone) : BUTLER_TEXT.doesNotFit,
    durationMin > 0 && formatDuration(durationMin),
  );
}

export function listMilestones(
  { bedtimeAt, wakeAt, leaveBy }: ButlerPlan,
  timeZone: string,
): { label: string; time: string }[] {
  return [
    { label: BUTLER_TEXT.bedtime, at: bedtimeAt },
    { label: BUTLER_TEXT.wake, at: wakeAt },
    { label: BUTLER_TEXT.leave, at: leaveBy },
  ].flatMap(({ label, at }) => (at ? { label, time: getWallTime(Date.parse(at), timeZone) } : []));
}
