import type { ReactNode } from 'react';
import { Chip } from '~/components/controls/Chip';
import { Row } from '~/components/layout/Row';
import { Section } from '~/components/list/Section';
import { SOUND_NAMES, SOUND_TEXT } from '~/locale/sounds';
import { AmbientPlaybackFields } from './AmbientPlaybackFields';
import { useAmbientSelection } from './useAmbientSelection';

export function AmbientPicker(): ReactNode {
  const { selectedId, unlockedIds, selectSound } = useAmbientSelection();
  return (
    <>
      <Section title={SOUND_TEXT.ambientSound}>
        <Row wraps role="radiogroup" aria-label={SOUND_TEXT.ambientSound} gap="xxs">
          {[null, ...unlockedIds].map((soundId) => (
            <Chip
              key={soundId}
              role="radio"
              label={soundId ? SOUND_NAMES[soundId] : SOUND_TEXT.none}
              isSelected={soundId === selectedId}
              onPress={() => selectSound(soundId)}
            />
          ))}
        </Row>
      </Section>
      {selectedId !== null && <AmbientPlaybackFields />}
    </>
  );
}
