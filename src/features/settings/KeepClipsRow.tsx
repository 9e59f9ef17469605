import type { ReactNode } from 'react';
import { ToggleRow } from '~/components/list/ToggleRow';
import { SETTINGS_TEXT } from '~/locale/settings';
import { useSettings } from './useSettings';

export function KeepClipsRow(): ReactNode {
  const [settings, updateSettings] = useSettings();
  return (
    <ToggleRow
      label={SETTINGS_TEXT.keepClips}
      subtitle={SETTINGS_TEXT.keepClipsHint}
      value={settings.keepClips}
      onChange={(keepClips) => updateSettings({ keepClips })}
    />
  );
}
