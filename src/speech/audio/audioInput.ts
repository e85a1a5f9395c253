import { Mutex } from 'async-mutex';
import type { Capture, CaptureOptions } from '../../native';
import type { SpeechDependencies } from '../speechDependencies';
import { SpeechError } from '../speechErrors';

/** The one owner of the microphone. */
export interface AudioInput {
  /**
   * Keeps the screen on until the capture is released. A call, the background or a newer capture
   * releases it, and then calls `onInterruption`.
   */
  startCapture(options: CaptureOptions): Promise<Capture>;
}

export function createAudioInput(
  { appLifecycle, keepAwake, microphone }: SpeechDependencies,
  stopReading: () => void
): AudioInput {
  const mutex = new Mutex();
  let interruptCurrent: (() => Promise<void>) | undefined;

  async function startCapture({
    mode,
    onSamples,
    onInterruption,
  }: CaptureOptions): Promise<Capture> {
    stopReading();
    await interruptCurrent?.();
    let released: Promise<void> | undefined;
    const result = await microphone.startCapture({
      mode,
      onSamples: samples => {
        if (!released) onSamples(samples);
      },
      onInterruption: () => interruptCurrent?.(),
    });
    if (result.status !== 'started') {
      throw new SpeechError(
        `microphone_${result.status}`,
        `startCapture returned status "${result.status}"`
      );
    }

    const { capture } = result;
    const allowSleep = keepAwake.keepScreenAwake();
    const unsubscribe = appLifecycle.subscribe(({ isForeground }, previous) => {
      if (previous.isForeground && !isForeground) void interruptCapture();
    });

    function releaseCapture(): Promise<void> {
      if (!released) {
        unsubscribe();
        allowSleep();
      }
      // A capture that the system has already ended can fail to stop, which leaves nothing to do.
      released ??= capture.release().catch(() => undefined);
      return released;
    }

    function interruptCapture(): Promise<void> {
      if (released) return released;
      const releasing = releaseCapture();
      onInterruption();
      return releasing;
    }

    interruptCurrent = interruptCapture;
    return { cancelsEcho: capture.cancelsEcho, release: releaseCapture };
  }

  return { startCapture: options => mutex.runExclusive(() => startCapture(options)) };
}
