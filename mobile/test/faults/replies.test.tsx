import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { BLANK_CRITERIA } from '@/utils/search/criteria';
import { allowNotifications, openApp, startHeadless, watch } from '../alerts/support';
import releasedPhone from '../fixtures/phone-1.json';
import { layOut, SACRAMENTO, storeLocation } from '../map/openMap';
import { openTab, press } from '../support/actions';
import { launchApp } from '../support/app';
import { notificationSystem } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { openResults } from '../support/search';
import { CIVIC, CIVIC_AT_A, CIVICS, YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();
const OFFLINE = "You're offline";
const UNREADABLE = 'Something went wrong';
const FAULTS = [
  ['cut', OFFLINE],
  ['malformed', UNREADABLE],
  ['hang', OFFLINE],
] as const;

let unansweredPath: string | null = null;

// A request that will never be answered waits a fiftieth of the app's own deadline.
const { create } = axios;
axios.create = (defaults) => {
  const client = create(defaults);
  client.interceptors.request.use((request) =>
    request.url === unansweredPath ? { ...request, timeout: request.timeout / 50 } : request,
  );
  return client;
};

const cards = () => screen.queryAllByTestId('vehicle-card');
const spent = () =>
  Object.values(require('@/store/search/searchStore').useSearchStore.getState().spent);

/** Breaks `path` in each way, first under `begin` and then under Retry; at last it is only slow. */
async function failThenRecover(path: string, begin: () => Promise<unknown>, meanwhile = () => {}) {
  let attempt = begin;
  for (const [failure, title] of FAULTS) {
    unansweredPath = failure === 'hang' ? path : null;
    await server.setSwitches({ path, failure });
    await attempt();
    await screen.findByText(title);
    meanwhile();
    attempt = () => press('Retry');
  }
  unansweredPath = null;
  await server.setSwitches({ path, delayMs: 300 });
  await press('Retry');
}

const noFailureShown = () =>
  waitFor(() => expect(screen.queryAllByRole('button', { name: 'Retry' }).length).toBe(0));

describe('cut-off, malformed, unanswered and slow replies', () => {
  test.each(['/auth/anonymous', '/vehicles'])(
    'to %s cost Search nothing, and the one that arrives costs one',
    async (path) => {
      const submit = () => launchApp().then(() => press('Search'));
      await failThenRecover(path, submit, () => expect(spent()).toEqual([]));
      await screen.findByText('143 vehicles');
      expect(spent()).toEqual([1]);
    },
  );

  test('to typed text keep the text, and start no search for other cars', async () => {
    await launchApp();
    await failThenRecover(
      '/suggest',
      async () => {
        fireEvent.changeText(screen.getByLabelText('Type a car or paste a VIN'), '98 civic');
        await press('Search');
      },
      () => expect(screen.getByDisplayValue('98 civic')).toBeOnTheScreen(),
    );
    await press(/^(1998 )?Honda Civic/);
    expect(await screen.findByRole('button', { name: 'Model: Civic' })).toBeOnTheScreen();
    expect(spent()).toEqual([]);
  });

  test.each([
    ['/makes', 'Make', /^Honda/, 'radio'],
    ['/yards', 'Yards', new RegExp(`^${YARD_A}`), 'checkbox'],
  ])('to %s are not shown as an empty picker', async (path, field, option, role) => {
    const open = () => launchApp().then(() => press(new RegExp(`^${field}: `)));
    await failThenRecover(path, open, () => expect(screen.queryByText('Nothing found')).toBeNull());
    expect(await screen.findByRole(role, { name: option })).toBeOnTheScreen();
  });

  test("to a filter's first page are not shown as no cars, and keep the filter", async () => {
    await openResults(CIVICS);
    await screen.findByRole('radio', { name: '1 day · 2' });
    await failThenRecover(
      '/vehicles',
      () => press('1 day · 2', 'radio'),
      () => expect([cards().length, screen.queryByText('No vehicles match')]).toEqual([0, null]),
    );
    await waitFor(() => expect(cards().length).toBe(2));
    expect(spent()).toEqual([1]);
  });

  test('to a later page keep the cars above it, and neither skip nor repeat one', async () => {
    await openResults(BLANK_CRITERIA);
    const list = await screen.findByTestId('results-list');
    const listed = () => list.props.data.flatMap((row) => row.id ?? []);
    await failThenRecover(
      '/vehicles',
      async () => fireEvent(list, 'endReached'),
      () => expect(listed()).toHaveLength(50),
    );
    await waitFor(() => expect(listed()).toHaveLength(100));
    expect([new Set(listed()).size, spent()]).toEqual([100, [1]]);
  });

  test('to /yards say that Results is incomplete', async () => {
    const open = () => openResults(CIVICS);
    await failThenRecover('/yards', open, () => expect(cards().length).toBeGreaterThan(0));
    expect(await screen.findAllByText(YARD_A)).not.toHaveLength(0);
    await noFailureShown();
  });

  test('to details are not shown as a car that is gone', async () => {
    const [id] = await server.addVehicles(YARD_A, [{ ...CIVIC, row_label: '77' }]);
    await failThenRecover(
      '/vehicles',
      () => launchApp(`/vehicle/${id}`),
      () => expect(screen.queryByText(/not found|No longer listed/)).toBeNull(),
    );
    expect(await screen.findByText('Row 77')).toBeOnTheScreen();
  });

  test("to the map's counts are not shown as no cars in range", async () => {
    storeLocation(SACRAMENTO, 25);
    await failThenRecover(
      '/vehicles/counts',
      () => launchApp('/map'),
      () => expect(screen.queryByTestId('map-page')).toBeNull(),
    );
    await layOut('map-page', 700);
    expect(await screen.findByText('2 yards · 130 matching vehicles in range')).toBeVisible();
    expect(spent()).toEqual([]);
  });

  test('to the check of bookmarks change none, and the one that arrives does', async () => {
    phone.storage.set('saved', releasedPhone.saved);
    await failThenRecover(
      '/vehicles',
      () => launchApp().then(() => openTab('Saved')),
      () => expect([cards().length, phone.storage.get('saved')]).toEqual([1, releasedPhone.saved]),
    );
    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
    await noFailureShown();
  });

  test.each(FAULTS)('to an alert check (%s) show on the list, and lose no car', async (failure) => {
    startHeadless();
    allowNotifications();
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    unansweredPath = failure === 'hang' ? '/vehicles' : null;
    await server.setSwitches({ path: '/vehicles', failure });
    await openApp('/alerts');
    await screen.findByText('The check did not finish');
    unansweredPath = null;
    await server.setSwitches({ delayMs: 300 });
    await press('Retry');
    await waitFor(() => expect(notificationSystem.presented).toEqual([CIVIC_AT_A]));
    await noFailureShown();
    expect(spent()).toEqual([]);
  });
});
