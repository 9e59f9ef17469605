import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconLabel } from '~/components/IconLabel';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite">
      <IconLabel icon="error" label={message} variant="note" color="error" />
    </View>
  );
}
