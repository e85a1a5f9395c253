import { useQueries } from '@tanstack/react-query';
import {
  createCatalogRequest,
  resolveHubFiles,
  suggestModels,
  type CatalogEntry,
  type ModelTask,
} from '../../models';
import { useIsOnline, useRuntime } from '../../state';

/** The catalog entries for `tasks`, in order of fit within each task. */
export function useSuggestions(tasks: ModelTask[]): CatalogEntry[] {
  const { hub, modelLibrary, totalMemoryBytes } = useRuntime();
  const isOnline = useIsOnline();
  const entries = tasks.flatMap(task =>
    suggestModels(modelLibrary.formats, task, totalMemoryBytes)
  );
  const listings = useQueries({
    queries: entries.map(entry => ({
      queryKey: ['catalogListing', entry.repoId],
      queryFn: () => resolveHubFiles(hub, createCatalogRequest(entry), entry.fileNames),
      enabled: isOnline && entry.requiresListing === true,
      staleTime: Infinity,
    })),
  });
  return entries.filter((entry, index) => !entry.requiresListing || listings[index].isSuccess);
}
