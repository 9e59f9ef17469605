import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { DialogHost } from '@dev/preview/DialogHost';
import { App } from '~/App';

function TextTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export const TEST_CONTROLS = { TimePicker: TextTimePicker, SheetTextInput: TextInput };

/** Covers the timers with which React Navigation completes a transition. */
const SETTLE_DURATION_MS = 100;

afterEach(() => jest.useRealTimers());

/** Runs `operation`, then lets React, pending promises and short timers settle. */
export async function runAndSettle(operation = () => undefined) {
  await act(async () => {
    await operation();
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  });
}

/** From here on timers are fake, so that none updates a component outside `act`. */
export async function renderAndSettle(element) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await render(element);
  await runAndSettle();
}

/** Renders the whole app on a runtime from `createTestRuntime`. */
export function renderApp(app) {
  return renderAndSettle(
    <>
      <App runtime={app.runtime} nativeControls={TEST_CONTROLS} />
      <DialogHost dialog={app.dialog} />
    </>,
  );
}

/** A screen that was pushed later comes later in the tree. */
export function getControl(name, role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1);
}

export async function tapControl(name, role = 'button') {
  await runAndSettle(() => fireEvent.press(getControl(name, role)));
}

export async function holdButton(name) {
  await runAndSettle(() => fireEvent(getControl(name), 'longPress'));
}

export async function setSwitch(name, value) {
  await runAndSettle(() => fireEvent(getControl(name, 'switch'), 'valueChange', value));
}

export async function fillField(label, text) {
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function startSleep() {
  await tapControl('おやすみ');
  await tapControl('睡眠をはじめる');
}
