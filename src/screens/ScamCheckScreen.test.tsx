import { screen, waitFor } from '@testing-library/react-native';
import { freshInstall } from '../../dev/scenarios/common';
import { scamHistory } from '../../dev/scenarios/tools';
import { launchScenario, pressControl, typeText } from '../../test/support/launchApp';

async function checkExample() {
  await launchScenario(freshInstall);
  await pressControl(/^Scam Check/);
  await pressControl(/A parcel fee/);
  await pressControl('Check message');
  await screen.findByText('This looks like a scam');
}

it('explains a scam with no model', async () => {
  await checkExample();

  expect(screen.getByText('The real address is usps.com.')).toBeVisible();
});

it('does not make the link tappable', async () => {
  await checkExample();

  expect(screen.getByText('usps-redeliver.example')).not.toHaveProp('onPress');
});

it('does not call a message in an unread language safe', async () => {
  await launchScenario(scamHistory);
  await pressControl(/^Scam Check/);
  await pressControl('History');

  await pressControl(/Hola mamá/);

  expect(await screen.findByRole('heading', { name: 'Only partly checked' })).toBeVisible();
});

it('removes the length error when the text changes', async () => {
  await launchScenario(freshInstall);
  await pressControl(/^Scam Check/);
  await typeText('Message to check', 'word '.repeat(2100));
  await pressControl('Check message');
  await screen.findByText(/longer than 10,000/);

  await typeText('Message to check', 'Shorter');

  await waitFor(() => expect(screen.queryByText(/longer than 10,000/)).toBeNull());
});
