import type { ReactElement } from 'react';
import { Sheet } from '../../../design';
import { HubAccessForm, type HubAccessFormProps } from './HubAccessForm';

export function HubAccessSheet({
  repoId,
  onSaved,
  onClose,
}: HubAccessFormProps & { onClose(): void }): ReactElement {
  return (
    <Sheet title={repoId ? 'This model is gated' : 'Hub token'} onClose={onClose}>
      {closeSheet => <HubAccessForm repoId={repoId} onSaved={() => closeSheet(onSaved)} />}
    </Sheet>
  );
}
