import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getHubToken } from '../../../hub';
import { useServices } from '../../../state';

export const HUB_TOKEN_QUERY_KEY = ['hasHubToken'];

export function useHasHubToken(): UseQueryResult<boolean> {
  const { secretStore } = useServices();
  return useQuery({
    queryKey: HUB_TOKEN_QUERY_KEY,
    queryFn: async () => (await getHubToken(secretStore)) !== null,
  });
}
