import { createTestPhone } from '../../test/support/testPhone';
import { ignoreSystemScreens } from './ignoreSystemScreens';

it('stays in the foreground behind a picker', async () => {
  const phone = createTestPhone();
  const { appLifecycle, imagePicker } = ignoreSystemScreens(await phone.startProcess());

  const picking = imagePicker.pickImage('library');
  phone.state.setState({ isForeground: false });
  await picking;

  expect(appLifecycle.getState().isForeground).toBe(true);
});

it('reports the background once the picker has closed', async () => {
  const phone = createTestPhone();
  const { appLifecycle, imagePicker } = ignoreSystemScreens(await phone.startProcess());
  await imagePicker.pickImage('library');

  phone.state.setState({ isForeground: false });

  expect(appLifecycle.getState().isForeground).toBe(false);
});
