import type { FrameLocator, Page } from '@playwright/test';
import { openApp, pressControl } from './app';

export async function openVibecode(page: Page, scenario: string): Promise<void> {
  await openApp(page, `vibecode/${scenario}`);
  await pressControl(page, /Vibecode, Build/);
}

export async function openProject(page: Page, name: string): Promise<void> {
  await openVibecode(page, 'projects');
  await pressControl(page, new RegExp(`^${name} \\d`));
}

export function getAppFrame(page: Page): FrameLocator {
  return page.frameLocator('[title=Preview]').frameLocator('[title=App]');
}
