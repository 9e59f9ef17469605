import Constants from 'expo-constants';

/** Returns null in a build without `API_URL`; sleep and alarms need no server. */
export function readApiUrl(): string | null {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  return typeof apiUrl === 'string' ? apiUrl : null;
}
