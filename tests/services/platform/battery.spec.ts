import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { createBattery } from '~/services/platform/battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

it.each([
  ['UNPLUGGED', 0.15, { level: 0.15, isUnplugged: true }],
  ['NOT_CHARGING', 0.8, { level: 0.8, isUnplugged: false }],
  ['UNKNOWN', -1, { level: null, isUnplugged: false }],
] as const)(
  'converts state %s at level %d to %j',
  async (stateName, batteryLevel, expectedStatus) => {
    jest
      .mocked(getPowerStateAsync)
      .mockResolvedValue({ batteryLevel, batteryState: BatteryState[stateName] });

    expect(await createBattery().getStatus()).toEqual(expectedStatus);
  },
);
