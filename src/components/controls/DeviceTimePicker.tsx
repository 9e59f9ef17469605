import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { getWallTime } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { joinSpoken } from '~/locale/format';
import { useColors } from '~/theme/useColors';
import type { TimePickerProps } from './nativeControls';
import { Touchable } from './Touchable';

/** The picker works in UTC, because Hermes and the system can disagree on the local time zone. */
const PICKER_TIME_ZONE = 'UTC';

/** An inline wheel on iOS; on Android, the time as a button that opens the system dialog. */
export function DeviceTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  const isRinging = useAppState((state) => state.session?.state === 'ringing');
  const pickerProps = {
    mode: 'time' as const,
    timeZoneName: PICKER_TIME_ZONE,
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getWallTime(date.getTime(), PICKER_TIME_ZONE)),
  };

  // Android's dialog outlives the component, and would cover Snooze and Stop.
  useEffect(() => {
    if (Platform.OS === 'android') return () => void DateTimePickerAndroid.dismiss('time');
  }, [isRinging]);

  function openAndroidDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      positiveButton: { label: COMMON_TEXT.done },
      negativeButton: { label: COMMON_TEXT.cancel },
    });
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="spinner"
        locale="ja-JP"
        textColor={colors.text}
        style={styles.wheel}
      />
    );
  }
  return (
    <Touchable aria-label={joinSpoken(label, value)} onPress={openAndroidDialog}>
      <AppText variant="clock" isCentered>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
