import type { ReactElement } from 'react';
import { Notice } from '../../design';
import { useIsOnline } from '../../state';

/** Shows only while offline, beside controls that are disabled then. */
export function OfflineNotice(): ReactElement | null {
  return useIsOnline() ? null : <Notice tone="warning" icon="wifi-off" text="Needs internet" />;
}
