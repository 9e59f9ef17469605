import type { ReactNode } from 'react';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { GroupedList } from '~/components/list/GroupedList';
import { Section } from '~/components/list/Section';
import { VolumeRow } from '~/components/list/VolumeRow';
import { AMBIENT_TIMERS_MIN } from '~/domain/settings';
import { useSettings } from '~/features/settings/useSettings';
import { useRuntime } from '~/hooks/useRuntime';
import { SOUND_TEXT } from '~/locale/sounds';

const TIMER_OPTIONS = [...AMBIENT_TIMERS_MIN, null];

export function AmbientPlaybackFields(): ReactNode {
  const { ambientController } = useRuntime();
  const [settings, updateSettings] = useSettings();
  return (
    <>
      <Section
        title={SOUND_TEXT.timer}
        footnote={settings.ambientTimerMin === null ? SOUND_TEXT.timerOffHint : undefined}
      >
        <SegmentedControl
          label={SOUND_TEXT.timer}
          options={TIMER_OPTIONS}
          value={settings.ambientTimerMin}
          formatOption={SOUND_TEXT.timerOption}
          onChange={(ambientTimerMin) =>
            updateSettings({ ambientTimerMin }).then(ambientController.restartAmbientSound)
          }
        />
      </Section>
      <GroupedList>
        <VolumeRow
          label={SOUND_TEXT.volume}
          value={settings.ambientVolume}
          onChange={(ambientVolume) => updateSettings({ ambientVolume })}
        />
      </GroupedList>
    </>
  );
}
