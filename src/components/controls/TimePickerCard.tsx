import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { type TimePickerProps, useNativeControls } from './nativeControls';

export function TimePickerCard(props: TimePickerProps): ReactNode {
  const { TimePicker } = useNativeControls();
  return (
    <Card isLead>
      <AppText aria-hidden variant="label" color="secondaryText" isCentered>
        {props.label}
      </AppText>
      <TimePicker {...props} />
    </Card>
  );
}
