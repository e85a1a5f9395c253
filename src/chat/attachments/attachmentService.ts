import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../common';
import type { Database } from '../../database';
import { attachments } from '../../database/schema/chat';
import { assertDocumentSize } from '../../documents';
import { findTaskModel } from '../../models';
import {
  deleteOrphanEntries,
  getAbsolutePath,
  type ResizeOptions,
  type FilePicker,
  type FileSystem,
  type ImageResizer,
  type PickedFile,
} from '../../native';
import type { OcrService } from '../../ocr';
import { ChatError } from '../chatErrors';
import {
  deleteAbandonedAttachments,
  deleteAttachmentRow,
  listAttachmentPaths,
  listDraftAttachments,
} from './attachmentQueries';
import { storeDocument } from './storeDocument';

const ATTACHMENTS_DIRECTORY = 'attachments';
const MAX_ATTACHMENT_COUNT = 4;
/** Projectors scale larger images down themselves. */
const IMAGE_OPTIONS: ResizeOptions = { maxWidth: 1024, maxHeight: 1024, format: 'jpeg' };

/** What another feature can open a chat with. `path` is relative to the app's directory, and is copied. */
export type SharedContent =
  { type: 'text'; name: string; text: string } | { type: 'image'; path: string };

export type AttachmentSource =
  SharedContent | { type: 'file'; file: PickedFile } | { type: 'photo'; file: PickedFile };

export interface PendingAttachment {
  draftKey: string;
  name: string;
  /** Both are 0 until the first page is read. */
  pageNumber: number;
  pageCount: number;
  controller: AbortController;
}

export interface AttachmentService {
  /** The attachment that is being read. One at a time, which bounds the memory. */
  pendingAttachment: StoreApi<PendingAttachment | null>;
  addAttachment(draftKey: string, source: AttachmentSource): Promise<void>;
  removeAttachment(attachmentId: string): Promise<void>;
  /** Deletes the images whose rows went with a message or a conversation. */
  deleteOrphanFiles(): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

interface AttachmentDependencies {
  database: Database;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  ocr: OcrService;
}

function getSourceName(source: AttachmentSource): string {
  if (source.type === 'photo' || source.type === 'image') return 'Photo';
  return source.type === 'file' ? source.file.name : source.name;
}

export function createAttachmentService({
  database,
  filePicker,
  fileSystem,
  imageResizer,
  ocr,
}: AttachmentDependencies): AttachmentService {
  const pendingAttachment = createStore<PendingAttachment | null>(() => null);
  const mutex = new Mutex();

  async function storeAttachment(
    pending: PendingAttachment,
    source: AttachmentSource
  ): Promise<void> {
    const { draftKey, name, controller } = pending;
    const path = `${ATTACHMENTS_DIRECTORY}/${createId()}`;
    await fileSystem.createDirectory(ATTACHMENTS_DIRECTORY);
    if (source.type === 'photo' || source.type === 'image') {
      const sourceUri =
        source.type === 'photo' ? source.file.uri : getAbsolutePath(fileSystem, source.path);
      const localPath = `${path}.jpg`;
      await imageResizer.writeUprightCopy(sourceUri, localPath, IMAGE_OPTIONS);
      await database
        .insert(attachments)
        .values({ draftKey, name, localPath, kind: 'image', status: 'ready' });
      return;
    }
    try {
      if (source.type === 'text') {
        await fileSystem.writeText(path, source.text);
      } else {
        assertDocumentSize(source.file.sizeBytes ?? 0);
        await filePicker.copyPickedFile(source.file, path);
      }
      const canRecognizeText = (await findTaskModel(database, 'ocr')) !== null;
      await storeDocument(database, fileSystem, {
        draftKey,
        name,
        path,
        fileName: source.type === 'file' ? name : '',
        signal: controller.signal,
        recognizeText: canRecognizeText
          ? image => ocr.readPixelText(image, { signal: controller.signal })
          : undefined,
        onProgress: (pageNumber, pageCount) =>
          pendingAttachment.setState({ pageNumber, pageCount }),
      });
    } finally {
      await fileSystem.deletePath(path);
    }
  }

  async function deleteOrphanFiles(): Promise<void> {
    // The file of a pending attachment has no row yet.
    await mutex.runExclusive(async () => {
      const names = (await listAttachmentPaths(database)).map(path =>
        path.slice(ATTACHMENTS_DIRECTORY.length + 1)
      );
      await deleteOrphanEntries(fileSystem, ATTACHMENTS_DIRECTORY, names);
    });
  }

  return {
    pendingAttachment,
    deleteOrphanFiles,
    addAttachment: (draftKey, source) =>
      mutex.runExclusive(async () => {
        if ((await listDraftAttachments(database, draftKey)).length >= MAX_ATTACHMENT_COUNT) {
          throw new ChatError(
            'too_many_attachments',
            `The draft has ${MAX_ATTACHMENT_COUNT} attachments`
          );
        }
        const pending = {
          draftKey,
          name: getSourceName(source),
          pageNumber: 0,
          pageCount: 0,
          controller: new AbortController(),
        };
        pendingAttachment.setState(pending, true);
        try {
          await storeAttachment(pending, source);
        } finally {
          pendingAttachment.setState(null, true);
        }
      }),
    async removeAttachment(attachmentId) {
      await deleteAttachmentRow(database, attachmentId);
      await deleteOrphanFiles();
    },
    async reconcileState() {
      await deleteAbandonedAttachments(database);
      await deleteOrphanFiles();
    },
    async stopWork() {
      pendingAttachment.getState()?.controller.abort();
      await mutex.waitForUnlock();
    },
  };
}
