// What the screens say about a missing model file, a load that runs out of memory and a full disk.

import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { importSampleMediaModels } from '../../dev/scenarios/create';
import { launchApp, openTab, pressControl, restartApp, typeText } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';
import { createFaultInjector } from './support/injectFault';
import { createInstall, listSavedRows } from './support/installs';

const FULL_DISK_TEXT = 'Your phone is out of storage. Free some space and try again.';
const ANSWER = 'Rex is a good name.';
const ANSWERING_LLM = createFakeLlm({ getReply: () => ({ text: ANSWER, reasoning: '' }) });

async function openEarlierChat() {
  await openTab('Chats');
  await pressControl(/^Earlier/);
}

async function sendQuestion() {
  await openEarlierChat();
  await typeText('Message', 'Is it a good name?');
  await pressControl('Send');
}

async function generateImage() {
  await pressControl(/^Create,/);
  await typeText('Prompt', 'red kite');
  await pressControl('Generate');
}

async function fixGrammar() {
  await pressControl(/^Writing/);
  await pressControl(/Fix a quick note/);
  await pressControl('Fix grammar');
}

function createInstallWithModels(state?) {
  return createInstall([{ installModels: importSampleMediaModels }], state);
}

async function expectRowsKept({ phone, savedRows }) {
  expect(await listSavedRows(await phone.startRuntime())).toEqual(
    expect.arrayContaining(savedRows)
  );
}

it.each([
  ['Chat', sendQuestion],
  ['Create', generateImage],
  ['Writing', fixGrammar],
])('%s says that the model’s file is missing', async (_name, startFeature) => {
  const install = await createInstallWithModels();
  rmSync(join(install.phone.rootDirectory, 'models'), { recursive: true });
  await launchApp(install.phone);

  await startFeature();

  await screen.findByText('This model’s file is missing. Delete it in Models and add it again.');
  await expectRowsKept(install);
});

it('Create says that a job needs more memory than the device has', async () => {
  const install = await createInstallWithModels({ totalMemoryBytes: 5e8 });
  await launchApp(install.phone);

  await generateImage();

  await screen.findByText(/^This needs more memory than this device has/);
  await expectRowsKept(install);
});

it('Chat says that loading the model closed the app, and loads it again on request', async () => {
  const install = await createInstall([]);
  const loadModel = jest.fn(() => new Promise<never>(() => undefined));
  await launchApp(install.phone, { llm: { loadModel } });
  await sendQuestion();
  await waitUntil(() => loadModel.mock.calls.length > 0);

  await restartApp(install.phone, { llm: ANSWERING_LLM });
  await openEarlierChat();
  await pressControl('Retry');

  await screen.findByText(/^Atoll closed while loading this model\. It may be too large/);
  await pressControl('Load anyway');
  await screen.findByText(ANSWER);
  await expectRowsKept(install);
});

it('Chat reports a disk that fills during an answer, and offers Retry once there is room', async () => {
  const install = await createInstall([]);
  const { phone } = install;
  function getReply() {
    if (injector.callLabels.length === 0) injector.startCounting();
    return { text: ANSWER, reasoning: '' };
  }
  const fault = { type: 'fullDisk', callIndex: 0 } as const;
  const injector = createFaultInjector(phone, fault, { llm: createFakeLlm({ getReply }) });
  await launchApp(phone, injector.overrideServices);

  await sendQuestion();

  await screen.findByText(FULL_DISK_TEXT);
  phone.state.setState({ isForeground: false });
  injector.freeSpace();
  phone.state.setState({ isForeground: true });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(ANSWER)).toBeVisible();
  await expectRowsKept(install);
});

it('Create reports a disk that fills during a job, and offers Retry once there is room', async () => {
  const install = await createInstallWithModels();
  const { phone } = install;
  const injector = createFaultInjector(phone, { type: 'fullDisk', callIndex: 0 }, services => ({
    imageResizer: {
      ...services.imageResizer,
      async writeUprightCopy(...parameters) {
        injector.startCounting();
        return services.imageResizer.writeUprightCopy(...parameters);
      },
    },
  }));
  await launchApp(phone, injector.overrideServices);

  await generateImage();

  await screen.findByText(FULL_DISK_TEXT);
  phone.state.setState({ isForeground: false });
  injector.freeSpace();
  phone.state.setState({ isForeground: true });
  await pressControl('Retry');
  await screen.findByText('Saved to Gallery');
  await expectRowsKept(install);
});
