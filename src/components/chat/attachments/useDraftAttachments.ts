import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import {
  CHAT_ERROR_TEXTS,
  listDraftAttachments,
  type Attachment,
  type AttachmentSource,
  type SharedContent,
} from '../../../chat';
import { getErrorCode, getErrorText } from '../../../common';
import { attachments as attachmentsTable } from '../../../database/schema/chat';
import { useLiveQuery, useRuntime } from '../../../state';

export interface DraftAttachmentState {
  attachments: Attachment[];
  isReading: boolean;
  errorText: string | null;
  clearError(): void;
  /** `pickSource` resolves with null when the user cancels. */
  addAttachment(pickSource: () => Promise<AttachmentSource | null>): void;
}

export function useDraftAttachments(
  draftKey: string,
  sharedContent?: SharedContent
): DraftAttachmentState {
  const service = useRuntime().attachments;
  const [errorText, setErrorText] = useState<string | null>(null);
  const isReading = useStore(service.pendingAttachment, pending => pending?.draftKey === draftKey);
  const { data: attachments = [] } = useLiveQuery(
    ['draftAttachments', draftKey],
    [attachmentsTable],
    database => listDraftAttachments(database, draftKey)
  );

  const addAttachment = useCallback(
    async (pickSource: () => Promise<AttachmentSource | null>) => {
      setErrorText(null);
      try {
        const source = await pickSource();
        if (source) await service.addAttachment(draftKey, source);
      } catch (error) {
        if (getErrorCode(error) !== 'aborted') setErrorText(getErrorText(error, CHAT_ERROR_TEXTS));
      }
    },
    [service, draftKey]
  );

  const addedContentRef = useRef<SharedContent | undefined>(undefined);
  useEffect(() => {
    if (!sharedContent || addedContentRef.current === sharedContent) return;
    addedContentRef.current = sharedContent;
    void addAttachment(async () => sharedContent);
  }, [addAttachment, sharedContent]);

  return { attachments, isReading, errorText, addAttachment, clearError: () => setErrorText(null) };
}
