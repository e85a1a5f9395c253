import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSampleRepositories } from '../../dev/fakes/sampleRepositories';
import { crashedModel, library } from '../../dev/scenarios/models';
import { FAKE_HUB_TOKEN } from '../../test/hub/fakeHub';
import { startTestHub } from '../../test/support/downloads';
import {
  launchApp,
  launchScenario,
  openTab,
  pressControl,
  restartApp,
  typeText,
  waitUntilGone,
} from '../../test/support/launchApp';
import { createTestPhone } from '../../test/support/testPhone';
import { findTaskModel } from '../models';

const repositories = createSampleRepositories();

async function openLibraryTab(tabName, phoneState) {
  const phone = createTestPhone(phoneState);
  await launchApp(phone, { hubUrl: (await startTestHub(repositories)).url });
  await openTab('Models');
  await pressControl(tabName, 'tab');
  return phone;
}

it('asks for the token of a gated model, then lists its files', async () => {
  const phone = await openLibraryTab('Hub');
  await typeText('Search the hub', 'research');
  await screen.findByDisplayValue('research');
  fireEvent(screen.getByLabelText('Search the hub'), 'submitEditing');
  await pressControl(/Research-4B/);
  await screen.findByText("Accept the model's terms on the hub first");

  await typeText('Access token', FAKE_HUB_TOKEN);
  await pressControl('Save token');

  expect(await screen.findByText('Recommended for this phone')).toBeOnTheScreen();
  expect(phone.state.getState().secrets).toEqual({ hubToken: FAKE_HUB_TOKEN });
});

it('asks for the token when the hub refuses a suggested model', async () => {
  const hub = await startTestHub(repositories.map(entry => ({ ...entry, isGated: true })));
  await launchApp(createTestPhone(), { hubUrl: hub.url });
  await openTab('Models');
  await pressControl('Suggested', 'tab');
  await pressControl('Download Qwen3 4B');

  await typeText('Access token', FAKE_HUB_TOKEN);
  await pressControl('Save token');

  expect(await screen.findByText('Ready')).toBeVisible();
});

it('asks for the token when the hub refuses the model of first run', async () => {
  const hub = await startTestHub(repositories.map(entry => ({ ...entry, isGated: true })));
  await launchApp(createTestPhone({ storedValues: {} }), { hubUrl: hub.url });
  await pressControl(/^Download/);
  await screen.findByText("Accept the model's terms on the hub first");

  await typeText('Access token', FAKE_HUB_TOKEN);
  await pressControl('Save token');

  expect(await screen.findByText('What’s on your mind?')).toBeVisible();
});

it('shows "Needs internet" in Hub while offline', async () => {
  await openLibraryTab('Hub', { isOnline: false });

  expect(await screen.findByText('Needs internet')).toBeVisible();
});

it('downloads on mobile data after consent', async () => {
  await openLibraryTab('Suggested', { isMetered: true });
  await pressControl('Download Qwen3 4B');

  await pressControl('Use mobile data');

  expect(await screen.findByText('Ready')).toBeVisible();
});

it('sets the default model of one task', async () => {
  const phone = await launchScenario(library);
  await openTab('Models');
  await pressControl(/Sample 14B/);

  await pressControl('Code', 'radio');

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Code' })).toBeChecked());
  const { database } = await phone.startRuntime();
  expect((await findTaskModel(database, 'code')).name).toBe('Sample 14B');
  expect((await findTaskModel(database, 'chat')).name).toBe('Sample 1.7B');
});

it('saves a sampling setting', async () => {
  const phone = await launchScenario(library);
  await openTab('Models');
  await pressControl(/Sample 1.7B/);
  await pressControl(/More options/);

  await pressControl('Increase Temperature');

  await screen.findByText('0.8');
  expect((await findTaskModel((await phone.startRuntime()).database, 'chat')).sampling).toEqual({
    temperature: 0.8,
  });
});

it('does not show first run again once it is skipped', async () => {
  const phone = createTestPhone({ storedValues: {} });
  await launchApp(phone);
  await pressControl('Look around first');
  await screen.findByText('On this phone');

  await restartApp(phone);

  expect(await screen.findByText('On this phone')).toBeVisible();
});

it('switches a model that crashed the app back on', async () => {
  await launchScenario(crashedModel);
  await openTab('Models');
  await pressControl(/Switched off/);

  await pressControl('Switch on');

  await waitUntilGone('Switched off');
  expect(screen.queryByText(/closed while loading/)).toBeNull();
});
