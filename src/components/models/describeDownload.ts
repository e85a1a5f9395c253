import { formatBytes, formatTimeLeft } from '../../common';
import type { DownloadProgress, Model } from '../../models';

export function describeDownloadAmount(model: Model, downloadedBytes: number): string {
  const amount = `${formatBytes(downloadedBytes)} of ${formatBytes(model.sizeBytes)}`;
  if (model.status === 'downloading') return amount;
  return `${model.status === 'failed' ? 'Failed' : 'Paused'} at ${amount}`;
}

export function describeDownloadSpeed(
  model: Model,
  progress: DownloadProgress | undefined
): string {
  if (progress?.isVerifying) return 'Checking the file…';
  if (!progress?.bytesPerSecond) return 'Connecting…';
  const secondsLeft = (model.sizeBytes - progress.downloadedBytes) / progress.bytesPerSecond;
  return `${formatBytes(progress.bytesPerSecond)}/s · ${formatTimeLeft(secondsLeft)}`;
}
