import { describeDeparture } from '@/utils/bookmarks/departure';
import { loadYard, startHeadless } from '../alerts/support';
import { CIVIC } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();

test('a bookmark follows any reply that holds its vehicle, and is written only on a change', async () => {
  startHeadless();
  const { addBookmark, useBookmarkStore } = require('@/store/bookmarks/bookmarkStore');
  const yardId = await server.addYard({ name: 'Cedar Flats', lat: 39, lng: -121 });
  const moveTo = (row_label: string) =>
    loadYard(server, yardId, [{ ...CIVIC, stock_number: '1', row_label }]);
  async function fetchYard() {
    const { getVehiclePage } = require('@/services/repositories/vehicles');
    const { items } = await getVehiclePage({ yard_ids: [yardId] });
    await require('@/store/persistence').syncStoredState();
    return items;
  }

  await moveTo('4');
  addBookmark((await fetchYard())[0]);
  const before = useBookmarkStore.getState();
  await fetchYard();
  expect(useBookmarkStore.getState()).toBe(before);
  await moveTo('9');
  await fetchYard();
  expect(useBookmarkStore.getState().bookmarks).toMatchObject([{ vehicle: { row_label: '9' } }]);
});

test.each([
  [{}, true, 'No longer listed in that row', /may only have been moved/],
  [{ row_label: null }, true, 'No longer listed', /may only have been moved/],
  [{ stock_number: '1' }, true, 'No longer listed', /has left/],
  [{ vin: '1HGEJ814XWL012345' }, true, 'No longer listed', /has left/],
  [{}, false, 'No longer listed', /has left/],
])('a vehicle with %j that is gone (yard open: %s) is "%s"', (facts, active, label, detail) => {
  const vehicle = { stock_number: null, vin: null, row_label: '4', ...facts };
  expect(describeDeparture(vehicle, { active })).toEqual({
    label,
    detail: expect.stringMatching(detail),
  });
});
