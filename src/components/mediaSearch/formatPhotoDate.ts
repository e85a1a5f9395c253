import type { Photo } from '../../mediaSearch';

export function formatPhotoDate({ takenAt }: Photo): string {
  return takenAt.toLocaleDateString([], { day: 'numeric', month: 'long', year: 'numeric' });
}
