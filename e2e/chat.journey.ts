import { expect, test } from '@playwright/test';
import { buildChatModel } from '../test/models/chatModel';
import { findControl, findText, openApp, openTab, pickFiles, pressControl } from './support/app';
import { openConversation, sendMessage } from './support/chat';

test('imports a model, gets its answer and finds the chat after a restart', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await pressControl(page, 'Get model');
  await pickFiles(page, 'Import a model file', { 'model.gguf': buildChatModel() });
  await pressControl(page, 'Continue');
  await pressControl(page, 'Ask anything');
  await sendMessage(page, 'my dog is Rex');
  await expect(findControl(page, 'Copy answer')).toBeVisible();

  await page.reload();
  await openTab(page, 'Chats');
  await pressControl(page, /my dog is Rex/);

  await expect(findControl(page, 'Copy answer')).toBeVisible();
  await expect(findText(page, 'Your dog is Rex.')).toBeVisible();
});

test('opens a long chat at its last message', async ({ page }) => {
  await openConversation(page, 'chat/longConversation', /Long chat/);

  await expect(findControl(page, 'Regenerate answer')).toBeInViewport();
});

test('follows a streaming answer while the user is at the bottom', async ({ page }) => {
  await openConversation(page, 'chat/longConversation', /Long chat/);

  await sendMessage(page, 'Plan dinners');

  await expect(findText(page, 'tokens/s')).toBeInViewport();
});

test('stays in place during a streaming answer after the user scrolls up', async ({ page }) => {
  await openConversation(page, 'chat/longConversation', /Long chat/);
  await sendMessage(page, 'Plan dinners');
  await findText(page, 'Thinking').hover();

  await page.mouse.wheel(0, -900);

  await expect(findControl(page, 'Send')).toBeVisible();
  await expect(findText(page, 'Message number 185')).toBeInViewport();
});

test('loads earlier messages when the user scrolls to the top', async ({ page }) => {
  await openConversation(page, 'chat/longConversation', /Long chat/);
  await findControl(page, 'Regenerate answer').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(findText(page, /^Message number 1$/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('highlights the keywords of a code block', async ({ page }) => {
  await openConversation(page, 'chat/history', /Rename photos/);

  await expect(findText(page, /^import$/)).toHaveCSS('color', 'rgb(109, 40, 217)');
});
