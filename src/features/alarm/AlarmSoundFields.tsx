import type { ReactNode } from 'react';
import { GroupedList } from '~/components/list/GroupedList';
import { OptionRow } from '~/components/list/OptionRow';
import { ToggleRow } from '~/components/list/ToggleRow';
import { VolumeRow } from '~/components/list/VolumeRow';
import { type AlarmSettings, MIN_ALARM_VOLUME } from '~/domain/alarm/alarm';
import { ALARM_SOUND_IDS, type AlarmSoundId, resolveAlarmSoundId } from '~/domain/sound/catalog';
import { usePreview } from '~/features/sounds/usePreview';
import type { Draft } from '~/hooks/useDraft';
import { ALARM_TEXT } from '~/locale/alarm';
import { SOUND_NAMES } from '~/locale/sounds';

export function AlarmSoundFields({
  draft: { values, updateValues },
}: {
  draft: Draft<AlarmSettings>;
}): ReactNode {
  const { previewId, toggleSound } = usePreview();

  function selectSound(soundId: AlarmSoundId): void {
    updateValues({ soundId });
    toggleSound(soundId);
  }

  return (
    <GroupedList title={ALARM_TEXT.sound}>
      {ALARM_SOUND_IDS.map((soundId) => (
        <OptionRow
          key={soundId}
          icon={previewId === soundId ? 'stop' : 'play'}
          title={SOUND_NAMES[soundId]}
          isSelected={soundId === resolveAlarmSoundId(values.soundId)}
          onPress={() => selectSound(soundId)}
        />
      ))}
      <VolumeRow
        label={ALARM_TEXT.volume}
        value={values.volume}
        minValue={MIN_ALARM_VOLUME}
        onChange={(volume) => updateValues({ volume })}
      />
      <ToggleRow
        label={ALARM_TEXT.vibrates}
        value={values.vibrates}
        onChange={(vibrates) => updateValues({ vibrates })}
      />
    </GroupedList>
  );
}
