import { Platform } from 'react-native';

// Each platform loads only its own module, because device adapters throw on import in a browser.
 
const { startApp } =
  Platform.OS === 'web' ? require('./preview/previewApp') : require('./phoneApp');

startApp();
