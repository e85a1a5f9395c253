import { createTestPhone } from '../../test/support/testPhone';

it('keeps concurrent changes after a restart', async () => {
  const phone = createTestPhone();
  const { updateSettings } = (await phone.startRuntime()).settings;
  await Promise.all([
    updateSettings({ theme: 'dark' }),
    updateSettings({ customInstructions: 'Be brief' }),
  ]);

  const { settings } = await phone.startRuntime();

  expect(settings.store.getState()).toMatchObject({
    theme: 'dark',
    customInstructions: 'Be brief',
  });
});

it('replaces only an invalid stored value with its default', async () => {
  const storedValues = { settings: '{"theme":"purple","customInstructions":"Be brief"}' };

  const { settings } = await createTestPhone({ storedValues }).startRuntime();

  expect(settings.store.getState()).toMatchObject({
    theme: 'system',
    customInstructions: 'Be brief',
  });
});
