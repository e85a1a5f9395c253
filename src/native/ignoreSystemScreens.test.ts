import { createTestPhone } from '../../test/support/testPhone';
import { PREMIUM_PRODUCT_ID } from './entitlements';
import { ignoreSystemScreens } from './ignoreSystemScreens';

it.each([
  ['the image picker', ({ imagePicker }) => imagePicker.pickImage('library')],
  ['the video picker', ({ videoPicker }) => videoPicker.pickVideo()],
  ['the photo selection sheet', ({ photoLibrary }) => photoLibrary.chooseMorePhotos()],
  ['the purchase sheet', ({ entitlements }) => entitlements.purchaseProduct(PREMIUM_PRODUCT_ID)],
])('stays in the foreground behind %s', async (_, openScreen) => {
  const phone = createTestPhone();
  const services = ignoreSystemScreens(await phone.startProcess());

  const screenClosed = openScreen(services);
  phone.state.setState({ isForeground: false });
  await screenClosed;

  expect(services.appLifecycle.getState().isForeground).toBe(true);
});

it('reports the background once the picker has closed', async () => {
  const phone = createTestPhone();
  const { appLifecycle, imagePicker } = ignoreSystemScreens(await phone.startProcess());
  await imagePicker.pickImage('library');

  phone.state.setState({ isForeground: false });

  expect(appLifecycle.getState().isForeground).toBe(false);
});
