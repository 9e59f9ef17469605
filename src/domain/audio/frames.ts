import { calculateSum } from '~/domain/statistics';
import { convertPowerToDb } from './signal/decibels';
import { createPitchEstimator, NO_PITCH, type Pitch } from './signal/pitch';
import { createSpectrumAnalyzer, type Spectrum, sumBandPowers } from './signal/spectrum';
import { THRESHOLDS } from './thresholds';

const { max } = Math;

/** Share of the noise floor that spectral subtraction leaves in a band. */
const RESIDUAL_FLOOR_SHARE = 0.3;

/** 40 ms of input. Consecutive frames overlap by half. */
export interface Frame extends Pitch {
  startSec: number;
  /** RMS level of the input, noise floor included. */
  levelDbfs: number;
  /** Samples at the analysis rate. */
  samples: Float64Array;
  binPowers: Spectrum;
  floorPowers: Spectrum;
  /** Power of each band after subtraction of the noise floor. */
  bandPowers: Spectrum;
  /** Sum of `bandPowers`. */
  power: number;
  /** Signal-to-noise ratio, averaged over the bands. */
  snrDb: number;
  isAudible: boolean;
}

type FrameInput = Pick<Frame, 'startSec' | 'levelDbfs' | 'samples' | 'floorPowers'>;

export function measureSnrDb(bandPowers: Spectrum, floorPowers: Spectrum): number {
  let sum = 0;
  for (let band = 0; band < bandPowers.length; band++) sum += bandPowers[band] / floorPowers[band];
  return convertPowerToDb(sum / bandPowers.length);
}

function subtractFloor(bandPowers: Spectrum, floorPowers: Spectrum): Spectrum {
  return bandPowers.map((power, band) =>
    max(power - floorPowers[band], RESIDUAL_FLOOR_SHARE * floorPowers[band]),
  );
}

export function createFrameAnalyzer(): (input: FrameInput) => Frame {
  const computeBinPowers = createSpectrumAnalyzer();
  const estimatePitch = createPitchEstimator();
  return ({ startSec, levelDbfs, samples, floorPowers }) => {
    const binPowers = computeBinPowers(samples);
    const inputPowers = sumBandPowers(binPowers);
    const bandPowers = subtractFloor(inputPowers, floorPowers);
    const snrDb = measureSnrDb(inputPowers, floorPowers);
    const isAudible = snrDb >= THRESHOLDS.audibleSnrDb;
    const { harmonicity, pitchHz } = isAudible ? estimatePitch(binPowers, floorPowers) : NO_PITCH;
    const power = calculateSum(bandPowers);
    return {
      startSec,
      levelDbfs,
      samples,
      binPowers,
      floorPowers,
      bandPowers,
      power,
      snrDb,
      isAudible,
      harmonicity,
      pitchHz,
    };
  };
}
