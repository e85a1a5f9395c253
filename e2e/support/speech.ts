import type { Page } from '@playwright/test';
import { openApp, pressControl } from './app';

export async function openTranscribe(page: Page, scenario: string): Promise<void> {
  await openApp(page, `speech/${scenario}`);
  await pressControl(page, /^Transcribe/);
}

export async function openVoice(page: Page, scenario: string): Promise<void> {
  await openApp(page, `speech/${scenario}`);
  await pressControl(page, /^Voice/);
}

export async function openChat(page: Page, scenario: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, 'Chats', 'tab');
  await pressControl(page, 'New chat');
}
