import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { history } from '../../dev/scenarios/chat';
import { allModels, buildSamplePhoto, longChat } from '../../dev/scenarios/chatMemory';
import { launchScenario, openTab, pressControl, typeText } from '../../test/support/launchApp';
import { createTestPhone, writePickedFile } from '../../test/support/testPhone';
import { App } from '../App';

async function sendText(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

it('shows what was recalled, and forgets it', async () => {
  await launchScenario(longChat);
  await openTab('Chats');
  await pressControl(/Moving house/);
  await sendText('Which beagle?');

  await pressControl('Memory, 2 recalled');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Forget' }))[0]);

  expect(await screen.findByText('You · Forgotten')).toBeOnTheScreen();
});

it('finds a chat by the text of a message', async () => {
  await launchScenario(history);
  await openTab('Chats');

  await typeText('Search chats', 'Alfama');

  expect(await screen.findByText(/first morning in Alfama/)).toBeVisible();
});

it('exports a chat as Markdown', async () => {
  const phone = await launchScenario(history);
  await openTab('Chats');
  await pressControl(/Bike repair/);

  await pressControl('Chat options');
  await pressControl('Export');

  await waitFor(() =>
    expect(phone.state.getState().sharedItems).toEqual([
      {
        fileName: 'Bike repair.md',
        text: expect.stringMatching(/^# Bike repair\n\n## You\n\nMy chain.*\n\n## Atoll\n\nStart/),
      },
    ])
  );
});

it('offers a vision model for a photo', async () => {
  const phone = await launchScenario(allModels);
  phone.state.setState({
    nextPickedFiles: [writePickedFile('coast.jpg', await buildSamplePhoto())],
  });
  await pressControl('Ask anything');
  await pressControl('Attach');
  await pressControl('Choose a photo');

  await pressControl('Switch');
  await pressControl('Send');

  expect(await screen.findByText(/dark headland on the left/)).toBeVisible();
});

it('opens a web source', async () => {
  const phone = await launchScenario(longChat);
  await pressControl('Ask anything');
  await pressControl('Search', 'switch');
  await sendText('When is the ferry?');

  await pressControl('ferry.example');

  await waitFor(() =>
    expect(phone.state.getState().openedUrls).toEqual(['https://ferry.example/times'])
  );
});

it('disables Search while offline', async () => {
  await launchScenario({ ...longChat, phoneState: { ...longChat.phoneState, isOnline: false } });

  await pressControl('Ask anything');

  expect(await screen.findByRole('switch', { name: 'Needs internet' })).toBeDisabled();
});

it('hides Search without a search service, as on the phone', async () => {
  const phone = createTestPhone(longChat.phoneState);
  await longChat.seedData(await phone.startRuntime());
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={{ ...(await phone.startProcess()), webSearch: undefined }} />);

  await pressControl('Ask anything');

  await screen.findByLabelText('Message');
  expect(screen.queryByRole('switch')).toBeNull();
});
