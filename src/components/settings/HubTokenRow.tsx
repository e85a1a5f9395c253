import { useState, type ReactElement } from 'react';
import { ListRow, useDialogs } from '../../design';
import { deleteHubToken } from '../../hub';
import { useActionRunner, useServices } from '../../state';
import { HubAccessSheet } from '../models/hub/HubAccessSheet';
import { useHasHubToken } from '../models/hub/useHasHubToken';

export function HubTokenRow(): ReactElement {
  const { secretStore } = useServices();
  const { showMenu, showToast } = useDialogs();
  const runAction = useActionRunner();
  const { data: hasToken, refetch } = useHasHubToken();
  const [isEditing, setIsEditing] = useState(false);

  function showOptions(): void {
    showMenu({
      title: 'Hub token',
      actions: [
        { label: 'Replace token', icon: 'pencil-outline', onPress: () => setIsEditing(true) },
        {
          label: 'Remove token',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => runAction(() => deleteHubToken(secretStore).then(() => refetch())),
        },
      ],
    });
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title="Hub token"
        subtitle={hasToken ? 'Saved in the keychain' : 'Only needed for gated models'}
        onPress={hasToken ? showOptions : () => setIsEditing(true)}
      />
      {isEditing && (
        <HubAccessSheet
          repoId={null}
          onSaved={() => showToast('Token saved')}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
