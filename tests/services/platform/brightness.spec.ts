import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { createBrightness } from '~/services/platform/brightness';
import { setPlatform } from './support/platform';

jest.mock('expo-brightness', () => ({
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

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
