/** The detector's decision thresholds. Each name ends in its unit; scores are log-odds. */
export const THRESHOLDS = {
  // Noise floor: the mean spectrum of the quietest probes of the last `floorWindowSec`.
  floorWindowSec: 20,
  floorQuantile: 0.1,
  floorToleranceDb: 1.5,

  // Frames. The signal-to-noise ratio of steady noise deviates by about 0.5 dB.
  audibleSnrDb: 2,
  /** A frame this far above its block's median is analysed even if the probe missed it. */
  impulseRiseDb: 9,
  voicedHarmonicity: 0.37,
  minSpeechPitchHz: 85,
  maxSpeechPitchHz: 360,
  /** Pitch change between consecutive frames. */
  minGlideOctaves: 0.006,
  maxGlideOctaves: 0.12,

  // Bursts. Each range extends down from the burst's peak.
  minBurstSnrDb: 4,
  burstRangeDb: 22,
  activeRangeDb: 20,
  /** Longer than the closure of a geminate consonant. */
  maxPauseSec: 0.35,
  /** Half a frame short of 6 s, so that rounding never decides where a burst ends. */
  maxBurstSec: 5.99,
  /** In a longer burst the pulse ends at half the peak's height above the burst's background. */
  longBurstSec: 3,
  minPulseRangeDb: 6,
  maxPulseRangeDb: 13,

  // Snore: three periodic low-frequency bursts within 30 s.
  minSnoreScore: 1,
  minSnoreSec: 0.25,
  maxSnoreSec: 4,
  minSnoreLowFrequencyShare: 0.2,
  minSnoreCount: 3,
  snoreWindowSec: 30,
  minBreathPeriodSec: 2,
  /** Allows one silent breath between two snores. */
  maxSnorePeriodRatio: 2.5,

  // Talk: a voice-band burst of more than 1 s.
  minTalkScore: 1.5,
  minTalkSec: 1,
  minTalkVoiceBandShare: 0.25,

  // Movement: a short, unvoiced, broadband rustle.
  minMovementScore: -1,
  minMovementSec: 0.25,

  // Noise: any other sound, except breathing, that is 15 dB above the baseline.
  minBreathScore: -1.5,
  baselineWindowSec: 600,
  noiseOverBaselineDb: 15,
  /** After an appliance starts, the baseline lags for minutes; the recent median does not. */
  recentWindowSec: 30,
  noiseOverRecentDb: 10,

  // Merging of talk, movement and noise bursts into one sound.
  maxSoundGapSec: 2,
  maxSoundSec: 30,
} as const;
