import { screen } from '@testing-library/react-native';
import { createSampleRepositories } from '../../dev/fakes/sampleRepositories';
import { startTestHub } from '../support/downloads';
import { launchApp, openTab, pressControl } from '../support/launchApp';
import { createTestPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

test('check 2, download with interruption: downloading, paused, then ready from the same byte', async () => {
  const hub = await startTestHub(createSampleRepositories());
  hub.downloadFaults.push(undefined, { type: 'stall', afterBytes: 1000 });
  const phone = createTestPhone();
  await launchApp(phone, { hubUrl: hub.url });
  await openTab('Models');
  await pressControl('Suggested', 'tab');
  await pressControl('Download Qwen3 4B');
  await screen.findByRole('button', { name: 'Pause Qwen3 4B' });
  await waitUntil(() => hub.downloadFaults.length === 0);

  phone.state.setState({ isOnline: false });
  await screen.findByText('Paused at 1.0 MB of 12 MB');
  phone.state.setState({ isOnline: true });
  await pressControl('Resume Qwen3 4B');

  expect(await screen.findByText('Ready')).toBeVisible();
  expect(hub.transferredBytes).toBe(12e6 + 1000);
});
