import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { never, returnToForeground, setOnline, uninstallApp } from '../support/app';
import { fireBackgroundTasks, taskScheduler } from '../support/fakes/backgroundTasks';
import { notificationSystem, tapNotification, trayTitles } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { withStandIn } from '../support/server';
import { pick, press } from '../support/actions';
import { CIVIC, CIVIC_AT_A, civics, YARD_A } from '../support/seed';
import {
  allowNotifications,
  app,
  downgrade,
  endProcess,
  openApp,
  saveInEditor,
  startHeadless,
  storedAlerts,
  watch,
} from './support';

const server = withStandIn();
const CIVIC_LINK = '/alert/new?make=Honda&model=Civic&year_from=1996&year_to=2000';

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name (optional)'), name);
const names = () => storedAlerts().map(({ name }) => name);

beforeEach(startHeadless);

describe('the editor', () => {
  it('needs a make and years in order, and asks to notify only on a save', async () => {
    await openApp('/alert/new?year_from=2000&year_to=1996');
    await press('Save alert');
    await screen.findByText('An alert needs a make.');
    await pick('Make', 'Honda');
    await press('Save alert');
    await screen.findByText('Not saved. Check the years.');
    expect([storedAlerts(), notificationSystem.prompts]).toEqual([[], 0]);
    await pick('To year', '2004');
    await saveInEditor();
    expect([storedAlerts().length, notificationSystem.prompts]).toEqual([1, 1]);
    await waitFor(() => expect(taskScheduler.registered.size).toBe(1));
  });

  it('saves when notifications are denied, and a banner stays until they are on', async () => {
    notificationSystem.answer = 'denied';
    await openApp(CIVIC_LINK);
    await saveInEditor();
    await screen.findByText('Notifications are off');
    expect(screen.getByText('1996–2000 Honda Civic')).toBeOnTheScreen();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    allowNotifications();
    await returnToForeground();
    await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  });

  it('makes one alert from a double Save, for a subscriber too', async () => {
    await app().buyPlan('monthly');
    await openApp(CIVIC_LINK);
    const save = screen.getByLabelText('Save alert');
    await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
    await screen.findByText('Alert saved');
    expect(storedAlerts()).toHaveLength(1);
  });

  it('holds a link to the limit, keeps the draft through the Paywall, and saves it on a purchase', async () => {
    await watch('first', {}, 'First');
    await openApp(CIVIC_LINK);
    typeName('Second');
    await press('Save alert');
    await screen.findByRole('button', { name: /^Buy for/ });
    act(() => router.back());
    expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
    expect(names()).toEqual(['First']);
    await press('Save alert');
    await press(/^Buy for/);
    await screen.findByText('Premium is on, and your alert is saved');
    expect(names()).toEqual(['First', 'Second']);
  });

  it('tells of a car that arrived before an edit, as soon as the edit is saved', async () => {
    allowNotifications();
    await watch('civic');
    await openApp('/alert/civic');
    await app().checkAlerts();
    await server.addVehicles(YARD_A, [CIVIC]);
    await pick('From year', '2000');
    await saveInEditor();
    await waitFor(() => expect(trayTitles()).toEqual([CIVIC_AT_A]));
  });

  it('asks before it drops a change, however it is left', async () => {
    await watch('civic', {}, 'Project car');
    await openApp('/alerts');
    await press(/^Project car/);
    await screen.findByDisplayValue('Project car');
    typeName('Daily driver');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Daily driver')).toBeOnTheScreen();
    act(() => router.back());
    await press('Discard');
    await screen.findByRole('heading', { name: 'Alerts' });
    expect(names()).toEqual(['Project car']);
  });

  it('works offline from the names and yards last fetched, and misses no car', async () => {
    const { refreshNames } = require('@/store/search/nameStore');
    await refreshNames(null);
    await refreshNames('Honda');
    await require('@/store/location/yardStore').refreshYards();
    phone.online = false;
    await openApp('/alerts');
    await press('New alert');
    await pick('Make', 'Honda');
    await pick('Model', 'Civic');
    await pick('Yards', YARD_A);
    await saveInEditor();
    await screen.findByText("You're offline");
    expect(screen.getByText('1 yard')).toBeOnTheScreen();
    await server.addVehicles(YARD_A, [CIVIC]);
    await setOnline(true);
    await returnToForeground();
    await waitFor(() => expect(trayTitles()).toEqual([CIVIC_AT_A]));
    await screen.findByText('Last match just now');
  });
});

describe('the list', () => {
  it('marks the extra alerts after a downgrade, in the editor too, and moves the one free place', async () => {
    await app().buyPlan('monthly');
    await watch('a', {}, 'First');
    await watch('b', {}, 'Second');
    await downgrade();
    await openApp('/alerts');
    await screen.findByRole('button', { name: /^Second.*Premium/ });
    expect(screen.getByRole('switch', { name: /^Second/ })).not.toBeChecked();
    await press(/^Second/, 'switch');
    await screen.findByRole('button', { name: /^First.*Premium/ });
    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName(/^Second/);

    await press(/^First.*Premium/);
    await screen.findByText('This alert is off');
    await press('Switch on');
    await waitFor(() => expect(screen.queryAllByText('This alert is off')).toHaveLength(0));
    await press('Back');
    await screen.findByRole('button', { name: /^Second.*Premium/ });
    await press('New alert');
    expect(await screen.findByText(/^You kept 2 from Premium/)).toBeOnTheScreen();
  });

  it('removes with an undo, which the limit applies to', async () => {
    await watch('a', {}, 'First');
    await openApp('/alerts');
    await waitFor(() => expect(taskScheduler.registered.size).toBe(1));
    await press('Remove First');
    await screen.findByText('No alerts yet');
    await waitFor(() => expect(taskScheduler.registered.size).toBe(0));
    await press('Undo');
    await press('Remove First');
    phone.online = false;
    await act(() => watch('b', {}, 'Second'));
    await press('Undo');
    await screen.findByRole('button', { name: /^Buy for/ });
    expect(names()).toEqual(['Second']);
    await press(/^Buy for/);
    await waitFor(() => expect(names()).toEqual(['First', 'Second']));
  });

  it("says so when an alert's yards have closed", async () => {
    const yard = { name: 'Cedar Flats', lat: 39, lng: -121, active: false };
    await watch('a', { yard_ids: [await server.addYard(yard)] });
    await openApp('/alerts');
    expect(await screen.findByText(/yards are no longer listed/)).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  async function notifyOf(cars) {
    allowNotifications();
    await watch('civic');
    const ids = await server.addVehicles(YARD_A, cars);
    await app().checkAlerts();
    return ids;
  }

  function expectOneScreenOpened() {
    act(() => router.back());
    expect(router.canGoBack()).toBe(false);
    expect(notificationSystem.lastResponse).toBeNull();
  }

  it.each(['open', 'closed'])('opens the car while the app is %s, once', async (state) => {
    const [id] = await notifyOf([CIVIC]);
    if (state === 'open') await openApp('/');
    else endProcess();
    act(() => tapNotification(CIVIC_AT_A));
    if (state === 'closed') await openApp('/');
    await waitFor(() => expect(store.getRouteInfo().pathname).toBe(`/vehicle/${id}`));
    expectOneScreenOpened();
  });

  it('is not followed by the same one, when the app was killed as it sent it', async () => {
    const shown = new Promise<void>((resolve) => {
      notificationSystem.afterPresent = () => (resolve(), never());
    });
    void notifyOf([CIVIC]);
    await shown;
    endProcess();
    notificationSystem.afterPresent = async () => undefined;
    tapNotification(CIVIC_AT_A);
    await openApp('/');
    expect(await app().checkAlerts()).toBe(true);
    expect(notificationSystem.presented).toEqual([CIVIC_AT_A]);
  });

  it("opens a group's matches from a cold start, for no search", async () => {
    await notifyOf(civics(5));
    endProcess();
    tapNotification('5 new matches');
    await server.setSwitches({ path: '/vehicles', failure: '500' });
    await openApp('/');
    await screen.findByRole('heading', { name: '5 new matches' });
    await screen.findByText("You're offline");
    await server.setSwitches({});
    await press('Retry');
    expect(await screen.findAllByTestId('vehicle-card')).toHaveLength(5);
    expectOneScreenOpened();
    expect((await server.requests()).filter(({ body }) => body?.count > 0)).toEqual([]);
  });
});

it('a related car says "check fit" in its notification, its details and Matches', async () => {
  allowNotifications();
  await watch('truck', {
    make: 'Chevrolet',
    model: 'Silverado',
    year_from: 2003,
    year_to: 2003,
    related: true,
  });
  await server.addVehicles(YARD_A, [{ year: 2003, make: 'GMC', model: 'SIERRA 1500' }]);
  await app().checkAlerts();
  const [{ content }] = notificationSystem.tray.values();
  expect(content.body).toMatch(/^Related: check fit\n/);
  endProcess();
  tapNotification(content.title);
  await openApp('/');
  await screen.findByText(/^Your alert is for/);
  expect(screen.getAllByText('Related: check fit')).not.toHaveLength(0);
  await openApp('/matches');
  expect(await screen.findByTestId('vehicle-card')).toHaveTextContent(/Related: check fit/);
});

it('after a reinstall from a backup, an alert reports what came meanwhile and asks to notify', async () => {
  await watch('civic');
  const backup = new Map(phone.storage);
  uninstallApp();
  phone.storage = backup;
  await server.addVehicles(YARD_A, [CIVIC]);
  await openApp('/alerts');
  await screen.findByText('Show 1 recent match');
  await press('Turn on');
  await waitFor(() => expect(notificationSystem.permission).toBe('granted'));
  expect(taskScheduler.registered.size).toBe(1);
});

it('Matches loads by itself when the connection is back', async () => {
  await watch('civic');
  await server.addVehicles(YARD_A, [CIVIC]);
  await app().checkAlerts();
  phone.online = false;
  await openApp('/matches');
  await screen.findByText("You're offline");
  await setOnline(true);
  await screen.findByTestId('vehicle-card');
  expect(screen.queryAllByText("You're offline")).toHaveLength(0);
});

it.each(['/alert/gone', '/matches/gone'])('%s leads back to the list', async (url) => {
  await openApp(url);
  await press('Go to Alerts');
  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

it('the status for Settings shows the last background run, and whether notifications are on', async () => {
  await watch('civic');
  const { BackgroundCheckStatus } = require('@/components/alerts/BackgroundCheckStatus');
  const { queryClient } = require('@/services/queryClient');
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  await require('@/services/backgroundTask').scheduleBackgroundTask(true);
  render(
    <QueryClientProvider client={queryClient}>
      <BackgroundCheckStatus />
    </QueryClientProvider>,
  );
  await screen.findByText('Last background check');
  expect(screen.queryAllByText('On')).toHaveLength(0);
  expect(screen.getAllByText('Not yet')).toHaveLength(2);
  await press('Turn on');
  await waitFor(() => expect(screen.queryAllByText('Notifications are off').length).toBe(0));
  await act(fireBackgroundTasks);
  expect(screen.getAllByText('just now')).toHaveLength(2);
});
