import { fireEvent, screen } from '@testing-library/react-native';
import { history } from '../../dev/scenarios/chat';
import {
  launchScenario,
  openTab,
  pressControl,
  typeText,
  waitUntilGone,
} from '../../test/support/launchApp';

async function runRowAction(title, actionName) {
  await launchScenario(history);
  await openTab('Chats');
  await screen.findByText('Weekend in Lisbon');
  fireEvent(screen.getByRole('button', { name: title }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('renames a chat', async () => {
  await runRowAction(/Bike repair/, 'Rename');

  await typeText('Name', 'Gears');
  await pressControl('Save');

  expect(await screen.findByText('Gears')).toBeVisible();
});

it('deletes a chat after confirmation', async () => {
  await runRowAction(/Bike repair/, 'Delete');

  await pressControl('Delete chat');

  await waitUntilGone('Bike repair');
  expect(screen.getByText('Cover letter')).toBeVisible();
});
