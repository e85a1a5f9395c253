const MAX_FRAME_COUNT = 1800;

/** One second up to half an hour of video, and whole seconds beyond that. */
export function getSampleIntervalSec(durationSec: number): number {
  return Math.max(1, Math.ceil(durationSec / MAX_FRAME_COUNT));
}

/** Starts at 0, so a video shorter than a second has one frame. */
export function listSampleTimesSec(durationSec: number): number[] {
  const intervalSec = getSampleIntervalSec(durationSec);
  return Array.from(
    { length: Math.max(1, Math.ceil(durationSec / intervalSec)) },
    (_value, index) => index * intervalSec
  );
}
