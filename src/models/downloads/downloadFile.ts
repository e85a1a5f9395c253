import { assertNotAborted, getErrorCode } from '../../common';
import { waitForDelay } from '../../network';
import { getModelFilePath } from '../modelStorage';
import { DownloadError } from './downloadErrors';
import { downloadSegment, type FileTarget } from './downloadSegment';
import { getPartialPath } from './downloadStorage';
import type { DownloadContext } from './downloadTypes';

/** An interruption loses the segment in flight, so a segment should take about this long. */
const SEGMENT_DURATION_MS = 1000;
const MAX_SEGMENT_GROWTH = 4;
const TRANSIENT_ERROR_CODES = [
  'connection_failed',
  'timeout',
  'hub_unavailable',
  'invalid_response',
];

export interface FileListener {
  /** `fileBytes` includes the segment in flight. */
  onProgress(fileBytes: number): void;
  onSegmentStored(fileBytes: number): Promise<void>;
  onVerify(): void;
}

function isRetryable(error: unknown, retryCount: number): boolean {
  const code = getErrorCode(error);
  // The hub sometimes answers one spurious 403.
  return TRANSIENT_ERROR_CODES.includes(code) || (code === 'access_denied' && retryCount === 0);
}

async function fillPartialFile(
  context: DownloadContext,
  target: FileTarget,
  listener: FileListener
): Promise<void> {
  const { fileSystem, policy, signal } = context;
  const { sizeBytes } = target.file;
  const partialPath = getPartialPath(target.modelId, target.fileIndex);
  let segmentBytes = policy.minSegmentBytes;
  let retryCount = 0;

  for (;;) {
    const startOffset = (await fileSystem.getFileSize(partialPath)) ?? 0;
    await listener.onSegmentStored(startOffset);
    assertNotAborted(signal);
    if (startOffset >= sizeBytes) return;

    const startedAt = Date.now();
    let retryAfterMs = 0;
    try {
      await downloadSegment(context, target, {
        startOffset,
        length: Math.min(segmentBytes, sizeBytes - startOffset),
        onProgress: receivedBytes =>
          listener.onProgress(Math.min(startOffset + receivedBytes, sizeBytes)),
        onRetryAfter: delayMs => (retryAfterMs = delayMs),
      });
      retryCount = 0;
      const growth = Math.min(
        SEGMENT_DURATION_MS / Math.max(Date.now() - startedAt, 1),
        MAX_SEGMENT_GROWTH
      );
      segmentBytes = Math.min(
        Math.max(Math.round(segmentBytes * growth), policy.minSegmentBytes),
        policy.maxSegmentBytes
      );
    } catch (error) {
      if (retryCount === policy.retryDelaysMs.length || !isRetryable(error, retryCount))
        throw error;
      await waitForDelay(Math.max(policy.retryDelaysMs[retryCount], retryAfterMs), signal);
      retryCount++;
      segmentBytes = policy.minSegmentBytes;
    }
  }
}

/** Continues from what is on disk, and gives the file its final path once SHA-256 matches. */
export async function downloadFile(
  context: DownloadContext,
  target: FileTarget,
  listener: FileListener
): Promise<void> {
  const { fileSystem } = context;
  const filePath = getModelFilePath(target.modelId, target.fileIndex);
  const partialPath = getPartialPath(target.modelId, target.fileIndex);
  if ((await fileSystem.getFileSize(filePath)) !== null) return;

  // Creates the partial file, which an empty hub file would otherwise never get.
  await fileSystem.appendBytes(partialPath, new Uint8Array(0));
  await fillPartialFile(context, target, listener);

  listener.onVerify();
  const sha256 = await fileSystem.computeSha256(partialPath);
  if (sha256 !== target.file.sha256) {
    await fileSystem.deletePath(partialPath);
    throw new DownloadError(
      'checksum_mismatch',
      `sha256 is ${sha256}, expected ${target.file.sha256}`
    );
  }
  await fileSystem.moveFile(partialPath, filePath);
}
