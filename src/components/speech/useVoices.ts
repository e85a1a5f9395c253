import { useQuery } from '@tanstack/react-query';
import type { Voice } from '../../inference';
import { useIsForeground, useServices } from '../../state';

/** Returns undefined while loading. Reads again when the user returns from the system's settings. */
export function useVoices(): Voice[] | undefined {
  const { tts } = useServices();
  // A phone without a speech engine rejects, and has no voices.
  return useQuery({
    queryKey: ['voices'],
    queryFn: () => tts.listVoices().catch(() => []),
    enabled: useIsForeground(),
  }).data;
}
