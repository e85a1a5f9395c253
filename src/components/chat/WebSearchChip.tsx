import type { ReactElement } from 'react';
import { Chip } from '../../design';
import { useIsOnline, useServices, useSettings } from '../../state';

export interface WebSearchToggle {
  isOn: boolean;
  /** Whether the search for the last reply failed. */
  hasFailed: boolean;
  onChange(isOn: boolean): void;
}

export function WebSearchChip({ isOn, hasFailed, onChange }: WebSearchToggle): ReactElement | null {
  const { webSearch } = useServices();
  const { isWebSearchEnabled } = useSettings();
  const isOnline = useIsOnline();
  if (!webSearch || !isWebSearchEnabled) return null;

  const isUnreachable = !isOnline || (isOn && hasFailed);
  return (
    <Chip
      role="switch"
      icon={isUnreachable ? 'web-off' : 'web'}
      label={isUnreachable ? 'Needs internet' : 'Search'}
      isSelected={isOn && isOnline}
      disabled={!isOnline}
      onPress={() => onChange(!isOn)}
    />
  );
}
