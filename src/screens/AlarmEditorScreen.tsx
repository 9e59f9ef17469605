import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { TextField } from '~/components/controls/TextField';
import { FormScreen } from '~/components/layout/FormScreen';
import { TwoColumns } from '~/components/layout/TwoColumns';
import {
  alarmSettingsSchema,
  DEFAULT_ALARM_SETTINGS,
  MAX_ALARM_LABEL_LENGTH,
} from '~/domain/alarm/alarm';
import { AlarmSoundFields } from '~/features/alarm/AlarmSoundFields';
import { AlarmTimeFields } from '~/features/alarm/AlarmTimeFields';
import { useDraft } from '~/hooks/useDraft';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { COMMON_TEXT } from '~/locale/common';

/** Without an `alarmId` it adds an alarm. */
export function AlarmEditorScreen({ route }: StaticScreenProps<{ alarmId?: string }>): ReactNode {
  const { alarmId } = route.params;
  const { alarmController } = useRuntime();
  const alarm = useAppState(({ alarms }) => alarms.find(({ id }) => id === alarmId));
  const draft = useDraft(alarmSettingsSchema.parse(alarm ?? DEFAULT_ALARM_SETTINGS));
  const { values, updateValues, submitDraft } = draft;
  const isLabelValid = alarmSettingsSchema.shape.label.safeParse(values.label).success;

  function saveAlarm(): void {
    if (alarm) alarmController.updateAlarm(alarm.id, values);
    else alarmController.addAlarm(values);
  }

  return (
    <FormScreen
      title={ALARM_TEXT.listTitle}
      isValid={isLabelValid}
      onSave={() => submitDraft(saveAlarm)}
    >
      <TwoColumns>
        <AlarmTimeFields draft={draft} />
        <>
          <TextField
            label={ALARM_TEXT.label}
            placeholder={ALARM_TEXT.labelPlaceholder}
            value={values.label}
            error={isLabelValid ? null : COMMON_TEXT.maxLength(MAX_ALARM_LABEL_LENGTH)}
            enterKeyHint="done"
            onChangeText={(label) => updateValues({ label })}
          />
          <AlarmSoundFields draft={draft} />
          {alarmId !== undefined && (
            <Button
              variant="destructive"
              label={ALARM_TEXT.delete}
              onPress={() =>
                submitDraft(
                  () => alarmController.deleteAlarm(alarmId),
                  ALARM_TEXT.deleteConfirmation,
                )
              }
            />
          )}
        </>
      </TwoColumns>
    </FormScreen>
  );
}
