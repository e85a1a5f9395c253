import { screen } from '@testing-library/react-native';
import { failingQuery, unreadableDatabase } from '../dev/scenarios/common';
import { launchScenario } from '../test/support/launchApp';

it('says that nothing was deleted when the database does not open', async () => {
  await launchScenario(unreadableDatabase);

  expect(await screen.findByText(/Nothing was deleted/)).toBeVisible();
});

it('offers a way back when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await launchScenario(failingQuery);

  expect(await screen.findByRole('button', { name: 'Back to Home' })).toBeVisible();
});
