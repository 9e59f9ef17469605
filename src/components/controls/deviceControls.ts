import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DeviceTimePicker } from './DeviceTimePicker';
import type { NativeControls } from './nativeControls';

export const DEVICE_CONTROLS: NativeControls = {
  TimePicker: DeviceTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
