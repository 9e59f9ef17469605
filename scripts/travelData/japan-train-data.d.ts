declare module 'japan-train-data' {
  interface PackageStation {
    name: { ja: string };
    location: { lat: number; lng: number };
  }

  interface PackageLine {
    id: number;
    name: { ja: string };
    stations: PackageStation[];
  }

  /** A line appears once for each prefecture that it passes through. */
  export const lines: PackageLine[];
}
