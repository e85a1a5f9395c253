import { findCreation, type Creation } from '../../creations';
import { creations } from '../../database/schema/creations';
import { useLiveQuery } from '../../state';

/** Returns undefined while loading, and null when there is no such creation. */
export function useCreation(creationId: string | null): Creation | null | undefined {
  return useLiveQuery(['creation', creationId], [creations], async database =>
    creationId ? findCreation(database, creationId) : null
  ).data;
}
