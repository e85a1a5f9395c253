import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { history, stalledAnswer } from '../../dev/scenarios/chat';
import { sampleModels } from '../../dev/scenarios/common';
import {
  launchScenario,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitUntilGone,
} from '../../test/support/launchApp';

async function openConversation(title) {
  const phone = await launchScenario(history);
  await openTab('Chats');
  await pressControl(title);
  return phone;
}

async function startChat(scenario, text) {
  const phone = await launchScenario(scenario);
  await pressControl('Ask anything');
  await typeText('Message', text);
  return phone;
}

it('answers an example prompt', async () => {
  await launchScenario(sampleModels);
  await pressControl('Ask anything');

  await pressControl(/compound interest/);

  expect(await screen.findByRole('heading', { name: 'Interest on interest' })).toBeVisible();
});

it('keeps a draft after leaving the chat', async () => {
  await startChat(sampleModels, 'Unsent thought');
  await pressControl('Back');

  await pressControl('Ask anything');

  expect(await screen.findByDisplayValue('Unsent thought')).toBeVisible();
});

it('keeps a message that is too long in the composer, with the reason', async () => {
  const text = 'word '.repeat(4000);
  await startChat(sampleModels, text);

  await pressControl('Send');

  expect(await screen.findByText(/too long for this model/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveProp('value', text);
});

it('marks an answer that the user stopped', async () => {
  await startChat(stalledAnswer, 'Plan dinners');
  await pressControl('Send');
  await screen.findByText('Sheet-pan salmon');

  await pressControl('Stop');

  expect(await screen.findByText(/^Stopped/)).toBeVisible();
});

it('completes an answer on Retry after a kill', async () => {
  const phone = await startChat(stalledAnswer, 'Plan dinners');
  await pressControl('Send');
  await screen.findByText('Sheet-pan salmon');
  await restartApp(phone);
  await pressControl(/Plan dinners/);

  await pressControl('Retry');

  expect(await screen.findByText('Shopping list')).toBeVisible();
});

it('copies a code block without its fence', async () => {
  const phone = await openConversation(/Rename photos/);

  await pressControl('Copy code');

  expect(phone.state.getState().clipboardText).toMatch(/^from datetime.*jpg"\)$/s);
});

it('opens a link after showing its address', async () => {
  const phone = await openConversation(/Rename photos/);
  await pressControl('pathlib guide', 'link');

  await pressControl('Open link');

  await waitFor(() =>
    expect(phone.state.getState().openedUrls).toEqual([
      'https://docs.python.org/3/library/pathlib.html',
    ])
  );
});

it('replaces the answer when a message is edited and resent', async () => {
  await openConversation(/Rename photos/);
  fireEvent(await screen.findByText('Write a Python script that renames photos'), 'longPress');
  await pressControl('Edit and resend');
  await screen.findByText(/^Editing/);

  await typeText('Message', 'Explain interest');
  await pressControl('Send');

  expect(await screen.findByText('Interest on interest')).toBeVisible();
  expect(screen.queryByText('pathlib guide')).toBeNull();
});

it('deletes a message after confirmation', async () => {
  await openConversation(/Rename photos/);
  await pressControl('Answer options');
  await pressControl('Delete');

  await pressControl('Delete message');

  await waitUntilGone('pathlib guide');
  expect(screen.getByText('Write a Python script that renames photos')).toBeVisible();
});

it('switches the model of a chat', async () => {
  await openConversation(/Rename photos/);
  await pressControl(/Change model/);

  await pressControl(/Sample 4B/, 'radio');

  expect(await screen.findByRole('button', { name: /Change model, now Sample 4B/ })).toBeVisible();
});

it('does not ask for the microphone when dictation has no model', async () => {
  const phone = await launchScenario(sampleModels);
  await pressControl('Ask anything');

  await pressControl('Dictate');

  await screen.findByText('Dictation needs a speech model');
  expect(phone.state.getState().permissionStatuses).toEqual({});
});
