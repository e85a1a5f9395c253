import type { PickedFile } from '../../src/native';
import { UPLOAD_PATH } from '../rpc/protocol';

async function uploadFile(file: File): Promise<PickedFile> {
  const response = await fetch(UPLOAD_PATH, { method: 'POST', body: file });
  return { uri: await response.text(), name: file.name, sizeBytes: file.size };
}

export async function chooseBrowserFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Array.from(input.files ?? []);
}

/** Opens the browser's file dialog, and hands the chosen files to the dev server. */
export async function pickBrowserFiles(): Promise<PickedFile[]> {
  return Promise.all((await chooseBrowserFiles()).map(uploadFile));
}
