declare module '*.wav' {
  /** The file's ID in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  import type { ImageSourcePropType } from 'react-native';

  const source: ImageSourcePropType;
  export default source;
}
