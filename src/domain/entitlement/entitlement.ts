import type { Entitlement } from '@contracts/entitlement';
import { type AmbientSoundId, FREE_AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  source: 'none',
  expiresAt: null,
  trialUsed: false,
};

/** A cached entitlement holds until `expiresAt`, also offline. */
export function isPremiumActive({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && (expiresAt === null || now < Date.parse(expiresAt));
}

export function isSoundLocked(soundId: AmbientSoundId, isPremium: boolean): boolean {
  return !isPremium && !FREE_AMBIENT_SOUND_IDS.includes(soundId);
}
