import { test } from '@playwright/test';
import { findText, longPress, openApp, openTab, pressControl, swipeLeft } from './support/app';
import { captureScreen } from './support/captureScreen';
import { openConversation, sendMessage, startChat } from './support/chat';

test('empty chat list, and a new chat without a model', async ({ page }) => {
  await openApp(page, 'common/freshInstall');
  await openTab(page, 'Chats');
  await captureScreen(page, 'chats-empty', 'No chats yet');
  await pressControl(page, 'New chat');
  await captureScreen(page, 'chat-no-model', 'Chat needs a model');
});

test('chat list', async ({ page }) => {
  await openApp(page, 'chat/history');
  await openTab(page, 'Chats');
  await captureScreen(page, 'chats-list', 'Weekend in Lisbon');

  await swipeLeft(findText(page, 'Rename photos'));
  await captureScreen(page, 'chats-swipe', 'Rename photos');
});

test('new chat', async ({ page }) => {
  await openApp(page, 'chat/history');
  await pressControl(page, 'Ask anything');
  await captureScreen(page, 'chat-new', 'What’s on your mind?');
  await sendMessage(page, 'A very long message. '.repeat(1000));
  await captureScreen(page, 'chat-too-long', 'too long for this model');
  await pressControl(page, /Change model/);
  await captureScreen(page, 'chat-model-picker', 'Choose a model');
});

test('answer with a table', async ({ page }) => {
  await openConversation(page, 'chat/history', /Dinners this week/);
  await captureScreen(page, 'chat-answer', '21 tokens/s');
  await pressControl(page, /Thought for/);
  await captureScreen(page, 'chat-reasoning', 'keep the shopping short');
  await pressControl(page, 'Chat options');
  await pressControl(page, 'Rename');
  await captureScreen(page, 'chat-rename', 'Rename chat');
});

test('answer with code', async ({ page }) => {
  await openConversation(page, 'chat/history', /Rename photos/);
  await captureScreen(page, 'chat-code', '19 tokens/s');
  await longPress(findText(page, 'Write a Python script'));
  await captureScreen(page, 'chat-message-menu', 'Edit and resend');
  await pressControl(page, 'Edit and resend');
  await captureScreen(page, 'chat-editing', 'Editing.');
});

for (const [name, scenario, title, expectedText] of [
  ['interrupted', 'history', /Bike repair/, 'was interrupted'],
  ['crashed-model', 'history', /Cover letter/, 'Load anyway'],
  ['incomplete-answers', 'history', /Weekend in Lisbon/, 'couldn’t be loaded'],
  ['scripts', 'history', /Greetings/, 'おはよう'],
  ['model-deleted', 'historyWithoutModel', /Rename photos/, 'Add a model to continue'],
] as const) {
  test(`stored chat: ${name}`, async ({ page }) => {
    await openConversation(page, `chat/${scenario}`, title);
    await captureScreen(page, `chat-${name}`, expectedText);
  });
}

for (const [name, scenario, expectedText] of [
  ['loading', 'stalledLoad', 'Loading the model'],
  ['thinking', 'stalledReasoning', 'Thinking'],
  ['streaming', 'stalledAnswer', 'Sheet-pan salmon'],
] as const) {
  test(`reply in progress: ${name}`, async ({ page }) => {
    await startChat(page, `chat/${scenario}`, 'Plan three easy dinners for this week');
    await captureScreen(page, `chat-${name}`, expectedText);
  });
}
