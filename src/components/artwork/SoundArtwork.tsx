import { type ComponentType, memo, type ReactElement } from 'react';
import type { AmbientSoundId } from '~/domain/sound/catalog';
import { BellCricketsScene } from './sounds/BellCricketsScene';
import { BrownNoiseScene } from './sounds/BrownNoiseScene';
import { CampfireScene } from './sounds/CampfireScene';
import { DistantThunderScene } from './sounds/DistantThunderScene';
import { FanScene } from './sounds/FanScene';
import { NightTrainScene } from './sounds/NightTrainScene';
import { RainScene } from './sounds/RainScene';
import { StreamScene } from './sounds/StreamScene';
import { WaterHarpScene } from './sounds/WaterHarpScene';
import { WavesScene } from './sounds/WavesScene';
import { WindChimesScene } from './sounds/WindChimesScene';
import { WindScene } from './sounds/WindScene';

const SCENES: Record<AmbientSoundId, ComponentType> = {
  rain: RainScene,
  waves: WavesScene,
  brown_noise: BrownNoiseScene,
  stream: StreamScene,
  wind: WindScene,
  campfire: CampfireScene,
  bell_crickets: BellCricketsScene,
  wind_chimes: WindChimesScene,
  night_train: NightTrainScene,
  fan: FanScene,
  water_harp: WaterHarpScene,
  distant_thunder: DistantThunderScene,
};

interface SoundArtworkProps {
  soundId: AmbientSoundId;
}

/** Fills its parent. Memoised, so that selecting a sound does not render all twelve scenes again. */
export const SoundArtwork = memo(function SoundArtwork({
  soundId,
}: SoundArtworkProps): ReactElement {
  const Scene = SCENES[soundId];
  return <Scene />;
});
