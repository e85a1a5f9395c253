import { listJobs, type Creation } from '../../creations';
import { creations } from '../../database/schema/creations';
import { useLiveQuery } from '../../state';

export function useJobs(): Creation[] {
  return useLiveQuery(['jobs'], [creations], database => listJobs(database)).data ?? [];
}

export function isJobActive({ status }: Creation): boolean {
  return status === 'running' || status === 'queued';
}
