import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { createTestPhone } from '../../test/support/testPhone';
import { waitUntil } from '../../test/support/waitUntil';

it('refuses a free user', async () => {
  const { premium } = await createTestPhone().startRuntime();

  expect(premium.assertPremium).toThrow(expect.objectContaining({ code: 'premium_required' }));
});

it('keeps a purchase after a restart offline', async () => {
  const phone = createTestPhone();
  await (await phone.startRuntime()).premium.purchasePremium();
  phone.state.setState({ isOnline: false });

  const { premium } = await phone.startRuntime();

  expect(premium.store.getState().isPremium).toBe(true);
});

it.each(['pending', 'canceled'])('grants nothing for a %s purchase', async nextPurchaseOutcome => {
  const { premium } = await createTestPhone({ nextPurchaseOutcome }).startRuntime();

  await premium.purchasePremium();

  expect(premium.store.getState().isPremium).toBe(false);
});

it('grants an approved purchase when the app returns to the foreground', async () => {
  const phone = createTestPhone();
  const { premium } = await phone.startRuntime();
  phone.state.setState({ isForeground: false, ownsPremium: true });

  phone.state.setState({ isForeground: true });

  await expect(waitUntil(() => premium.store.getState().isPremium)).resolves.toBeUndefined();
});

it('ends Premium when the store reports a refund at launch', async () => {
  const { premium } = await createTestPhone({
    ...PREMIUM_PHONE_STATE,
    ownsPremium: false,
  }).startRuntime();

  await expect(waitUntil(() => !premium.store.getState().isPremium)).resolves.toBeUndefined();
});
