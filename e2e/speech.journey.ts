import { expect, test } from '@playwright/test';
import { findControl, findText, openTab, pressControl } from './support/app';
import { openChat, openTranscribe, openVoice } from './support/speech';

test('a spoken question is answered aloud and saved to Chats', async ({ page }) => {
  await openVoice(page, 'speaking');
  await expect(findText(page, 'Speaking')).toBeVisible();
  await pressControl(page, 'End');
  await openTab(page, 'Chats');
  await expect(findText(page, /What can I cook/)).toBeVisible();
});

test('a transcript is attached to a new chat', async ({ page }) => {
  await openTranscribe(page, 'history');
  await pressControl(page, /^Garden committee/);
  await pressControl(page, 'Ask about this');
  await expect(findControl(page, 'Message', 'textbox')).toHaveAttribute(
    'placeholder',
    'Ask about this'
  );
});

test('a recording plays, though its header gives no length', async ({ page }) => {
  await openTranscribe(page, 'ready');
  await pressControl(page, 'Record');
  await expect(findText(page, '0:02')).toBeVisible();
  await pressControl(page, 'Done');
  await pressControl(page, /What can I cook/);
  await expect(findText(page, /^0:01 \/ 0:0[2-9]$/)).toBeVisible();
});

test('dictation fills the composer', async ({ page }) => {
  await openChat(page, 'speech/ready');
  await pressControl(page, 'Dictate');
  await expect(findText(page, '0:02')).toBeVisible();
  await pressControl(page, 'Done');
  await expect(findControl(page, 'Message', 'textbox')).toHaveValue(/^What can I cook/);
});
