import { screen } from '@testing-library/react-native';
import { freshInstall } from '../../dev/scenarios/common';
import { launchScenario, openTab, pressControl } from '../support/launchApp';

test('check 1, empty start: Chat shows "Get model", which leads to Model Library', async () => {
  await launchScenario(freshInstall);
  await openTab('Chats');
  await pressControl('New chat');
  await screen.findByText('Chat needs a model');

  await pressControl('Get model');

  expect(await screen.findByText('Models for Chat')).toBeVisible();
});
