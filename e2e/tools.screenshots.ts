import { readFileSync } from 'node:fs';
import { test, type Page } from '@playwright/test';
import { openApp, pickFiles, pressControl, setPhoneState, typeText } from './support/app';
import { captureScreen } from './support/captureScreen';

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
});

test('writing in progress', async ({ page }) => {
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
});

test('scam check with a model', async ({ page }) => {
  await openTool(page, 'tools/stalled', 'Scam Check');
  await pressControl(page, 'History');
  await captureScreen(page, 'scam-history-empty', 'No checks yet');
  await pressControl(page, 'Check a message');
  await pressControl(page, /A new number/);
  await pressControl(page, 'Check message');
  await captureScreen(page, 'scam-second-look', 'second look');
});
