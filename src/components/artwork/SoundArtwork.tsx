import type { ReactElement } from 'react';
import type { AmbientSoundId } from '~/domain/sound/catalog';
import { PremiumIllustration } from './PremiumIllustration';

export function SoundArtwork({ soundId }: { soundId: AmbientSoundId }): ReactElement {
  return <PremiumIllustration key={soundId} />;
}
