import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../common';
import { Notice } from '../../design';
import type { PhotoCounts } from '../../mediaSearch';
import { useActionRunner, useRuntime } from '../../state';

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
