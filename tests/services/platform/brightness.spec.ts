import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { createBrightness } from '~/services/platform/brightness';
import { setPlatform } from './support/platform';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('reads the system level on iOS', async () => {
  setPlatform('ios');
  jest.mocked(getBrightnessAsync).mockResolvedValue(0.3);

  expect(await createBrightness().getLevel()).toBe(0.3);
});

it('needs no readable system level on Android', async () => {
  setPlatform('android');
  jest.mocked(getBrightnessAsync).mockRejectedValue(new Error('SettingNotFoundException'));

  expect(await createBrightness().getLevel()).toBe(-1);
});

it('writes the previous level back on iOS', async () => {
  setPlatform('ios');

  await createBrightness().restoreLevel(0.3);

  expect(setBrightnessAsync).toHaveBeenCalledWith(0.3);
});

it("removes the window's override on Android", async () => {
  setPlatform('android');

  await createBrightness().restoreLevel(0.3);

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
});
