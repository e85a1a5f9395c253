const WINDOW_MS = 8000;
const MIN_DURATION_MS = 1000;

/** Returns a function that takes each new byte total, and returns the recent bytes per second. */
export function createSpeedMeter(): (totalBytes: number, nowMs: number) => number | null {
  let samples: { totalBytes: number; nowMs: number }[] = [];
  return (totalBytes, nowMs) => {
    samples = [
      ...samples.filter(sample => nowMs - sample.nowMs <= WINDOW_MS),
      { totalBytes, nowMs },
    ];
    const durationMs = nowMs - samples[0].nowMs;
    const addedBytes = totalBytes - samples[0].totalBytes;
    return durationMs >= MIN_DURATION_MS && addedBytes > 0
      ? (addedBytes / durationMs) * 1000
      : null;
  };
}
