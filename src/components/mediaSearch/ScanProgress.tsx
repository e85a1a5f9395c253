import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../../common';
import { Notice } from '../../design';
import { MEDIA_SEARCH_ERROR_TEXTS, type Video } from '../../mediaSearch';
import type { PickedFile } from '../../native';
import { useRuntime } from '../../state';
import { CountedProgress } from './CountedProgress';

export function ScanProgress({
  video,
  file,
  frameCount,
}: {
  video: Video;
  file: PickedFile;
  frameCount: number;
}): ReactElement {
  const { momentFinder } = useRuntime().mediaSearch;
  const { isWorking, errorCode } = useStore(momentFinder.store);
  const continueSampling = (): Promise<void> => momentFinder.sampleVideo(file);
  if (errorCode)
    return (
      <Notice
        text={getErrorCodeText(errorCode, MEDIA_SEARCH_ERROR_TEXTS)}
        action={{ label: 'Try again', onPress: continueSampling }}
      />
    );
  return (
    <CountedProgress
      title={isWorking ? 'Scanning' : 'Stopped'}
      doneCount={video.sampledCount}
      totalCount={frameCount}
      unit="frames"
      isRunning={isWorking}
      action={
        isWorking
          ? { label: 'Cancel', onPress: momentFinder.cancelSampling }
          : { label: 'Resume', onPress: continueSampling }
      }
    />
  );
}
