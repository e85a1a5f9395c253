// Corresponds to EulerDiscreteScheduler in diffusers, with scaled-linear betas and trailing spacing.

const TRAINING_STEP_COUNT = 1000;
const FIRST_BETA = 0.00085;
const LAST_BETA = 0.012;

export interface EulerStep {
  timestep: number;
  sigma: number;
}

interface SamplerCallbacks {
  predictNoise(scaledLatent: Float32Array, timestep: number): Promise<Float32Array>;
  /** Receives the estimate of the final latent after each step. */
  onStep(denoised: Float32Array, finishedStepCount: number): Promise<void>;
}

export function listEulerSteps(stepCount: number): EulerStep[] {
  let signalVariance = 1;
  const sigmas = Array.from({ length: TRAINING_STEP_COUNT }, (_value, timestep) => {
    const position = timestep / (TRAINING_STEP_COUNT - 1);
    signalVariance *=
      1 - (Math.sqrt(FIRST_BETA) * (1 - position) + Math.sqrt(LAST_BETA) * position) ** 2;
    return Math.sqrt((1 - signalVariance) / signalVariance);
  });
  return Array.from({ length: stepCount }, (_value, stepIndex) => {
    const timestep = Math.round(TRAINING_STEP_COUNT * (1 - stepIndex / stepCount)) - 1;
    return { timestep, sigma: sigmas[timestep] };
  });
}

export async function sampleLatent(
  initialNoise: Float32Array,
  stepCount: number,
  { predictNoise, onStep }: SamplerCallbacks
): Promise<Float32Array> {
  const steps = listEulerSteps(stepCount);
  let latent = initialNoise.map(value => value * steps[0].sigma);
  for (const [stepIndex, { timestep, sigma }] of steps.entries()) {
    const inputScale = 1 / Math.sqrt(sigma ** 2 + 1);
    const noise = await predictNoise(
      latent.map(value => value * inputScale),
      timestep
    );
    const denoised = latent.map((value, index) => value - sigma * noise[index]);
    const nextSigma = steps[stepIndex + 1]?.sigma ?? 0;
    latent = denoised.map((value, index) => value + nextSigma * noise[index]);
    await onStep(denoised, stepIndex + 1);
  }
  return latent;
}
