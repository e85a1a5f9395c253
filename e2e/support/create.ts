import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openApp, openTab, pickFiles, pressControl } from './app';

export const PHOTO = readFileSync(join(__dirname, '../../test/fixtures/create/coffee.jpg'));

export async function openCreate(page: Page, scenario: string, tabName?: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, /^Create,/);
  if (tabName) await openTab(page, tabName);
}

export async function openGallery(page: Page, scenario: string): Promise<void> {
  await openApp(page, scenario);
  await openTab(page, 'Gallery');
}

export function choosePhoto(page: Page, photo: Buffer = PHOTO): Promise<void> {
  return pickFiles(page, /^(Choose|Change) photo$/, { 'photo.jpg': photo });
}
