/** The detector's decision thresholds. Each name ends in its unit; scores are log-odds. */
export const THRESHOLDS = {
  // Noise floor: the mean spectrum of the quietest probes of the last 20 s.
  floorProbeCount: 100,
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
  minSnoreScore: 0.75,
  minSnoreSec: 0.25,
  maxSnoreSec: 4,
  minSnoreLowFrequencyShare: 0.2,
  minSnoreCount: 3,
  snoreWindowSec: 30,
  minBreathPeriodSec: 2,
  maxBreathPeriodSec: 10,
  /** Allows one silent breath between two snores. */
  maxSnorePeriodRatio: 2.5,

  // Talk: a voice-band burst of more than 1 s.
  minTalkScore: 2,
  minTalkSec: 1,
  minTalkVoiceBandShare: 0.25,

  // Movement: a short, unvoiced, broadband rustle.
  minMovementScore: -1.4,
  /** A rustle that scores this much higher as breathing is breathing. */
  maxBreathLeadScore: 1.5,
  maxMovementVoicedShare: 0.5,
  minMovementSec: 0.25,
  maxMovementSec: 12,

  // Breathing gives no event.
  minBreathScore: -0.8,
  /** Applies while breathing is audible, because breaths come in series. */
  minNextBreathScore: -2.4,

  // Noise: any other sound that is 15 dB above the baseline.
  baselineWindowSec: 600,
  noiseOverBaselineDb: 15,
  /** After an appliance starts, the baseline lags for minutes; the recent median does not. */
  recentWindowSec: 30,
  noiseOverRecentDb: 10,

  // Merging of talk, movement and noise bursts into one sound.
  maxSoundGapSec: 2,
  maxSoundSec: 30,

  // The app's own playback.
  playbackProbeShare: 0.6,
  playbackFloorMarginDb: 1,
  /** The noise floor needs this long to learn a sound. An alarm fades in for 20 s first. */
  ambientSettlingSec: 15,
  alarmSettlingSec: 35,
  /** Covers the output latency and the room's reverberation. */
  playbackTailSec: 1,
  soundOverPlaybackDb: 10,
  /** A snore with this much flutter counts at any level. A roll of thunder stays below 0.2. */
  snoreOverPlaybackFlutter: 0.3,
} as const;
