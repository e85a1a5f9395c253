import { test } from '@playwright/test';
import { REFUSED_WORD } from '../dev/fakes/fakeWebSearch';
import { buildSamplePhoto } from '../dev/scenarios/chatMemory';
import { buildPdf, createLeasePages } from '../test/documents/buildPdf';
import { openApp, openTab, pressControl, setPhoneState, typeText } from './support/app';
import { captureScreen } from './support/captureScreen';
import { attachFile, openConversation, openNewChat, sendMessage } from './support/chat';

test('memory', async ({ page }) => {
  await openConversation(page, 'chatMemory/longChat', /Moving house/);
  await pressControl(page, 'Memory');
  await captureScreen(page, 'memory-empty', 'Nothing was recalled');
  await pressControl(page, 'Close');
  await sendMessage(page, 'What is my dog called?');
  await captureScreen(page, 'memory-recalled', 'tokens/s');
  await pressControl(page, /2 recalled/);
  await pressControl(page, 'Forget');
  await captureScreen(page, 'memory-sheet', 'Forgotten');
});

test('chat search', async ({ page }) => {
  await openApp(page, 'chat/history');
  await openTab(page, 'Chats');
  await typeText(page, 'Search chats', 'should');
  await captureScreen(page, 'chats-search', 'where should I eat');
  await typeText(page, 'Search chats', 'zebra');
  await captureScreen(page, 'chats-search-empty', 'No matches');
});

test('document', async ({ page }) => {
  await openNewChat(page, 'chatMemory/longChat');
  await attachFile(page, 'PDF or text file', {
    'locked.pdf': buildPdf(['Secret'], { isLocked: true }),
  });
  await captureScreen(page, 'attachment-error', 'needs a password');
  await attachFile(page, 'PDF or text file', { 'lease-2027.pdf': buildPdf(createLeasePages()) });
  await captureScreen(page, 'attachment-draft', '14 pages');
  await sendMessage(page, 'Can I bring my dog, and what will it cost?');
  await captureScreen(page, 'attachment-answer', 'Page 11');
  await pressControl(page, 'Page 6');
  await captureScreen(page, 'attachment-passage', 'may keep one dog');
});

test('document being read', async ({ page }) => {
  await openNewChat(page, 'chatMemory/longChat');
  await attachFile(page, 'PDF or text file', { 'handbook.pdf': buildPdf(createLeasePages(1000)) });
  await captureScreen(page, 'attachment-reading', /Reading page \d\d/);
});

test('document being summarized', async ({ page }) => {
  await openNewChat(page, 'chat/history');
  await attachFile(page, 'PDF or text file', { 'handbook.pdf': buildPdf(createLeasePages(50)) });
  await pressControl(page, /Summarize this document/);
  await page.waitForTimeout(2000);
  await captureScreen(page, 'attachment-summarizing', 'Reading the whole document');
});

test('photo', async ({ page }) => {
  await openNewChat(page, 'chatMemory/allModels');
  await attachFile(page, 'Choose a photo', { 'coast.jpg': await buildSamplePhoto() });
  await captureScreen(page, 'photo-switch-model', 'Sample Vision can');
  await pressControl(page, 'Switch');
  await pressControl(page, 'Send');
  await captureScreen(page, 'photo-answer', 'tokens/s');
});

test('photo without a vision model or the camera', async ({ page }) => {
  await openNewChat(page, 'chatMemory/longChat');
  await attachFile(page, 'Choose a photo', { 'coast.jpg': await buildSamplePhoto() });
  await captureScreen(page, 'photo-get-model', 'Get one that can');
  await setPhoneState(page, { permissionAnswer: 'denied' });
  await pressControl(page, 'Attach');
  await captureScreen(page, 'attachment-menu', 'Take a photo');
  await pressControl(page, 'Take a photo');
  await captureScreen(page, 'photo-camera-denied', 'Open Settings');
});

test('web search', async ({ page }) => {
  await openNewChat(page, 'chatMemory/longChat');
  await pressControl(page, 'Search', 'switch');
  await sendMessage(page, 'When do the ferries leave?');
  await captureScreen(page, 'web-sources', 'ferry.example');
  await sendMessage(page, `Can they ${REFUSED_WORD} a bike?`);
  await captureScreen(page, 'web-unreachable', 'Needs internet');
});
