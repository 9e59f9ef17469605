import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestRuntime } from '@tests/support/testRuntime';
import { DeviceTimePicker } from '~/components/controls/DeviceTimePicker';
import { RuntimeContext } from '~/hooks/useRuntime';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const app = await createTestRuntime({ now: '2027-01-13T06:59' });
  const onChange = jest.fn();
  await render(
    <RuntimeContext value={app.runtime}>
      <DeviceTimePicker label="時刻" value="07:30" onChange={onChange} />
    </RuntimeContext>,
  );
  return { app, onChange };
}

beforeEach(() => jest.clearAllMocks());

it("reads the iOS wheel's date as a UTC wall time", async () => {
  const { onChange } = await renderPicker('ios');

  await fireEvent(
    screen.getByLabelText('時刻'),
    'valueChange',
    {},
    new Date('2000-01-01T23:05:00Z'),
  );

  expect(onChange).toHaveBeenCalledWith('23:05');
});

it("opens Android's dialog at the current value", async () => {
  await renderPicker('android');

  await fireEvent.press(screen.getByText('07:30'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ value: new Date('2000-01-01T07:30:00Z'), timeZoneName: 'UTC' }),
  );
});

it("dismisses Android's dialog when an alarm rings", async () => {
  const { app } = await renderPicker('android');
  await app.addAlarm();

  await act(() => app.advanceTo('2027-01-13T07:00'));

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
