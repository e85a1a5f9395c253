import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';
import type { Photo } from '../../mediaSearch';
import type { ImageSize, PhotoSize } from '../../native';
import { useRuntime } from '../../state';

export function useImageSize(uri: string | undefined): ImageSize | undefined {
  return useQuery({
    queryKey: ['imageSize', uri],
    queryFn: uri
      ? () =>
          new Promise<ImageSize>((resolve, reject) =>
            Image.getSize(uri, (width, height) => resolve({ width, height }), reject)
          )
      : skipToken,
  }).data;
}

/** The data is the path of a local copy. */
export function usePhotoFile(photo: Photo, size: PhotoSize): UseQueryResult<string> {
  const { mediaSearch } = useRuntime();
  return useQuery({
    queryKey: ['photoFile', photo.id, photo.modifiedAt, size],
    queryFn: ({ signal }) => mediaSearch.loadPhotoFile(photo, size, signal),
    staleTime: Infinity,
  });
}
