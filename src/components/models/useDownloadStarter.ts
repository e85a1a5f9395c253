import { useState } from 'react';
import { formatBytes, getErrorCode } from '../../common';
import { useDialogs } from '../../design';
import { DOWNLOAD_ERROR_TEXTS, type DownloadOptions } from '../../models';
import { useActionRunner } from '../../state';

type DownloadOperation = (options: DownloadOptions) => Promise<unknown>;

interface DownloadStarter {
  isStarting: boolean;
  /** Runs `operation`, asks first if it would use mobile data, and shows a failure. */
  beginDownload(sizeBytes: number, operation: DownloadOperation): void;
}

export function useDownloadStarter(): DownloadStarter {
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(DOWNLOAD_ERROR_TEXTS);
  const [isStarting, setIsStarting] = useState(false);

  async function runWithConsent(sizeBytes: number, operation: DownloadOperation): Promise<void> {
    try {
      await operation({});
    } catch (error) {
      if (getErrorCode(error) !== 'mobile_data') throw error;
      const isConfirmed = await confirmAction({
        title: 'Use mobile data?',
        message: `You’re not on Wi-Fi. This download uses about ${formatBytes(sizeBytes)} of your data plan.`,
        confirmLabel: 'Use mobile data',
      });
      if (isConfirmed) await operation({ allowsMobileData: true });
    }
  }

  return {
    isStarting,
    beginDownload(sizeBytes, operation) {
      setIsStarting(true);
      runAction(() => runWithConsent(sizeBytes, operation).finally(() => setIsStarting(false)));
    },
  };
}
