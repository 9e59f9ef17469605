import type { Night } from '~/domain/sleep/night';
import {
  calculateScoreBreakdown,
  findUnscoredReason,
  MAX_POINTS,
  type ScoreBreakdown,
} from '~/domain/sleep/score';
import { formatWallTime } from '~/domain/time/wallTime';
import { COMMON_TEXT } from '~/locale/common';
import {
  formatDate,
  formatDuration,
  formatPercent,
  formatTimeRange,
  formatYearMonth,
  joinDetails,
  joinSpoken,
} from '~/locale/format';
import { REPORT_TEXT, SCORE_PART_NAMES, UNSCORED_TEXT } from '~/locale/report';

export function formatNightTimes({ bedtimeMinuteOfDay, wakeMinuteOfDay }: Night): string {
  return formatTimeRange(formatWallTime(bedtimeMinuteOfDay), formatWallTime(wakeMinuteOfDay));
}

interface NightRowViewModel {
  score: string;
  title: string;
  duration: string;
  detail: string;
  spokenLabel: string;
}

export function buildNightRowViewModel(night: Night): NightRowViewModel {
  const unscoredReason = findUnscoredReason(night);
  const title = formatDate(night.date);
  const duration = formatDuration(night.durationMin);
  const detail = joinDetails(
    formatNightTimes(night),
    unscoredReason && UNSCORED_TEXT[unscoredReason].title,
    night.state === 'aborted' && REPORT_TEXT.interrupted,
  );
  return {
    score: String(night.score ?? COMMON_TEXT.noValue),
    title,
    duration,
    detail,
    spokenLabel: joinSpoken(
      title,
      night.score !== null && REPORT_TEXT.points(night.score),
      duration,
      detail,
    ),
  };
}

interface MonthSection {
  title: string;
  data: Night[];
}

/** Keeps the order of `nights`. */
export function groupNightsByMonth(nights: readonly Night[]): MonthSection[] {
  const sections: MonthSection[] = [];
  for (const night of nights) {
    const title = formatYearMonth(night.date);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(night);
    else sections.push({ title, data: [night] });
  }
  return sections;
}

interface ScorePart {
  name: string;
  measurement: string;
  points: string;
  fraction: number;
}

/** The latency equals the duration when the night never became quiet. */
function describeLatency({ latencyMin, durationMin }: Night): string {
  return latencyMin < durationMin ? formatDuration(latencyMin) : REPORT_TEXT.undetermined;
}

export function listScoreParts(night: Night): ScorePart[] {
  const breakdown = calculateScoreBreakdown(night);
  const buildPart = (key: keyof ScoreBreakdown, measurement: string): ScorePart => ({
    name: SCORE_PART_NAMES[key],
    measurement,
    points: REPORT_TEXT.partPoints(breakdown[key], MAX_POINTS[key]),
    fraction: breakdown[key] / MAX_POINTS[key],
  });
  return [
    buildPart('duration', formatDuration(night.durationMin)),
    buildPart('deepSleep', formatPercent(night.deepMin / night.durationMin)),
    buildPart('wakeups', REPORT_TEXT.count(night.wakeups)),
    buildPart('latency', describeLatency(night)),
  ];
}
