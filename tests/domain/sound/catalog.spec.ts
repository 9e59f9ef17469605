import { resolveAlarmSoundId } from '~/domain/sound/catalog';

describe('resolveAlarmSoundId', () => {
  it('keeps a known sound', () => {
    expect(resolveAlarmSoundId('marimba')).toBe('marimba');
  });

  it('falls back to the default for an unknown sound', () => {
    expect(resolveAlarmSoundId('removed')).toBe('morning_light');
  });
});
