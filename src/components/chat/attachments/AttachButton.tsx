import { useState, type ReactElement } from 'react';
import type { AttachmentSource } from '../../../chat';
import { IconButton, Sheet, useDialogs } from '../../../design';
import type { PhotoSource } from '../../../native';
import { usePhotoPicker, useServices } from '../../../state';
import { PermissionCard } from '../../app/PermissionCard';

interface AttachButtonProps {
  disabled: boolean;
  onAttach(pickSource: () => Promise<AttachmentSource | null>): void;
}

export function AttachButton({ disabled, onAttach }: AttachButtonProps): ReactElement {
  const { filePicker } = useServices();
  const { showMenu } = useDialogs();
  const { isCameraDenied, pickPhoto } = usePhotoPicker();
  const [isCardDismissed, setIsCardDismissed] = useState(false);

  async function pickDocument(): Promise<AttachmentSource | null> {
    const [file] = await filePicker.pickFiles({ contentType: 'document', allowsMultiple: false });
    return file ? { type: 'file', file } : null;
  }

  async function pickImage(source: PhotoSource): Promise<AttachmentSource | null> {
    const file = await pickPhoto(source);
    if (source === 'camera') setIsCardDismissed(false);
    return file && { type: 'photo', file };
  }

  function openMenu(): void {
    showMenu({
      title: 'Attach',
      actions: [
        {
          label: 'PDF or text file',
          icon: 'file-document-outline',
          onPress: () => onAttach(pickDocument),
        },
        {
          label: 'Choose a photo',
          icon: 'image-outline',
          onPress: () => onAttach(() => pickImage('library')),
        },
        {
          label: 'Take a photo',
          icon: 'camera-outline',
          onPress: () => onAttach(() => pickImage('camera')),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="plus"
        variant="secondary"
        label="Attach"
        disabled={disabled}
        onPress={openMenu}
      />
      {isCameraDenied && !isCardDismissed && (
        <Sheet title="Take a photo" onClose={() => setIsCardDismissed(true)}>
          <PermissionCard permission="camera" />
        </Sheet>
      )}
    </>
  );
}
