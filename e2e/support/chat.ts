import type { Page } from '@playwright/test';
import { openApp, openTab, pickFiles, pressControl, typeText } from './app';

export async function openConversation(page: Page, scenario: string, title: RegExp): Promise<void> {
  await openApp(page, scenario);
  await openTab(page, 'Chats');
  await pressControl(page, title);
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await typeText(page, 'Message', text);
  await pressControl(page, 'Send');
}

export async function openNewChat(page: Page, scenario: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, 'Ask anything');
}

export async function attachFile(
  page: Page,
  menuItem: string,
  files: Record<string, Buffer>
): Promise<void> {
  await pressControl(page, 'Attach');
  await pickFiles(page, menuItem, files);
}

export async function startChat(page: Page, scenario: string, text: string): Promise<void> {
  await openNewChat(page, scenario);
  await sendMessage(page, text);
}
