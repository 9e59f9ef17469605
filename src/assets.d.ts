declare module '*.wav' {
  /** The file's ID in Metro's asset registry. */
  const assetId: number;
  export default assetId;
}
