import { never, returnToForeground } from '../support/app';
import { phone } from '../support/fakes/phone';
import { DAY, HOUR, nextTurn, startProcess, withWorld } from './world';

const world = withWorld();

async function aSubscriber() {
  const app = await startProcess();
  await app.buyPlan('monthly');
  await app.settle();
  return app;
}

describe('a subscriber', () => {
  test('is never counted', async () => {
    const app = await aSubscriber();
    expect(await app.searches(7)).toEqual(Array(7).fill('found'));
    expect(app.state().spent).toEqual({});
  });

  test('is trusted for 72 hours of failed checks, which do not move checked_at', async () => {
    let app = await aSubscriber();
    await app.changeTestStore(() => ({ unreachable: true }));
    const { checked_at } = app.useEntitlementStore.getState();
    await world.pass(71.9 * HOUR);
    app = await startProcess();
    expect(app.isPremiumNow()).toBe(true);
    expect(app.useEntitlementStore.getState().checked_at).toBe(checked_at);
    await world.pass(0.2 * HOUR);
    expect((await app.searches(6)).at(-1)).toBe('limit');
  });

  test('with a stale cache is not counted, and not blocked at the limit', async () => {
    const app = await aSubscriber();
    await world.pass(4 * DAY);
    await app.search();
    expect(app.state().spent).toEqual({});
    await app.changeTestStore(() => ({ unreachable: true }));
    await world.pass(4 * DAY);
    await app.searches(5);
    await app.changeTestStore(() => ({ unreachable: false }));
    expect(await app.search()).toBe('found');
  });

  test('does not wait for a store that never answers', async () => {
    const app = await aSubscriber();
    const check = jest.spyOn(app.billing, 'getEntitlement').mockImplementation(never);
    expect(await app.search()).toBe('found');
    expect(check).not.toHaveBeenCalled();
  });

  test('is not undone by a slow check from before the purchase', async () => {
    const app = await startProcess();
    const { promise, answer } = deferred();
    jest.spyOn(app.billing, 'getEntitlement').mockReturnValueOnce(promise);
    const check = app.refreshEntitlement();
    await app.buyPlan('yearly');
    await nextTurn();
    answer({ premium: false, plan: null, expires_at: null });
    await check;
    expect(app.isPremiumNow()).toBe(true);
  });

  test('keeps Premium under a new anonymous id', async () => {
    await aSubscriber();
    phone.secrets.delete('session.token');
    expect((await startProcess()).isPremiumNow()).toBe(true);
  });

  test('is free from the next foreground after the subscription ends', async () => {
    const app = await aSubscriber();
    await app.changeTestStore(() => app.subscribedTo(null));
    await returnToForeground();
    await app.settle();
    expect([app.isPremiumNow(), app.left()]).toEqual([false, 5]);
  });
});

function deferred() {
  let answer!: (value: unknown) => void;
  return { promise: new Promise((resolve) => (answer = resolve)), answer };
}

describe('the local Billing', () => {
  test.each(['cancelled', 'pending', 'failed'])(
    'a purchase that is %s grants nothing',
    async (outcome) => {
      const app = await startProcess();
      await app.setTestOutcome(outcome);
      expect(await app.buyPlan('monthly')).toBe(outcome);
      await app.refreshEntitlement();
      expect(app.isPremiumNow()).toBe(false);
    },
  );

  test.each([
    ['success', true],
    ['failed', false],
  ])(
    'a pending purchase that ends in %s is settled at the next launch',
    async (outcome, premium) => {
      const app = await startProcess();
      await app.setTestOutcome('pending');
      await app.buyPlan('yearly');
      await app.setTestOutcome(outcome);
      expect((await startProcess()).isPremiumNow()).toBe(premium);
    },
  );

  test.each([
    ['monthly', '2026-07-10', '2027-07-10'],
    ['yearly', '2027-06-10', '2028-06-10'],
  ])('a %s plan runs for its period, and renews', async (plan, first, renewed) => {
    const app = await startProcess();
    await app.buyPlan(plan);
    expect(app.useEntitlementStore.getState().expires_at).toContain(first);
    await world.pass(370 * DAY);
    await app.refreshEntitlement();
    expect(app.useEntitlementStore.getState().expires_at).toContain(renewed);
  });

  test('a store that cannot tell whether a purchase still waits holds Buy for 72 hours', async () => {
    const app = await startProcess();
    const silent = { premium: false, plan: null, expires_at: null };
    jest.spyOn(app.billing, 'getEntitlement').mockResolvedValue(silent);
    await app.setTestOutcome('pending');
    await app.buyPlan('monthly');
    await app.setTestOutcome('failed');
    await world.pass(71 * HOUR);
    await app.refreshEntitlement();
    expect(await app.buyPlan('yearly')).toBe('pending');
    await world.pass(2 * HOUR);
    expect(await app.buyPlan('yearly')).toBe('failed');
  });

  test('a restore with no subscription finds nothing', async () => {
    expect(await (await startProcess()).restorePurchases()).toBe('nothing');
  });

  test("prices are written in the phone's locale", async () => {
    const app = await startProcess();
    const locales = jest.spyOn(require('expo-localization'), 'getLocales');
    locales.mockReturnValue([{ languageTag: 'fr-CA', currencyCode: 'CAD' }]);
    expect(await app.billing.getPlans()).toEqual([
      { id: 'monthly', price: '4,99\u00a0$' },
      { id: 'yearly', price: '39,99\u00a0$' },
    ]);
    locales.mockRestore();
  });
});
