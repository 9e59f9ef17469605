import type { Entitlement } from '@contracts/entitlement';
import { parseTokyoTime } from '@tests/domain/support/time';
import { FREE_ENTITLEMENT, isPremiumActive, isSoundLocked } from '~/domain/entitlement/entitlement';
import { AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

describe('isPremiumActive', () => {
  const trial: Entitlement = {
    premium: true,
    source: 'trial',
    expiresAt: '2027-01-13T12:00:00+09:00',
    trialUsed: true,
  };

  it('holds until the expiry', () => {
    expect(isPremiumActive(trial, parseTokyoTime('11:59'))).toBe(true);
  });

  it('ends at the expiry', () => {
    expect(isPremiumActive(trial, parseTokyoTime('12:00'))).toBe(false);
  });

  it('is false for a free user', () => {
    expect(isPremiumActive(FREE_ENTITLEMENT, parseTokyoTime('12:00'))).toBe(false);
  });
});

describe('isSoundLocked', () => {
  it.each([
    [3, false],
    [12, true],
  ])('leaves %d sounds unlocked when premium is %s', (expectedCount, isPremium) => {
    expect(AMBIENT_SOUND_IDS.filter((soundId) => !isSoundLocked(soundId, isPremium))).toHaveLength(
      expectedCount,
    );
  });
});
