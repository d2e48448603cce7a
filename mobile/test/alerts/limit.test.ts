import { phone } from '../support/fakes/phone';
import { app, downgrade, startHeadless, storedAlerts, watch } from './support';

// The limit is kept on the phone, so it holds with no signal.
beforeEach(() => {
  phone.online = false;
  startHeadless();
});

describe('the limit', () => {
  const ids = () => storedAlerts().map(({ id }) => id);
  const runningIds = () =>
    app()
      .runningAlerts()
      .map(({ id }) => id);

  async function downgradeWithThree() {
    await app().buyPlan('monthly');
    for (const id of ['a', 'b', 'c']) await watch(id);
    await app().switchAlert('a', false);
    await downgrade();
  }

  it('lets one of two racing saves through, and counts an alert that is off', async () => {
    expect(await Promise.all([watch('a'), watch('b'), watch('a')])).toEqual([
      'saved',
      'limit',
      'saved',
    ]);
    await app().switchAlert('a', false);
    expect(await watch('b')).toBe('limit');
    expect(ids()).toEqual(['a']);
  });

  it('waits for the stored alerts, and refuses while they cannot be read', async () => {
    await watch('a');
    startHeadless();
    expect(await watch('b')).toBe('limit');
    phone.storageFault = 'read';
    startHeadless();
    expect(await watch('b')).toBe('unreadable');
    phone.storageFault = null;
    expect(await watch('b')).toBe('limit');
    expect(ids()).toEqual(['a']);
  });

  it('asks the store before it refuses a subscriber', async () => {
    await watch('a');
    await app().buyPlan('monthly');
    await app().refreshEntitlement();
    await app().useEntitlementStore.update(() => ({ premium: false }));
    expect(await watch('b')).toBe('saved');
  });

  it('refuses an undo once another alert has taken the place', async () => {
    await watch('a');
    const undo = app().deleteAlert('a');
    await watch('b');
    expect(await undo()).toBe('limit');
    expect(ids()).toEqual(['b']);
  });

  it('runs any one alert after a downgrade, and all as they were after an upgrade', async () => {
    await downgradeWithThree();
    expect(runningIds()).toEqual(['b']);
    await app().switchAlert('c', true);
    startHeadless();
    await app().loadAlerts();
    expect(runningIds()).toEqual(['c']);
    await app().buyPlan('monthly');
    expect(runningIds()).toEqual(['b', 'c']);
  });

  it('starts no other alert when the free one is switched off', async () => {
    await downgradeWithThree();
    await app().switchAlert('b', false);
    expect(runningIds()).toEqual([]);
  });

  it('starts no other alert when the free one is deleted, until the user picks one', async () => {
    await downgradeWithThree();
    app().deleteAlert('b');
    expect(runningIds()).toEqual([]);
    app().deleteAlert('a');
    expect(runningIds()).toEqual([]);
    await app().switchAlert('c', true);
    expect(runningIds()).toEqual(['c']);
    app().deleteAlert('c');
    await watch('d');
    expect(runningIds()).toEqual(['d']);
  });

  it('lets a former subscriber edit and undo, but not add', async () => {
    await downgradeWithThree();
    expect(await watch('c', { model: 'Accord' })).toBe('saved');
    const undo = app().deleteAlert('b');
    expect(await watch('d')).toBe('limit');
    expect(await undo()).toBe('saved');
    expect([ids(), runningIds()]).toEqual([['a', 'b', 'c'], ['b']]);
  });
});
