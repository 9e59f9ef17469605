import { calculateGoalProgress } from '~/domain/sleep/goalProgress';
import type { Night } from '~/domain/sleep/night';
import type { LocalDate } from '~/domain/time/localDate';
import { groupNightsByDate } from '~/domain/trends/sleepDay';
import { COMMON_TEXT } from '~/locale/common';
import { formatDuration, formatPercent } from '~/locale/format';
import { HOME_TEXT } from '~/locale/home';

interface SleepGoalViewModel {
  /** Null without a record for the date. */
  progress: number | null;
  starCount: number;
  ringLabel: string;
  value: string;
  detail: string;
}

export function buildSleepGoalViewModel(
  nights: readonly Night[],
  date: LocalDate,
  goalMin: number,
): SleepGoalViewModel {
  const day = groupNightsByDate(nights.filter((night) => night.date === date)).get(date);
  if (!day) {
    return {
      progress: null,
      starCount: 0,
      ringLabel: COMMON_TEXT.noValue,
      value: COMMON_TEXT.noRecord,
      detail: HOME_TEXT.ringHint,
    };
  }
  const { progress, starCount } = calculateGoalProgress(day.durationMin, goalMin);
  const formatGoal = progress === 1 ? HOME_TEXT.goalReached : HOME_TEXT.goal;
  return {
    progress,
    starCount,
    // Rounded down, so that 100% always comes with the tenth star.
    ringLabel: formatPercent(Math.floor(progress * 100) / 100),
    value: formatDuration(day.durationMin),
    detail: formatGoal(formatDuration(goalMin)),
  };
}
