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
  goal: string;
}

export function buildSleepGoalViewModel(
  nights: readonly Night[],
  date: LocalDate,
  goalMin: number,
): SleepGoalViewModel {
  const day = groupNightsByDate(nights.filter((night) => night.date === date)).get(date);
  const goal = HOME_TEXT.goal(formatDuration(goalMin));
  if (!day)
    return {
      progress: null,
      starCount: 0,
      ringLabel: COMMON_TEXT.noValue,
      value: COMMON_TEXT.noRecord,
      goal,
    };

  const { progress, starCount } = calculateGoalProgress(day.durationMin, goalMin);
  // Rounded down, so that 100% always comes with the tenth star.
  const ringLabel = formatPercent(Math.floor(progress * 100) / 100);
  return { progress, starCount, ringLabel, value: formatDuration(day.durationMin), goal };
}
