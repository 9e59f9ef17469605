import { MINUTE_MS } from '~/domain/time/units';
import type { AudioScene } from './nightAudio';

const SLEEP_ONSET_MIN = 9;
const SLEEP_CYCLE_MIN = 90;
const LIGHT_SLEEP_START_MIN = 42;
const TURNING_INTERVAL_MIN = 11;
/** With a target of 07:00, the sleeper becomes restless at 06:41. */
const RESTLESS_LEAD_MIN = 19;
const SNORING_PERIODS_MIN = [
  [35, 47],
  [128, 137],
  [305, 310],
];
const SCENE_BY_MINUTE: Partial<Record<number, AudioScene>> = {
  170: 'talking',
  252: 'knock',
  253: 'awake',
  345: 'talking',
  385: 'knock',
};

/** Returns what the microphone hears at the time `at` in the replayed night. */
export function selectNightScene(
  { startedAt, targetAt }: { startedAt: number; targetAt: number },
  at: number,
): AudioScene {
  const elapsedMin = Math.floor(at / MINUTE_MS) - Math.floor(startedAt / MINUTE_MS);
  if (Math.ceil((targetAt - at) / MINUTE_MS) === RESTLESS_LEAD_MIN) return 'restless';
  if (elapsedMin < SLEEP_ONSET_MIN) return 'turning';
  if (
    SNORING_PERIODS_MIN.some(([startMin, endMin]) => startMin <= elapsedMin && elapsedMin < endMin)
  )
    return 'snoring';

  const cycleMin = elapsedMin % SLEEP_CYCLE_MIN;
  const isTurning = cycleMin >= LIGHT_SLEEP_START_MIN && cycleMin % TURNING_INTERVAL_MIN === 0;
  return SCENE_BY_MINUTE[elapsedMin] ?? (isTurning ? 'turning' : 'quiet');
}
