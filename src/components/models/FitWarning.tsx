import type { ReactElement } from 'react';
import { Text } from '../../design';

export function FitWarning(): ReactElement {
  return (
    <Text variant="small" color="warning">
      May not run on this device
    </Text>
  );
}
