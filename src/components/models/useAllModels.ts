import { models } from '../../database/schema/models';
import { listModels, type Model } from '../../models';
import { useLiveQuery } from '../../state';

export function useAllModels(): Model[] | undefined {
  return useLiveQuery(['models'], [models], listModels).data;
}
