import { formatMinutes } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import { includeIf, type Task } from './task';

const LONG_LATENCY_MIN = 30;

export function listSleepTasks({ recentSleep }: PlannedDay): Task[] {
  if (recentSleep === null) return [];
  return [
    ...includeIf(recentSleep.meanLatencyMin >= LONG_LATENCY_MIN, {
      key: 'dimLights',
      phase: 'windDown',
      durationMin: 15,
      text: '画面から離れ、明かりを落として過ごす',
      note: `最近の記録では、寝つくまでに**${formatMinutes(recentSleep.meanLatencyMin)}**ほどかかっています。静かな時間をはさんでみましょう。`,
    }),
    ...includeIf(recentSleep.bedtimeAdvanceMin > 0, {
      key: 'drinkCaffeineFree',
      phase: 'windDown',
      durationMin: 5,
      text: 'ノンカフェインの飲み物でひと息つく',
      note: '最近は睡眠が短めです。今夜は早めに一日を切り上げましょう。',
    }),
  ];
}
