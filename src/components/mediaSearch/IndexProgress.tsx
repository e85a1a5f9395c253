import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { getErrorCodeText } from '../../common';
import { Notice } from '../../design';
import { MEDIA_SEARCH_ERROR_TEXTS, type PhotoCounts } from '../../mediaSearch';
import { useActionRunner, useRuntime } from '../../state';
import { CountedProgress } from './CountedProgress';

/** Shows nothing once every photo is indexed. */
export function IndexProgress({
  counts,
  isPaused,
}: {
  counts: PhotoCounts;
  isPaused: boolean;
}): ReactElement | null {
  const { photoIndexer } = useRuntime().mediaSearch;
  const runAction = useActionRunner();
  const errorCode = useStore(photoIndexer.store, state => state.errorCode);
  if (errorCode) {
    return (
      <Notice
        text={`Indexing stopped. ${getErrorCodeText(errorCode, MEDIA_SEARCH_ERROR_TEXTS)}`}
        action={{ label: 'Try again', onPress: photoIndexer.refreshIndex }}
      />
    );
  }
  if (counts.pending === 0) return null;
  const doneCount = counts.indexed + counts.skipped;
  return (
    <CountedProgress
      title={isPaused ? 'Paused' : 'Indexing'}
      doneCount={doneCount}
      totalCount={doneCount + counts.pending}
      unit="photos"
      isRunning={!isPaused}
      action={{
        label: isPaused ? 'Resume' : 'Pause',
        onPress: () => runAction(() => photoIndexer.setPaused(!isPaused)),
      }}
    />
  );
}
