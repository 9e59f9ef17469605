import { Platform } from 'react-native';

// Each platform loads only its own module, because device adapters throw on import in a browser.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { startApp } =
  Platform.OS === 'web' ? require('./preview/previewApp') : require('./phoneApp');

startApp();
