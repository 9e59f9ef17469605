import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { SoundArtwork } from '~/components/artwork/SoundArtwork';
import { IconButton } from '~/components/controls/IconButton';
import { Touchable } from '~/components/controls/Touchable';
import { IconLabel } from '~/components/IconLabel';
import { Column } from '~/components/layout/Column';
import type { AmbientSoundId } from '~/domain/sound/catalog';
import { joinSpoken } from '~/locale/format';
import { SOUND_NAMES, SOUND_TEXT } from '~/locale/sounds';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';

const STATUS_LABELS = {
  locked: { icon: 'lock', label: SOUND_TEXT.locked },
  selected: { icon: 'checked', label: SOUND_TEXT.selected, color: 'accent' },
  available: { icon: 'unchecked', label: SOUND_TEXT.select },
} as const;

interface SoundTileProps {
  soundId: AmbientSoundId;
  isLocked: boolean;
  isSelected: boolean;
  isPlaying: boolean;
  onSelect: () => void;
  onTogglePreview: () => void;
}

export function SoundTile({
  soundId,
  isLocked,
  isSelected,
  isPlaying,
  onSelect,
  onTogglePreview,
}: SoundTileProps): ReactNode {
  const styles = useStyles();
  // The twelve scenes follow in a second render, so that the tab opens at once.
  const showsArtwork = useDeferredValue(true, false);
  const name = SOUND_NAMES[soundId];
  const unlockedStatus = isSelected ? STATUS_LABELS.selected : STATUS_LABELS.available;
  const status = isLocked ? STATUS_LABELS.locked : unlockedStatus;

  return (
    <View style={[styles.tile, isSelected && styles.selected]}>
      <Touchable aria-label={joinSpoken(name, status.label)} onPress={onSelect}>
        <View style={styles.artwork}>{showsArtwork && <SoundArtwork soundId={soundId} />}</View>
        <Column gap="xxs" style={styles.caption}>
          <AppText variant="label">{name}</AppText>
          <IconLabel variant="caption" {...status} />
        </Column>
      </Touchable>
      {!isLocked && (
        <View style={styles.previewButton}>
          <IconButton
            isTinted
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? SOUND_TEXT.stop(name) : SOUND_TEXT.play(name)}
            onPress={onTogglePreview}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent },
  artwork: { aspectRatio: 4 / 3 },
  caption: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  previewButton: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
}));
