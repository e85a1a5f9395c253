import { useState, type ReactElement } from 'react';
import { getErrorCode } from '../../common';
import { createCatalogRequest, type CatalogEntry, type DownloadOptions } from '../../models';
import { useRuntime } from '../../state';
import { HubAccessSheet } from './hub/HubAccessSheet';
import { useDownloadStarter } from './useDownloadStarter';

interface CatalogDownload {
  isStarting: boolean;
  /** Render this. It asks for a token after the hub has refused access. */
  accessSheet: ReactElement | null;
  downloadEntry(): void;
}

interface CatalogDownloadOptions {
  /** The size that the question about mobile data names. Defaults to that of the entry. */
  sizeBytes?: number;
  onStarted?(options: DownloadOptions): Promise<void>;
}

export function useCatalogDownload(
  entry: CatalogEntry,
  { sizeBytes = entry.sizeBytes, onStarted }: CatalogDownloadOptions = {}
): CatalogDownload {
  const { modelDownloads } = useRuntime();
  const { isStarting, beginDownload } = useDownloadStarter();
  const [isAskingForToken, setIsAskingForToken] = useState(false);

  function requestDownload(isGated: boolean): void {
    beginDownload(sizeBytes, async options => {
      try {
        await modelDownloads.startDownload({ ...createCatalogRequest(entry), isGated }, options);
      } catch (error) {
        if (getErrorCode(error) !== 'access_denied') throw error;
        return setIsAskingForToken(true);
      }
      await onStarted?.(options);
    });
  }

  return {
    isStarting,
    downloadEntry: () => requestDownload(false),
    accessSheet: isAskingForToken ? (
      <HubAccessSheet
        repoId={entry.repoId}
        onSaved={() => requestDownload(true)}
        onClose={() => setIsAskingForToken(false)}
      />
    ) : null,
  };
}
