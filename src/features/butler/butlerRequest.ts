import {
  type ButlerEvent,
  type ButlerNight,
  type ButlerRequest,
  MAX_BUTLER_EVENT_COUNT,
  MAX_BUTLER_TITLE_LENGTH,
} from '@contracts/butler';
import { findNextOccurrence } from '~/domain/alarm/occurrence';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { getDayRange, overlapsRange } from '~/domain/departure/scheduleRange';
import type { Night } from '~/domain/sleep/night';
import { addLocalDays, type LocalDate } from '~/domain/time/localDate';
import { MINUTES_PER_DAY } from '~/domain/time/units';
import { type CurrentTime, getToday, getWallTime } from '~/domain/time/zonedTime';
import { groupNightsByDate } from '~/domain/trends/sleepDay';
import { truncateText } from '~/services/api/truncateText';
import type { AppState } from '~/state/appStore';
import { selectEventPlans } from '~/state/selectors';

const DAY_CHANGE_TIME = '04:00';
const RECENT_NIGHT_DAYS = 7;

/** Before 04:00, "tomorrow" is the coming morning. */
export function getButlerDate(time: CurrentTime): LocalDate {
  const today = getToday(time);
  return getWallTime(time.now, time.timeZone) < DAY_CHANGE_TIME ? today : addLocalDays(today, 1);
}

function formatIsoTime(at: number): string {
  return new Date(at).toISOString();
}

function buildButlerEvent({ event, departure, mode }: EventPlan): ButlerEvent {
  return {
    title: truncateText(event.title, MAX_BUTLER_TITLE_LENGTH),
    startAt: formatIsoTime(event.startAt),
    endAt: formatIsoTime(event.endAt),
    isAllDay: event.kind === 'allDay',
    isOnline: event.kind === 'online',
    departure: departure && { leaveBy: formatIsoTime(departure.leaveBy), mode },
  };
}

function listRecentNights(nights: readonly Night[], planDate: LocalDate): ButlerNight[] {
  const startDate = addLocalDays(planDate, -RECENT_NIGHT_DAYS);
  const scoredNights = nights.filter(
    ({ date, score }) => date >= startDate && date <= planDate && score !== null,
  );
  return [...groupNightsByDate(scoredNights)].map(([date, { durationMin, mainSleep }]) => ({
    date,
    durationMin: Math.min(durationMin, MINUTES_PER_DAY),
    latencyMin: mainSleep.latencyMin,
  }));
}

/** Everything that the butler is told, apart from the forecast. It holds no audio and no place. */
export function buildButlerRequest(
  state: AppState,
  time: CurrentTime,
): Omit<ButlerRequest, 'forecast' | 'isRegeneration'> {
  const { now, timeZone } = time;
  const date = getButlerDate(time);
  const day = getDayRange(date, timeZone);
  const occurrence = findNextOccurrence(state.alarms, Math.max(now, day.startAt), timeZone);
  const plans = selectEventPlans(state).filter(({ event }) =>
    overlapsRange(event, { startAt: now, endAt: day.endAt }),
  );
  return {
    date,
    timeZone,
    wakeAt: occurrence?.date === date ? formatIsoTime(occurrence.targetAt) : null,
    sleepGoalMin: state.settings.sleepGoalMin,
    preparationMin: state.settings.preparationMin,
    events: plans.slice(0, MAX_BUTLER_EVENT_COUNT).map(buildButlerEvent),
    recentNights: listRecentNights(state.nights, date),
  };
}
