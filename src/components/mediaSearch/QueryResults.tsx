import type { ReactElement } from 'react';
import { getErrorText } from '../../common';
import { Button, EmptyState, LoadingState } from '../../design';
import { MEDIA_SEARCH_ERROR_TEXTS } from '../../mediaSearch';
import { useSearchQuery, type TextQuery } from './useSearchQuery';

interface QueryResultsProps {
  text: string;
  modelId: string;
  renderResults(query: TextQuery): ReactElement;
}

export function QueryResults({ text, modelId, renderResults }: QueryResultsProps): ReactElement {
  const { data: query, error, refetch } = useSearchQuery(text, modelId);
  if (query) return renderResults(query);
  if (!error) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t search"
      message={getErrorText(error, MEDIA_SEARCH_ERROR_TEXTS)}
    >
      <Button label="Search again" onPress={refetch} />
    </EmptyState>
  );
}
