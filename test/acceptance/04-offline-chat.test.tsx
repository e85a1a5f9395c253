import { screen } from '@testing-library/react-native';
import { buildChatModel } from '../models/chatModel';
import { launchScenario, openTab, pressControl, restartApp, typeText } from '../support/launchApp';
import { writePickedFile } from '../support/testPhone';

test('check 4, offline chat: llama.cpp answers, and both messages survive a restart', async () => {
  const phone = await launchScenario({ phoneState: { isOnline: false } });
  phone.state.setState({ nextPickedFiles: [writePickedFile('model.gguf', buildChatModel())] });
  await pressControl('Agent, Get model');
  await pressControl('Import a model file');
  await pressControl('Continue');
  await pressControl('Ask anything');
  await typeText('Message', 'Remember this: my dog is Rex.');
  await pressControl('Send');
  await screen.findByRole('button', { name: 'Copy answer' });

  await restartApp(phone);
  await openTab('Chats');
  await pressControl(/Remember this/);

  expect(await screen.findByText('Remember this: my dog is Rex.')).toBeVisible();
  expect(await screen.findByText('Your dog is Rex.')).toBeVisible();
});
