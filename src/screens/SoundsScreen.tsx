import type { ReactNode } from 'react';
import { ScreenFrame, TAB_SCREEN_EDGES } from '~/components/layout/ScreenFrame';
import { ScreenTitle } from '~/components/layout/ScreenTitle';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { AmbientPlaybackFields } from '~/features/sounds/AmbientPlaybackFields';
import { SoundGrid } from '~/features/sounds/SoundGrid';
import { TAB_NAMES } from '~/locale/common';
import { SOUND_TEXT } from '~/locale/sounds';

export function SoundsScreen(): ReactNode {
  return (
    <ScreenFrame edges={TAB_SCREEN_EDGES}>
      <ScrollContent>
        <ScreenTitle title={TAB_NAMES.Sounds} subtitle={SOUND_TEXT.subtitle} />
        <SoundGrid />
        <AmbientPlaybackFields />
      </ScrollContent>
    </ScreenFrame>
  );
}
