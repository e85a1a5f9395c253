import { test } from '@playwright/test';
import {
  findText,
  openApp,
  openTab,
  pickFiles,
  pressControl,
  setPhoneState,
  typeText,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { deleteModelElsewhere } from './support/models';
import { openChat, openTranscribe, openVoice } from './support/speech';

test('recording', async ({ page }) => {
  await openTranscribe(page, 'ready');
  await captureScreen(page, 'transcribe-empty', 'Turn speech into text');
  await pickFiles(page, 'Import audio', { 'notes.txt': 'Not audio' });
  await captureScreen(page, 'transcribe-bad-file', 'can’t read this file');
  await pressControl(page, 'Detect language');
  await captureScreen(page, 'transcribe-language', 'All languages');
  await pressControl(page, 'Close');
  await pressControl(page, 'Record');
  await captureScreen(page, 'transcribe-recording', '0:04');
  await pressControl(page, 'Discard');
  await captureScreen(page, 'transcribe-discard', 'Discard this recording?');
  await pressControl(page, 'Cancel');
  await setPhoneState(page, { isForeground: false });
  await captureScreen(page, 'transcribe-interrupted', 'Nothing was lost');
  await pressControl(page, 'Done');
  await captureScreen(page, 'transcript-recorded', 'What can I cook');
});

test('history', async ({ page }) => {
  await openTranscribe(page, 'history');
  await captureScreen(page, 'transcribe-history', 'Garden committee');
  await typeText(page, 'Search transcripts', 'zebra');
  await captureScreen(page, 'transcribe-no-match', 'No matches');
  await typeText(page, 'Search transcripts', 'van');
  await pressControl(page, /Maya has offered/);
  await pressControl(page, /^0:12/);
  await captureScreen(page, 'transcript-playing', 'Ask about this');
  await pressControl(page, 'Export');
  await captureScreen(page, 'transcript-export', 'Subtitles');
});

test('unfinished transcripts', async ({ page }) => {
  await openTranscribe(page, 'history');
  await pressControl(page, /^Lecture 4/);
  await captureScreen(page, 'transcript-failed', 'couldn’t be loaded');
  await pressControl(page, 'Back');
  await pressControl(page, /^Rain on the roof/);
  await captureScreen(page, 'transcript-no-speech', 'No speech found');
  await pressControl(page, 'Back');
  await pressControl(page, /^Interview/);
  await captureScreen(page, 'transcript-canceled', 'Transcribed up to');
  await pressControl(page, 'Continue');
  await captureScreen(page, 'transcript-running', 'What can I cook');
});

for (const [scenario, name, expectedText] of [
  ['denied', 'transcribe-denied', 'Open Settings'],
  ['busyMicrophone', 'transcribe-unavailable', 'isn’t available'],
  ['fullDisk', 'transcribe-disk-full', 'out of storage'],
]) {
  test(name, async ({ page }) => {
    await openTranscribe(page, scenario);
    await pressControl(page, 'Record');
    await captureScreen(page, name, expectedText);
  });
}

test('importing', async ({ page }) => {
  await openTranscribe(page, 'stalledImport');
  await pickFiles(page, 'Import audio', { 'Team call.m4a': 'compressed' });
  await captureScreen(page, 'transcribe-importing', 'Importing');
});

test('history without a model', async ({ page }) => {
  await openTranscribe(page, 'historyWithoutModel');
  await captureScreen(page, 'transcribe-no-model', 'needs a speech model');
  await pressControl(page, /^Interview/);
  await captureScreen(page, 'transcript-no-model', 'This needs a speech model');
});

for (const [scenario, expectedText] of [
  ['listening', 'Listening'],
  ['thinking', 'What can I cook'],
  ['speaking', 'Egg fried rice'],
  ['denied', 'Open Settings'],
  ['busyMicrophone', 'isn’t available'],
  ['starting', 'Getting ready'],
]) {
  test(`voice ${scenario}`, async ({ page }) => {
    await openVoice(page, scenario);
    await captureScreen(
      page,
      `voice-${scenario === 'busyMicrophone' ? 'paused' : scenario}`,
      expectedText
    );
  });
}

for (const [kind, name] of Object.entries({
  speech: /Sample speech model/,
  chat: /Sample model/,
})) {
  test(`voice without a ${kind} model`, async ({ page }) => {
    await openApp(page, 'speech/ready');
    await findText(page, 'Talk hands-free').waitFor();
    await deleteModelElsewhere(page, name);
    await pressControl(page, /^Voice/);
    await captureScreen(page, `voice-no-${kind}-model`, `Voice needs a ${kind} model`);
  });
}

test('dictation and reading aloud', async ({ page }) => {
  await openChat(page, 'speech/speaking');
  await pressControl(page, 'Dictate');
  await captureScreen(page, 'speech-dictation', '0:02');
  await pressControl(page, 'Done');
  await pressControl(page, 'Send');
  await pressControl(page, 'Read aloud');
  await captureScreen(page, 'speech-reading', 'Egg fried rice');
});

test('dictation without a model', async ({ page }) => {
  await openChat(page, 'speech/chatOnly');
  await pressControl(page, 'Dictate');
  await captureScreen(page, 'speech-dictation-no-model', 'needs a speech model');
});

test('voice picker', async ({ page }) => {
  await openApp(page, 'speech/speaking');
  await openTab(page, 'Settings');
  await pressControl(page, /^Speech voice/);
  await pressControl(page, 'Preview Daniel');
  await captureScreen(page, 'speech-voices', 'Daniel');
  await pressControl(page, /^Language/);
  await pressControl(page, 'Amharic', 'radio');
  await captureScreen(page, 'speech-voices-missing', 'No offline voice');
});
