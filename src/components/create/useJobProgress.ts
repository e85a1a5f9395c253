import { useStore } from 'zustand';
import type { Creation, JobProgress } from '../../creations';
import { useRuntime } from '../../state';

export function useJobProgress({ id, status }: Creation): JobProgress | null {
  return useStore(useRuntime().creations.progress, progress =>
    status === 'running' && progress?.creationId === id ? progress : null
  );
}
