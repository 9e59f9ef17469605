import { BEDTIME_AT, buildEvents, buildRecording } from '@tests/domain/support/sleep';
import { SOUND_KINDS } from '~/domain/audio/types';
import { buildClipFileName, isClipObsolete, shouldKeepClip } from '~/domain/sleep/clips';
import type { SoundEvent } from '~/domain/sleep/recording';
import { DAY_MS, HOUR_MS } from '~/domain/time/units';

/** Offers an event of every kind every 10 minutes and returns those that get a clip. */
function listClipEvents(durationMin: number): SoundEvent[] {
  const recording = buildRecording(durationMin);
  for (let minuteIndex = 0; minuteIndex < durationMin; minuteIndex += 10) {
    for (const event of SOUND_KINDS.flatMap((kind) => buildEvents(kind, [minuteIndex]))) {
      const clipPath = shouldKeepClip(recording, event) ? 'clip.wav' : null;
      recording.events.push({ ...event, clipPath });
    }
  }
  return recording.events.filter((event) => event.clipPath !== null);
}

describe('shouldKeepClip', () => {
  it('keeps at most 50 clips a night', () => {
    expect(listClipEvents(720)).toHaveLength(50);
  });

  it('still keeps clips in the eighth hour of a loud night', () => {
    expect(listClipEvents(480).at(-1)?.at).toBeGreaterThanOrEqual(BEDTIME_AT + 7 * HOUR_MS);
  });

  it('keeps a clip of talk after frequent snoring', () => {
    const recording = buildRecording(60, {
      events: buildEvents('snore', [1, 2, 3, 4, 5, 6], { clipPath: 'clip.wav' }),
    });

    expect(shouldKeepClip(recording, buildEvents('talk', [7])[0])).toBe(true);
  });
});

describe('isClipObsolete', () => {
  const fileName = buildClipFileName('session', buildEvents('talk', [0])[0]);

  it.each([
    [29.9, false],
    [30, true],
  ])('after %d days is %s', (dayCount, expected) => {
    expect(isClipObsolete(fileName, new Set(['session']), BEDTIME_AT + dayCount * DAY_MS)).toBe(
      expected,
    );
  });

  it('is true once the report is deleted', () => {
    expect(isClipObsolete(fileName, new Set(['other']), BEDTIME_AT)).toBe(true);
  });
});
