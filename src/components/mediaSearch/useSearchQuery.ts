import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { SearchQuery } from '../../mediaSearch';
import { useRuntime } from '../../state';

const DEBOUNCE_MS = 300;

export type TextQuery = SearchQuery & { text: string };

/** Embeds `text` once the user stops typing, and keeps the previous query until then. */
export function useSearchQuery(text: string, modelId: string): UseQueryResult<TextQuery> {
  const { mediaSearch } = useRuntime();
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['searchQuery', modelId, debouncedText],
    queryFn: async ({ signal }) => ({
      ...(await mediaSearch.embedQuery(debouncedText, signal)),
      text: debouncedText,
    }),
    enabled: debouncedText !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
