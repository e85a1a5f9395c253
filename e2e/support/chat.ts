import type { Page } from '@playwright/test';
import { openApp, openTab, pressControl, typeText } from './app';

export async function openConversation(page: Page, scenario: string, title: RegExp): Promise<void> {
  await openApp(page, scenario);
  await openTab(page, 'Chats');
  await pressControl(page, title);
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await typeText(page, 'Message', text);
  await pressControl(page, 'Send');
}

export async function startChat(page: Page, scenario: string, text: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, 'Ask anything');
  await sendMessage(page, text);
}
