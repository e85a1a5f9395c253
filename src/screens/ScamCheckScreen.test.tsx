import { screen } from '@testing-library/react-native';
import { freshInstall } from '../../dev/scenarios/common';
import { scamHistory } from '../../dev/scenarios/tools';
import { launchScenario, pressControl } from '../../test/support/launchApp';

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
