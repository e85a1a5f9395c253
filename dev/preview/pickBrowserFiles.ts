import type { PickedFile } from '../../src/native';
import { UPLOAD_PATH } from '../rpc/protocol';

async function uploadFile(file: File): Promise<PickedFile> {
  const response = await fetch(UPLOAD_PATH, { method: 'POST', body: file });
  return { uri: await response.text(), name: file.name, sizeBytes: file.size };
}

/** Opens the browser's file dialog, and hands the chosen files to the dev server. */
export async function pickBrowserFiles(): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], uploadFile));
}
