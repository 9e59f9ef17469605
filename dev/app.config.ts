import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.config';

const { name, slug, version, userInterfaceStyle } = appConfig;

/** Metro serves only JavaScript; the native settings come from the build of the root config. */
const devConfig: ExpoConfig = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'ja', output: 'single', favicon: '../assets/images/icon.png' },
};

export default devConfig;
