import type { ReactElement } from 'react';
import { ListRow, useDialogs } from '../../design';
import { useClearAllData } from '../../state';

export function ClearAllDataRow(): ReactElement {
  const { confirmAction } = useDialogs();
  const clearAllData = useClearAllData();

  async function confirmAndClearData(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear all data?',
      message:
        'Every chat, model, creation, recording, setting and saved token is deleted from this phone. There is no backup, so this can’t be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) clearAllData();
  }

  return (
    <ListRow
      icon="trash-can-outline"
      tone="danger"
      title="Clear all data"
      subtitle="Start over as a new install"
      accessory={null}
      onPress={confirmAndClearData}
    />
  );
}
