import type { ReactElement } from 'react';
import { Badge } from '../../design';

export function PrivacyBadge(): ReactElement {
  return <Badge label="On this phone" tone="success" icon="shield-check" />;
}
