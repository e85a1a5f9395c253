import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import type { ImageSize } from '../../native';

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
