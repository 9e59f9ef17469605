import Constants from 'expo-constants';
import { readApiUrl } from '~/services/platform/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it.each([
  [{ apiUrl: 'https://api.example.com' }, 'https://api.example.com'],
  [{}, null],
])('reads extra %j as %j', (extra, expectedUrl) => {
  Constants.expoConfig.extra = extra;

  expect(readApiUrl()).toBe(expectedUrl);
});
