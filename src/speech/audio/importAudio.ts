import { assertNotAborted } from '../../common';
import { SAMPLE_RATE, type PickedFile } from '../../native';
import type { SpeechDependencies } from '../speechDependencies';
import { SpeechError } from '../speechErrors';
import { mixToMono } from './samples';
import { openWavReader, readDurationSec } from './wavReader';
import { appendWavSamples, createWavFile } from './wavWriter';

/** `FileSystem.readBytes` takes no larger offset. */
const MAX_FILE_BYTES = 2 ** 31;
const DECODER_MEMORY_RATIO = 0.2;
/** Two channels of floats, which the decoder holds twice while it separates them. */
const DECODED_BYTES_PER_SECOND = SAMPLE_RATE * 4 * 2 * 2;
const WRITE_BLOCK_LENGTH = 4 * SAMPLE_RATE;

function getMaxCompressedSec(totalMemoryBytes: number): number {
  return (totalMemoryBytes * DECODER_MEMORY_RATIO) / DECODED_BYTES_PER_SECOND;
}

function assertFileSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes >= MAX_FILE_BYTES) {
    throw new SpeechError(
      'audio_too_large',
      `sizeBytes is ${sizeBytes}, expected below ${MAX_FILE_BYTES}`
    );
  }
}

function throwUnreadable(error: unknown): never {
  throw new SpeechError('audio_unreadable', `The decoder failed: ${error}`);
}

async function convertToWav(
  { audioDecoder, device, fileSystem }: SpeechDependencies,
  sourcePath: string,
  wavPath: string,
  signal: AbortSignal
): Promise<void> {
  const durationSec = await audioDecoder.readDurationSec(sourcePath).catch(throwUnreadable);
  // Without a duration, nothing bounds the memory that decoding takes.
  if (!(durationSec > 0)) throwUnreadable(`durationSec is ${durationSec}`);
  const maxSec = getMaxCompressedSec(await device.getTotalMemoryBytes());
  if (durationSec > maxSec)
    throw new SpeechError(
      'audio_too_long',
      `durationSec is ${durationSec}, expected at most ${maxSec}`
    );

  const channels = await audioDecoder.decodeChannels(sourcePath).catch(throwUnreadable);
  await createWavFile(fileSystem, wavPath, channels[0].length);
  for (let index = 0; index < channels[0].length; index += WRITE_BLOCK_LENGTH) {
    assertNotAborted(signal);
    await appendWavSamples(fileSystem, wavPath, mixToMono(channels, index, WRITE_BLOCK_LENGTH));
  }
}

/** Stores `file` at `wavPath` as uncompressed WAV, and returns its duration in seconds. */
export async function importAudio(
  dependencies: SpeechDependencies,
  file: PickedFile,
  wavPath: string,
  signal: AbortSignal
): Promise<number> {
  const { filePicker, fileSystem } = dependencies;
  assertFileSize(file.sizeBytes);
  // The phone's decoder chooses its codec by the extension.
  const extension = /\.(\w{1,5})$/.exec(file.name)?.[1].toLowerCase() ?? 'm4a';
  const sourcePath = `${wavPath}.source.${extension}`;
  try {
    await filePicker.copyPickedFile(file, sourcePath);
    assertFileSize(await fileSystem.getFileSize(sourcePath));
    if (await openWavReader(fileSystem, sourcePath)) await fileSystem.moveFile(sourcePath, wavPath);
    else await convertToWav(dependencies, sourcePath, wavPath, signal);
    assertNotAborted(signal);
    const durationSec = await readDurationSec(fileSystem, wavPath);
    if (durationSec === 0) throw new SpeechError('audio_empty', `${wavPath} has no samples`);
    return durationSec;
  } catch (error) {
    await fileSystem.deletePath(wavPath);
    throw error;
  } finally {
    await fileSystem.deletePath(sourcePath);
  }
}
