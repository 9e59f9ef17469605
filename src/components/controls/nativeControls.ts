import { type ComponentType, createContext, useContext } from 'react';
import type { TextInputProps } from 'react-native';
import type { WallTime } from '~/domain/time/wallTime';

export interface TimePickerProps {
  label: string;
  value: WallTime;
  onChange: (value: WallTime) => void;
}

/** Controls that need native code. The entry point hands them in, like the services. */
export interface NativeControls {
  TimePicker: ComponentType<TimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}

export const NativeControlsContext = createContext<NativeControls | null>(null);

export function useNativeControls(): NativeControls {
  const controls = useContext(NativeControlsContext);
  if (!controls) throw new Error('useNativeControls requires a NativeControlsContext provider');
  return controls;
}
