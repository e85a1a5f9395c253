import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount, getErrorCodeText } from '../../common';
import { Notice } from '../../design';
import { MEDIA_SEARCH_ERROR_TEXTS, type PhotoCounts } from '../../mediaSearch';
import { useActionRunner, useRuntime } from '../../state';
import { ProgressCard } from './ProgressCard';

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
    <ProgressCard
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

/** Says which photos a search leaves out. */
export function CoverageNotices({ counts }: { counts: PhotoCounts }): ReactElement {
  const { photoIndexer } = useRuntime().mediaSearch;
  const runAction = useActionRunner();
  const isLimited = useStore(photoIndexer.store, state => state.access === 'limited');
  return (
    <>
      {isLimited && (
        <Notice
          tone="accent"
          icon="image-lock-outline"
          text="Atoll sees only the photos that you selected."
          action={{ label: 'Choose more', onPress: () => runAction(photoIndexer.chooseMorePhotos) }}
        />
      )}
      {counts.skipped > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={`${formatCount(counts.skipped, 'photo')} skipped: only in the cloud, or unreadable.`}
          action={{ label: 'Retry', onPress: () => runAction(photoIndexer.retrySkippedPhotos) }}
        />
      )}
    </>
  );
}
