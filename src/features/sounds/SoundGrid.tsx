import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Grid } from '~/components/layout/Grid';
import { isSoundLocked } from '~/domain/entitlement/entitlement';
import { AMBIENT_SOUND_IDS, type AmbientSoundId } from '~/domain/sound/catalog';
import { useLayout } from '~/hooks/useLayout';
import { useRuntime } from '~/hooks/useRuntime';
import { SoundTile } from './SoundTile';
import { useAmbientSelection } from './useAmbientSelection';
import { usePreview } from './usePreview';

export function SoundGrid(): ReactNode {
  const navigation = useNavigation();
  const { entitlementController } = useRuntime();
  const { isTwoColumn } = useLayout();
  const { selectedId, unlockedIds, selectSound } = useAmbientSelection();
  const { previewId, toggleSound } = usePreview();

  function runIfUnlocked(soundId: AmbientSoundId, action: () => unknown): void {
    if (isSoundLocked(soundId, entitlementController.checkIsPremium()))
      navigation.navigate('Paywall');
    else action();
  }

  return (
    <Grid columnCount={isTwoColumn ? 4 : 2}>
      {AMBIENT_SOUND_IDS.map((soundId) => (
        <SoundTile
          key={soundId}
          soundId={soundId}
          isLocked={!unlockedIds.includes(soundId)}
          isSelected={soundId === selectedId}
          isPlaying={soundId === previewId}
          onSelect={() =>
            runIfUnlocked(soundId, () => selectSound(soundId === selectedId ? null : soundId))
          }
          onTogglePreview={() => runIfUnlocked(soundId, () => toggleSound(soundId))}
        />
      ))}
    </Grid>
  );
}
