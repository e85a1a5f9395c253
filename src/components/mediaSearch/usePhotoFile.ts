import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Photo } from '../../mediaSearch';
import type { PhotoSize } from '../../native';
import { useRuntime } from '../../state';

/** The data is the path of a local copy. */
export function usePhotoFile(photo: Photo, size: PhotoSize): UseQueryResult<string> {
  const { mediaSearch } = useRuntime();
  return useQuery({
    queryKey: ['photoFile', photo.id, photo.modifiedAt, size],
    queryFn: ({ signal }) => mediaSearch.loadPhotoFile(photo, size, signal),
    staleTime: Infinity,
  });
}
