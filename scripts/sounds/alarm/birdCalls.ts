export interface Syllable {
  durationSec: number;
  /** Evenly spaced points of the pitch contour. */
  contourHz: readonly number[];
  gain: number;
  pauseSec: number;
}

function repeatSyllables(syllables: readonly Syllable[], repeatCount: number): Syllable[] {
  return Array.from({ length: repeatCount }, () => syllables).flat();
}

/** ウグイス: a long level whistle, then three fast notes (ホーホケキョ). */
export const BUSH_WARBLER_CALL: readonly Syllable[] = [
  { durationSec: 1.1, contourHz: [1150, 1230, 1250, 1270], gain: 0.7, pauseSec: 0.07 },
  { durationSec: 0.12, contourHz: [1700, 2150, 2100], gain: 0.9, pauseSec: 0.03 },
  { durationSec: 0.09, contourHz: [3300, 4100, 3700], gain: 0.8, pauseSec: 0.05 },
  { durationSec: 0.28, contourHz: [3600, 2600, 2450, 2300], gain: 1, pauseSec: 0 },
];

/** シジュウカラ: two short notes and a long one (ツツピー), repeated. */
export const JAPANESE_TIT_CALL = repeatSyllables(
  [
    { durationSec: 0.06, contourHz: [5600, 6000, 4900], gain: 0.45, pauseSec: 0.05 },
    { durationSec: 0.06, contourHz: [5600, 6000, 4900], gain: 0.5, pauseSec: 0.05 },
    { durationSec: 0.18, contourHz: [3900, 3750, 3700], gain: 0.7, pauseSec: 0.11 },
  ],
  4,
);

/** メジロ: a fast warble of slurred notes. */
export const WHITE_EYE_CALL = repeatSyllables(
  [
    { durationSec: 0.13, contourHz: [4600, 3000], gain: 0.7, pauseSec: 0.04 },
    { durationSec: 0.08, contourHz: [2800, 3900], gain: 0.6, pauseSec: 0.03 },
    { durationSec: 0.15, contourHz: [3300, 4700, 3100], gain: 0.8, pauseSec: 0.05 },
    { durationSec: 0.07, contourHz: [5000, 3600], gain: 0.5, pauseSec: 0.03 },
    { durationSec: 0.17, contourHz: [3600, 2700, 3400, 2600], gain: 0.75, pauseSec: 0.07 },
  ],
  3,
);

/** コマドリ: one high note, then a trill (ヒンカラカラ). */
export const JAPANESE_ROBIN_CALL: readonly Syllable[] = [
  { durationSec: 0.2, contourHz: [3500, 3800], gain: 0.6, pauseSec: 0.06 },
  ...repeatSyllables(
    [{ durationSec: 0.055, contourHz: [3300, 2300, 2600], gain: 0.8, pauseSec: 0.022 }],
    14,
  ),
];
