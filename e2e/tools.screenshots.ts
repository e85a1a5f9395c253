import { readFileSync } from 'node:fs';
import { test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { findText, openApp, pickFiles, pressControl, setPhoneState, typeText } from './support/app';
import { captureScreen } from './support/captureScreen';
import { deleteModelElsewhere } from './support/models';

const SCREENSHOT = { 'chat.png': readFileSync('test/fixtures/ocr/chat-light.png') };

async function openTool(page: Page, scenario: string, title: string): Promise<void> {
  await openApp(page, scenario);
  await pressControl(page, new RegExp(`^${title},`));
}

test('language', async ({ page }) => {
  await openTool(page, 'tools/ready', 'Language');
  await captureScreen(page, 'language-empty', 'Try an example');
  await pressControl(page, /At the station/);
  await page.getByText('Detected').waitFor();
  await pressControl(page, 'Translate');
  await captureScreen(page, 'language-result', 'Valencia leave?');
  await pressControl(page, 'To: English');
  await captureScreen(page, 'language-picker', 'All languages');
  await pressControl(page, /Arabic/, 'radio');
  await pressControl(page, 'Translate');
  await captureScreen(page, 'language-right-to-left', 'فالنسيا؟');
  await typeText(page, 'Text to translate', 'ok');
  await page.getByText('Detect language').waitFor();
  await pressControl(page, 'Translate');
  await captureScreen(page, 'language-undetected', 'Which language is this?');
});

test('language picker', async ({ page }) => {
  await openTool(page, 'tools/ready', 'Language');
  await pressControl(page, 'To: English');
  await pressControl(page, /French/, 'radio');
  await pressControl(page, 'From: Detect language');
  await captureScreen(page, 'language-picker-source', 'Recent');
  await typeText(page, 'Search languages', 'Klingon');
  await captureScreen(page, 'language-picker-no-match', 'No language has that name');
});

async function translateExample(page: Page, scenario: string): Promise<void> {
  await openTool(page, scenario, 'Language');
  await pressControl(page, /At the station/);
  await findText(page, 'Detected').waitFor();
  await pressControl(page, 'Translate');
}

test('language in progress', async ({ page }) => {
  await translateExample(page, 'tools/waiting');
  await captureScreen(page, 'language-waiting', 'Reading your text');
  await translateExample(page, 'tools/stalled');
  await captureScreen(page, 'language-streaming', 'What time does');
  await pressControl(page, 'Stop');
  await captureScreen(page, 'language-stopped', 'Stopped before');
});

test('language failure', async ({ page }) => {
  await translateExample(page, 'tools/unloadableModel');
  await captureScreen(page, 'language-failed', 'couldn’t be loaded');
});

for (const [title, expectedText] of [
  ['Language', 'Translation needs a model'],
  ['Writing', 'Writing needs a model'],
]) {
  test(`${title} after its model was deleted`, async ({ page }) => {
    await openApp(page, 'common/sampleModels');
    await findText(page, 'Rewrite and fix').waitFor();
    await deleteModelElsewhere(page, /Sample model/);
    await pressControl(page, new RegExp(`^${title},`));
    await captureScreen(page, `${title.toLowerCase()}-no-model`, expectedText);
  });
}

test('language without the models for photos and audio', async ({ page }) => {
  await openTool(page, 'common/sampleModels', 'Language');
  await pressControl(page, 'Audio', 'tab');
  await captureScreen(page, 'language-audio-no-model', 'needs a speech model');
  await pressControl(page, 'Photo', 'tab');
  await captureScreen(page, 'language-photo-no-model', 'in photos needs a model');
  await pressControl(page, 'Get model');
  await captureScreen(page, 'language-photo-get-model', /^Models for/);
});

test('language audio', async ({ page }) => {
  await openTool(page, 'tools/waiting', 'Language');
  await pressControl(page, 'Audio', 'tab');
  await pickFiles(page, 'Import audio', { 'notes.txt': 'Not audio' });
  await captureScreen(page, 'language-audio-failed', 'can’t read this file');
  await pressControl(page, 'Record');
  await captureScreen(page, 'language-audio-recording', /^0:0[2-9]$/);
  await pressControl(page, 'Done');
  await captureScreen(page, 'language-audio-recognizing', 'Transcribing');
  await pressControl(page, 'Cancel');
  await setPhoneState(page, { permissionStatuses: { microphone: 'denied' } });
  await pressControl(page, 'Record');
  await captureScreen(page, 'language-microphone-denied', 'The microphone is off');
});

test('language photo', async ({ page }) => {
  await openTool(page, 'tools/stalled', 'Language');
  await pressControl(page, 'Photo', 'tab');
  await captureScreen(page, 'language-photo', 'Translate a photo');
  await pickFiles(page, 'Choose a photo', SCREENSHOT);
  await captureScreen(page, 'language-photo-reading', 'Reading the text');
  await pressControl(page, 'Cancel');
  await pickFiles(page, 'Choose a photo', { 'broken.png': 'Not an image' });
  await captureScreen(page, 'language-photo-failed', 'can’t be opened');
  await setPhoneState(page, { permissionAnswer: 'denied' });
  await pressControl(page, 'Take a photo');
  await captureScreen(page, 'language-camera-denied', 'The camera is off');
  await pressControl(page, 'Audio', 'tab');
  await captureScreen(page, 'language-audio', 'Import audio');
});

test('writing', async ({ page }) => {
  await openTool(page, 'tools/ready', 'Writing');
  await captureScreen(page, 'writing-empty', 'Try an example');
  await pressControl(page, /Fix a quick note/);
  await pressControl(page, 'Fix grammar');
  await captureScreen(page, 'writing-grammar', 'corrections');
  await pressControl(page, 'Rewrite', 'radio');
  await pressControl(page, 'Rewrite');
  await captureScreen(page, 'writing-rewrite', 'over today?');
  await pressControl(page, 'Summarize', 'radio');
  await pressControl(page, 'Summarize');
  await captureScreen(page, 'writing-summary', 'Moving day');
  await pressControl(page, 'Code', 'radio');
  await typeText(page, 'Your text', 'Rename my photos with Python');
  await pressControl(page, 'Code');
  await captureScreen(page, 'writing-code', 'Use as input');
  await pressControl(page, 'Fix grammar', 'radio');
  await typeText(
    page,
    'Your text',
    'They’re going to send the keys tomorrow, so Sam and I can move in on Friday.'
  );
  await pressControl(page, 'Fix grammar');
  await captureScreen(page, 'writing-nothing-to-fix', 'Nothing to fix');
});

test('writing in progress', async ({ page }) => {
  await openTool(page, 'tools/waiting', 'Writing');
  await pressControl(page, /Soften a reminder/);
  await pressControl(page, 'Rewrite');
  await captureScreen(page, 'writing-waiting', 'Reading your text');
  await openTool(page, 'tools/stalled', 'Writing');
  await pressControl(page, /Turn notes/);
  await pressControl(page, 'Expand');
  await captureScreen(page, 'writing-streaming', 'Our boiler');
  await pressControl(page, 'Stop');
  await captureScreen(page, 'writing-stopped', 'Stopped before');
});

test('writing failure', async ({ page }) => {
  await openTool(page, 'tools/failingModel', 'Writing');
  await pressControl(page, /Turn notes/);
  await pressControl(page, 'Expand');
  await captureScreen(page, 'writing-failed', 'no answer');
});

test('scam check without a model', async ({ page }) => {
  await openTool(page, 'tools/scamHistory', 'Scam Check');
  await captureScreen(page, 'scam-empty', 'Try an example');
  await pressControl(page, 'Screenshot', 'tab');
  await captureScreen(page, 'scam-no-ocr-model', 'needs a model');
  await pressControl(page, 'History');
  await captureScreen(page, 'scam-history', 'Maple Dental');
  for (const [name, row] of Object.entries({
    scam: /USPS/,
    suspicious: /Hi Mum/,
    safe: /Maple/,
    partial: /Hola/,
  })) {
    await pressControl(page, row);
    await captureScreen(page, `scam-result-${name}`, 'What to do');
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'Delete');
  await captureScreen(page, 'scam-delete', 'Delete this check?');
});

test('scam check of unusable input', async ({ page }) => {
  await openTool(page, 'tools/ready', 'Scam Check');
  await typeText(page, 'Message to check', 'A very long message. '.repeat(500));
  await pressControl(page, 'Check message');
  await captureScreen(page, 'scam-too-long', 'longer than 10,000');
  await pressControl(page, 'Screenshot', 'tab');
  await captureScreen(page, 'scam-screenshot', 'Check a screenshot');
  const blankImage = sharp({
    create: { width: 200, height: 200, channels: 3, background: 'white' },
  });
  await pickFiles(page, 'Choose a screenshot', { 'blank.png': await blankImage.png().toBuffer() });
  await captureScreen(page, 'scam-screenshot-no-text', 'No text was found');
});

test('scam check with a model that fails', async ({ page }) => {
  await openTool(page, 'tools/unloadableModel', 'Scam Check');
  await pressControl(page, /A new number/);
  await captureScreen(page, 'scam-typed', 'Check message');
  await pressControl(page, 'Check message');
  await captureScreen(page, 'scam-second-look-failed', 'couldn’t take a second look');
});

test('scam check with a model', async ({ page }) => {
  await openTool(page, 'tools/stalled', 'Scam Check');
  await pressControl(page, 'History');
  await captureScreen(page, 'scam-history-empty', 'No checks yet');
  await pressControl(page, 'Check a message');
  await pressControl(page, /A new number/);
  await pressControl(page, 'Check message');
  await captureScreen(page, 'scam-second-look', 'second look');
  await pressControl(page, 'Check another message');
  await pressControl(page, 'Screenshot', 'tab');
  await pickFiles(page, 'Choose a screenshot', SCREENSHOT);
  await captureScreen(page, 'scam-screenshot-reading', 'Reading the text');
});
