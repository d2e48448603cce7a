import releasedPhone from '../fixtures/phone-1.json';
import { killApp } from '../support/app';
import { phone } from '../support/fakes/phone';

const released = (key: string) => JSON.parse(releasedPhone[key]).data;
const store = (key: string, data: unknown) =>
  phone.storage.set(key, JSON.stringify({ version: 1, data }));

const [BOOKMARK] = released('saved').saved;
const [ALERT] = released('alerts').alerts;
const [SEARCH] = released('searches').searches;

async function restart() {
  killApp();
  require('@/store/allStored');
  await require('@/store/persistence').syncStoredState();
  return {
    ...require('@/store/bookmarks/bookmarkStore').useBookmarkStore.getState(),
    ...require('@/store/alerts/alertStore').useAlertStore.getState(),
    ...require('@/store/search/searchStore').useSearchStore.getState(),
    ...require('@/store/settings/settingsStore').useSettingsStore.getState(),
    yardList: require('@/store/location/yardStore').useYardStore.getState(),
    faults: require('@/store/storageHealthStore').useStorageFaults.getState(),
  };
}

const idsOf = (entries: { id: string }[]) => entries.map(({ id }) => id);

describe('an invalid entry', () => {
  test('leaves the valid ones in every store, is kept in a copy, and is reported once', async () => {
    store('saved', { saved: [null, { ...BOOKMARK, vehicle_id: 'x', saved_at: 'noon' }, BOOKMARK] });
    store('alerts', { ...released('alerts'), alerts: [{ ...ALERT, criteria: 7 }, ALERT, 'x'] });
    store('searches', { searches: [{}, SEARCH], spent: { '2027-01-06': 4, someday: 1 } });
    store('settings', { theme: 'sepia', unit: 'km' });
    const before = [...phone.storage.values()];
    const kept = {
      bookmarks: [{ id: BOOKMARK.vehicle_id }],
      alerts: [{ id: ALERT.id }],
      searches: [{ id: SEARCH.id }],
      spent: { '2027-01-06': 4 },
      theme: 'system',
      unit: 'km',
    };
    expect(await restart()).toMatchObject({ ...kept, faults: { bookmarks: 'damaged' } });
    expect([...phone.storage.values()]).toEqual(expect.arrayContaining(before));
    const again = await restart();
    expect(again).toMatchObject(kept);
    expect(again.faults).toEqual({});
  });

  test('leaves the valid ones on a full disk too', async () => {
    store('saved', { saved: [7, BOOKMARK] });
    phone.storageFault = 'full';
    expect((await restart()).bookmarks).toHaveLength(1);
  });

  test('is never cut down to a wider alert', async () => {
    const criteria = { ...ALERT.criteria, yard_ids: [7] };
    store('alerts', { ...released('alerts'), alerts: [{ ...ALERT, criteria }] });
    expect((await restart()).alerts).toEqual([]);
  });

  test('among the yards makes the app fetch them all again', async () => {
    const list = released('yards');
    store('yards', { ...list, yards: { ...list.yards, broken: {} } });
    const { yards, synced_at } = (await restart()).yardList;
    expect([Object.keys(yards), synced_at]).toEqual([Object.keys(list.yards), null]);
  });
});

describe('what release 1.1 set aside', () => {
  test('comes back behind what was stored since, and only once', async () => {
    store('saved.damaged.1799000000000', { saved: [BOOKMARK, { broken: true }] });
    store('alerts.damaged.1799000000000', { ...released('alerts'), alerts: [ALERT, {}] });
    store('alerts', { ...released('alerts'), alerts: [{ ...ALERT, id: 'since' }] });
    const { bookmarks, yards, alerts } = await restart();
    expect(idsOf(bookmarks)).toEqual([BOOKMARK.vehicle_id]);
    expect(Object.keys(yards)).toEqual([BOOKMARK.snapshot.yard.id]);
    expect(idsOf(alerts)).toEqual(['since', ALERT.id]);

    require('@/store/alerts/alertActions').deleteAlert(ALERT.id);
    await require('@/store/persistence').syncStoredState();
    expect(idsOf((await restart()).alerts)).toEqual(['since']);
  });

  test('stays where it is when it is cut off', async () => {
    const cut = releasedPhone.saved.slice(0, 200);
    phone.storage.set('saved.damaged.1', cut).set('saved', releasedPhone.saved);
    expect((await restart()).bookmarks).toHaveLength(1);
    expect(phone.storage.get('saved.damaged.1')).toBe(cut);
  });
});

test('an alert that ran in format 1 beside a deleted choice still runs', async () => {
  store('alerts', { ...released('alerts'), chosen_id: 'deleted' });
  await restart();
  expect(idsOf(require('@/store/alerts/alertStore').runningAlerts())).toEqual([ALERT.id]);
});
