import { useState, type ReactElement } from 'react';
import { photos as photosTable } from '../../database/schema/mediaSearch';
import { Button, EmptyState, LoadingState, Section } from '../../design';
import { searchPhotos } from '../../mediaSearch';
import { useLiveQuery } from '../../state';
import { PhotoGrid } from './PhotoGrid';
import type { TextQuery } from './useSearchQuery';

interface PhotoResultsProps {
  query: TextQuery;
  isIndexComplete: boolean;
}

/** Searches again after each indexed batch. Give it a `key` for each query. */
export function PhotoResults({ query, isIndexComplete }: PhotoResultsProps): ReactElement {
  const [showsWeakMatches, setShowsWeakMatches] = useState(false);
  const { data: matches } = useLiveQuery(
    ['photoMatches', query.modelId, query.text],
    [photosTable],
    database => searchPhotos(database, query)
  );
  if (!matches) return <LoadingState />;

  const goodPhotos = matches.filter(match => match.isGoodMatch).map(match => match.photo);
  const weakPhotos = matches.filter(match => !match.isGoodMatch).map(match => match.photo);
  const canShowMore = !showsWeakMatches && weakPhotos.length > 0;

  if (goodPhotos.length === 0 && (!showsWeakMatches || weakPhotos.length === 0)) {
    return (
      <EmptyState
        icon="image-search-outline"
        title={isIndexComplete ? 'No good match' : 'No good match yet'}
        message={
          isIndexComplete
            ? `No photo looks like “${query.text}”. Try other words for what you can see in it.`
            : 'Some photos aren’t indexed yet. Matches appear here as they are found.'
        }
      >
        {canShowMore && (
          <Button
            variant="secondary"
            label="Show closest photos"
            onPress={() => setShowsWeakMatches(true)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <PhotoGrid
      photos={showsWeakMatches ? [...goodPhotos, ...weakPhotos] : goodPhotos}
      header={<Section title={goodPhotos.length > 0 ? 'Best matches first' : 'Closest photos'} />}
      footer={
        canShowMore ? (
          <Button
            variant="link"
            label="Show weaker matches"
            onPress={() => setShowsWeakMatches(true)}
          />
        ) : null
      }
    />
  );
}
