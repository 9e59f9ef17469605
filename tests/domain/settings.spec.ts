import { DEFAULT_SETTINGS, settingsSchema } from '~/domain/settings';

describe('settings', () => {
  it('has valid defaults', () => {
    expect(settingsSchema.parse(DEFAULT_SETTINGS)).toMatchObject({
      sleepGoalMin: 480,
      keepClips: false,
      defaultBufferMin: 10,
      preparationMin: 60,
    });
  });

  it.each([{ sleepGoalMin: 0 }, { defaultBufferMin: -5 }, { ambientTimerMin: 45 }])(
    'rejects %j',
    (fields) => {
      expect(settingsSchema.safeParse({ ...DEFAULT_SETTINGS, ...fields }).success).toBe(false);
    },
  );

  it('reads an unknown ambient sound as none', () => {
    expect(
      settingsSchema.parse({ ...DEFAULT_SETTINGS, ambientSoundId: 'removed' }).ambientSoundId,
    ).toBeNull();
  });
});
