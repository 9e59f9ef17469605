import { computeMean, computeStandardDeviation } from '~/domain/audio/signal/statistics';
import { calculateSum } from '~/domain/statistics';

const ITERATION_COUNT = 200;
const LEARNING_RATE = 1;
const MOMENTUM = 0.9;
const L2_PENALTY = 0.003;

export interface Observation {
  inputs: number[];
  isPositive: boolean;
  /** The weights of all observations sum to 1. */
  weight: number;
}

export interface Regression {
  bias: number;
  coefficients: number[];
}

/** The first coefficient is the bias, which is not penalised. */
function computeGradient(observations: readonly Observation[], coefficients: number[]): number[] {
  const gradient = coefficients.map((value, index) => (index === 0 ? 0 : L2_PENALTY * value));
  for (const { inputs, isPositive, weight } of observations) {
    const logOdds = inputs.reduce((sum, input, index) => sum + input * coefficients[index], 0);
    const error = weight * (1 / (1 + Math.exp(-logOdds)) - Number(isPositive));
    inputs.forEach((input, index) => (gradient[index] += error * input));
  }
  return gradient;
}

function descendGradient(observations: readonly Observation[]): number[] {
  let coefficients = observations[0].inputs.map(() => 0);
  let velocity = coefficients;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = computeGradient(observations, coefficients);
    velocity = velocity.map((value, index) => MOMENTUM * value - LEARNING_RATE * gradient[index]);
    coefficients = coefficients.map((value, index) => value + velocity[index]);
  }
  return coefficients;
}

/** Fits on standardised inputs, and returns coefficients in the inputs' own units. */
export function fitLogisticRegression(observations: readonly Observation[]): Regression {
  const columns = observations[0].inputs.map((_, index) =>
    observations.map(({ inputs }) => inputs[index]),
  );
  const means = columns.map(computeMean);
  const scales = columns.map((column) => computeStandardDeviation(column) || 1);
  const [intercept, ...slopes] = descendGradient(
    observations.map(({ inputs, isPositive, weight }) => ({
      inputs: [1, ...inputs.map((input, index) => (input - means[index]) / scales[index])],
      isPositive,
      weight,
    })),
  );
  const coefficients = slopes.map((slope, index) => slope / scales[index]);
  const bias = intercept - calculateSum(coefficients.map((value, index) => value * means[index]));
  return { bias, coefficients };
}
