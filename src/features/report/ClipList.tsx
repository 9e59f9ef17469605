import { type ReactNode, useState } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { ListRow } from '~/components/list/ListRow';
import { Section } from '~/components/list/Section';
import { CLIP_RETENTION_DAYS } from '~/domain/sleep/clips';
import type { SoundEvent } from '~/domain/sleep/recording';
import { getWallTime } from '~/domain/time/zonedTime';
import { usePreview } from '~/features/sounds/usePreview';
import { useAppState } from '~/hooks/useRuntime';
import { formatLevel } from '~/locale/format';
import { REPORT_TEXT, SOUND_KIND_NAMES } from '~/locale/report';

const COLLAPSED_CLIP_COUNT = 4;

interface ClipListProps {
  events: readonly SoundEvent[];
  timeZone: string;
}

export function ClipList({ events, timeZone }: ClipListProps): ReactNode {
  const { previewId, toggleClip } = usePreview();
  const keepsClips = useAppState((state) => state.settings.keepClips);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_CLIP_COUNT);
  const clips = events.flatMap(({ clipPath, ...event }) =>
    clipPath ? { ...event, clipPath } : [],
  );

  if (clips.length === 0) {
    const formatFootnote = keepsClips ? REPORT_TEXT.noClips : REPORT_TEXT.clipsDisabled;
    return <Section title={REPORT_TEXT.clips} footnote={formatFootnote(CLIP_RETENTION_DAYS)} />;
  }
  return (
    <GroupedList title={REPORT_TEXT.clips}>
      {clips.slice(0, visibleCount).map(({ id, at, kind, peakDb, clipPath }) => {
        const name = `${getWallTime(at, timeZone)} ${SOUND_KIND_NAMES[kind]}`;
        const isPlaying = previewId === clipPath;
        return (
          <ListRow
            key={id}
            icon={isPlaying ? 'stop' : 'play'}
            title={name}
            value={formatLevel(peakDb)}
            accessory={null}
            aria-label={isPlaying ? REPORT_TEXT.stopClip(name) : REPORT_TEXT.playClip(name)}
            onPress={() => toggleClip(clipPath)}
          />
        );
      })}
      {clips.length > visibleCount && (
        <ListRow
          title={REPORT_TEXT.showAllClips(clips.length)}
          titleColor="accent"
          accessory={null}
          onPress={() => setVisibleCount(clips.length)}
        />
      )}
    </GroupedList>
  );
}
