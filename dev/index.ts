import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports --
   Each platform loads only its own module, because device adapters throw on import in a browser. */
if (Platform.OS === 'web') require('./preview/previewApp').startApp();
else require('./phoneApp').startApp();
