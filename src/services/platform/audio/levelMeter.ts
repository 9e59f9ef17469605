import type { AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';
import type { MeterReading } from '~/domain/audio/types';

const POLL_INTERVAL_MS = 200;
/** Both platforms report this level or a lower one when the input is all zeros. */
const NO_SIGNAL_DBFS = -120;
/** Android reports the peak level. Room noise peaks about this far above its RMS level. */
const CREST_FACTOR_DB = 10;

export interface LevelMeter {
  /** Call on every heartbeat: the meter's own timer stops on a locked Android phone. */
  pollLevel(): void;
  stopMeter(): void;
}

export function startLevelMeter(
  recorder: AudioRecorder,
  onReading: (reading: MeterReading) => void,
): LevelMeter {
  let previousDurationMs = recorder.getStatus().durationMillis;

  function pollLevel(): void {
    const { metering = NO_SIGNAL_DBFS, durationMillis } = recorder.getStatus();
    const durationSec = (durationMillis - previousDurationMs) / 1000;
    previousDurationMs = durationMillis;
    // The duration stops growing while an interruption pauses the recorder.
    if (durationSec <= 0 || metering <= NO_SIGNAL_DBFS) return;
    const levelDbfs = Platform.OS === 'android' ? metering - CREST_FACTOR_DB : metering;
    onReading({ levelDbfs, durationSec });
  }

  const timer = setInterval(pollLevel, POLL_INTERVAL_MS);
  return { pollLevel, stopMeter: () => clearInterval(timer) };
}
