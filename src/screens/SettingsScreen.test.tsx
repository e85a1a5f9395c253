import { screen, waitFor } from '@testing-library/react-native';
import { stalledAnswer } from '../../dev/scenarios/chat';
import { freshInstall } from '../../dev/scenarios/common';
import { listConversations } from '../chat';
import { launchScenario, openTab, pressControl, typeText } from '../../test/support/launchApp';

async function openPremium(phoneState) {
  const phone = await launchScenario({ phoneState });
  await openTab('Settings');
  await pressControl(/Atoll Premium/);
  return phone;
}

it('saves custom instructions as they are typed', async () => {
  await launchScenario(freshInstall);
  await openTab('Settings');
  await pressControl(/Custom instructions/);

  await typeText('What should Atoll know in every chat?', 'Be brief');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /Be brief/ })).toBeVisible();
});

it('clears chats, models and secrets during a running answer', async () => {
  const phone = await launchScenario({
    ...stalledAnswer,
    phoneState: { secrets: { token: 'secret' } },
  });
  await pressControl('Ask anything');
  await pressControl(/easy dinners/);
  await screen.findByText('Sheet-pan salmon');
  await pressControl('Back');
  await openTab('Settings');
  await pressControl(/Clear all data/);

  await pressControl('Delete everything');

  await waitFor(() => expect(phone.state.getState().storedValues.settings).toBeUndefined());
  const { database, services } = await phone.startRuntime();
  expect(await listConversations(database, 1)).toEqual([]);
  expect(await services.fileSystem.listDirectory('models')).toEqual([]);
  expect(phone.state.getState().secrets).toEqual({});
});

it('unlocks Premium at the price of the store', async () => {
  await openPremium({});

  await pressControl('Buy for $14.99');

  expect(await screen.findByText('Premium is yours')).toBeVisible();
});

it('unlocks Premium on retry after a failed purchase', async () => {
  const phone = await openPremium({ nextPurchaseOutcome: 'failed' });
  await pressControl('Buy for $14.99');
  await screen.findByText(/couldn’t complete/);
  phone.state.setState({ nextPurchaseOutcome: 'purchased' });

  await pressControl('Try again');

  expect(await screen.findByText('Premium is yours')).toBeVisible();
});

it('restores a purchase from another device', async () => {
  const phone = await openPremium({});
  phone.state.setState({ ownsPremium: true });

  await pressControl('Restore purchase');

  expect(await screen.findByText('Premium is yours')).toBeVisible();
});

it('shows that upscaling needs no download', async () => {
  await launchScenario(freshInstall);
  await openTab('Settings');

  await pressControl(/Default models/);

  expect(await screen.findByRole('button', { name: /^Upscaling/ })).toHaveTextContent(/Built in/);
});
