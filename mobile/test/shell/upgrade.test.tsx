import { screen } from '@testing-library/react-native';
import release11 from '../fixtures/phone-1-release-1.1.json';
import format2 from '../fixtures/phone-2.json';
import { allowNotifications, app, startHeadless } from '../alerts/support';
import { openTab } from '../support/actions';
import { launchApp } from '../support/app';
import { shiftPhoneClock } from '../support/clock';
import { trayTitles } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { CIVIC, CIVIC_AT_A, YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';

// Each fixture is what a release stored in a browser, on the stand-in's seed. None is regenerated.

const server = withStandIn();
const dataOf = (stored: Record<string, string>, key: string) => JSON.parse(stored[key]).data;

/** The phone as that release left it, a minute later. */
function restore(stored: Record<string, string>) {
  phone.storage = new Map(Object.entries(stored));
  shiftPhoneClock(Date.parse(dataOf(stored, 'entitlement').checked_at) + 60_000 - Date.now());
}

async function expectNothingLost() {
  await require('@/store/persistence').syncStoredState();
  expect([...phone.storage.keys()].filter((key) => /damaged|salvaged/.test(key))).toEqual([]);
}

test("release 1.1's bookmarks, alerts, matches and filtered search open with no signal", async () => {
  restore(release11);
  phone.online = false;
  await launchApp('/saved');
  const cards = await screen.findAllByTestId('vehicle-card');
  expect(cards).toHaveLength(2);
  expect(cards[0]).toHaveTextContent(/1997 Honda Civic.*Oak Hollow/);
  await openTab('Alerts');
  await screen.findByRole('switch', { name: /^1996–2000 Honda Civic. Last match/, checked: true });
  await screen.findByRole('switch', { name: /^Work truck/, checked: false });
  await screen.findByText('Show 5 recent matches');

  const [group] = dataOf(release11, 'alerts').match_lists;
  await launchApp(`/matches/${group.id}`);
  await screen.findByRole('heading', { name: '4 new matches' });

  await launchApp();
  await screen.findByLabelText(/^Reopen 1996–2000 Honda Civic/);
  expect(require('@/store/search/searchStore').useSearchStore.getState()).toMatchObject({
    searches: [
      { filters: { attributes: { color: ['Red'] }, added_within_days: 30, sort: 'distance' } },
    ],
    spent: dataOf(release11, 'searches').spent,
  });
  await expectNothingLost();
});

test("release 1.1's alert goes on reporting, and keeps its history", async () => {
  const alerts = dataOf(release11, 'alerts');
  // The fixture's yards and its place among the arrivals mean nothing to this server.
  alerts.alerts[0].criteria.yard_ids = [];
  alerts.alerts[0].cursor = { position: null, phone_time: Date.now() };
  phone.storage = new Map(Object.entries(release11));
  phone.storage.set('alerts', JSON.stringify({ version: 1, data: alerts }));
  allowNotifications();
  await server.addVehicles(YARD_A, [CIVIC]);
  startHeadless();
  expect([await app().checkAlerts(), trayTitles()]).toEqual([true, [CIVIC_AT_A]]);
  await launchApp('/alerts');
  expect(await screen.findByText('Show 6 recent matches')).toBeOnTheScreen();
  await expectNothingLost();
});

test("format 2's My cars, search by yard, bookmarks and alert open with no signal", async () => {
  restore(format2);
  phone.online = false;
  await launchApp(`/results/${dataOf(format2, 'searches').searches[0].id}`);
  expect(await screen.findAllByTestId('vehicle-row')).not.toHaveLength(0);
  await launchApp();
  await screen.findAllByText('Daily driver');
  await openTab('Saved');
  expect(await screen.findAllByTestId('vehicle-card')).toHaveLength(2);
  await openTab('Alerts');
  await screen.findByText('1996–2000 Honda Civic · Coupe');
  await screen.findByText('Show 4 recent matches');
  await expectNothingLost();
});
