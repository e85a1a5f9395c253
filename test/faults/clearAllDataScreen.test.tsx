import { screen } from '@testing-library/react-native';
import { createFakeLlm } from '../../dev/fakes/fakeLlm';
import { launchApp, openTab, pressControl, typeText } from '../support/launchApp';
import { waitUntil } from '../support/waitUntil';
import { createInstall, listSavedRows } from './support/installs';

it('erases at the next launch when the app is killed while its model is being released', async () => {
  const { phone } = await createInstall([]);
  let isReleasing = false;
  async function loadModel(options) {
    const session = await createFakeLlm().loadModel(options);
    function stallRelease() {
      isReleasing = true;
      return new Promise<never>(() => undefined);
    }
    return { ...session, release: stallRelease };
  }
  await launchApp(phone, { llm: { loadModel } });
  await pressControl('Ask anything');
  await typeText('Message', 'Hello');
  await pressControl('Send');
  await screen.findByRole('button', { name: 'Copy answer' });
  await pressControl('Back');
  await openTab('Settings');
  await pressControl(/Clear all data/);

  await pressControl('Delete everything');
  await waitUntil(() => isReleasing);

  expect(await listSavedRows(await phone.startRuntime())).toEqual([]);
});
