import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../common';
import { photos as photosTable } from '../../database/schema/mediaSearch';
import { MessageCard, Section, Spinner } from '../../design';
import { listNewestPhotos, type PhotoCounts } from '../../mediaSearch';
import { useLiveQuery, useRuntime } from '../../state';
import { CoverageNotices } from './CoverageNotices';
import { ExampleQueries } from './ExampleQueries';
import { PhotoGrid } from './PhotoGrid';
import { VideoFinderLink } from './VideoFinderLink';

const RECENT_PHOTO_COUNT = 60;
const EXAMPLES = ['beach', 'sunset', 'city at night', 'snow', 'pink flowers', 'birthday cake'];

function EmptyLibrary(): ReactElement | null {
  const { isScanning, errorCode } = useStore(useRuntime().mediaSearch.photoIndexer.store);
  if (errorCode) return null;
  if (isScanning) return <Spinner label="Looking for photos" />;
  return (
    <MessageCard
      icon="image-multiple-outline"
      title="No photos yet"
      message="Photos that you take or save become searchable here."
    />
  );
}

/** What Media Search shows before the user types. */
export function LibraryOverview({
  counts,
  onSelectExample,
}: {
  counts: PhotoCounts;
  onSelectExample(text: string): void;
}): ReactElement {
  const { data: photos = [] } = useLiveQuery(['recentPhotos'], [photosTable], database =>
    listNewestPhotos(database, 'indexed', RECENT_PHOTO_COUNT)
  );
  const isEmpty = counts.indexed + counts.pending + counts.skipped === 0;
  const header = (
    <>
      <CoverageNotices counts={counts} />
      {isEmpty ? (
        <EmptyLibrary />
      ) : (
        <ExampleQueries examples={EXAMPLES} onSelect={onSelectExample} />
      )}
      <VideoFinderLink />
      {photos.length > 0 && (
        <Section title={`Recent · ${formatCount(counts.indexed, 'photo')} searchable`} />
      )}
    </>
  );
  return <PhotoGrid photos={photos} header={header} />;
}
