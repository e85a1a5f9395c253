import RNFS from 'react-native-fs';
import { subscribeToAbort } from '../common';
import {
  HttpError,
  type Downloader,
  type DownloadRequest,
  type HttpHeaders,
  type HttpResponseHead,
} from '../native';
import { resolvePath } from './phonePaths';

const NATIVE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 250;
/** Added to the response headers by the react-native-fs patch. */
const FINAL_URL_HEADER = 'x-rnfs-final-url';

function downloadToFile({
  url,
  headers,
  destinationPath,
  signal,
  onProgress,
}: DownloadRequest): Promise<HttpResponseHead> {
  let unsubscribe: () => void;
  return new Promise<HttpResponseHead>((resolve, reject) => {
    let responseHeaders: HttpHeaders = {};
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: resolvePath(destinationPath),
      headers,
      cacheable: false,
      connectionTimeout: NATIVE_TIMEOUT_MS,
      readTimeout: NATIVE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin(response) {
        responseHeaders = Object.fromEntries(
          Object.entries(response.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value])
        );
      },
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // On iOS a dropped connection can fire only this callback, and leave `promise` pending.
      resumable: () =>
        reject(new HttpError('connection_failed', `Download ${jobId} was interrupted`)),
    });
    promise.then(
      ({ statusCode }) =>
        resolve({
          status: statusCode,
          url: responseHeaders[FINAL_URL_HEADER] ?? url,
          headers: responseHeaders,
        }),
      reject
    );
    unsubscribe = subscribeToAbort(signal, () => {
      RNFS.stopDownload(jobId);
      reject(new HttpError('aborted', `Download ${jobId} was aborted by its signal`));
    });
  }).finally(() => unsubscribe());
}

export function createPhoneDownloader(): Downloader {
  return { downloadToFile };
}
