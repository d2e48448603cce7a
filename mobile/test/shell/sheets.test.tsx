import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, ScrollView } from 'react-native';
import { openMap } from '../map/openMap';
import { press } from '../support/actions';
import { launchApp } from '../support/app';
import { openResults } from '../support/search';
import { CIVICS } from '../support/seed';
import { withStandIn } from '../support/server';

withStandIn();

const openModals = () => screen.UNSAFE_queryAllByType(Modal);

function scrollersAround(element) {
  if (!element) return [];
  return [...(element.type === ScrollView ? [element] : []), ...scrollersAround(element.parent)];
}

// A touch passes through a modal's React parents, and there a scroller takes it to shut the keyboard.
test.each([
  ['Search', () => launchApp(), /^Set your location/],
  ['Results', () => openResults(CIVICS), /^Set your location/],
  ['Map', () => openMap(), 'Enter a place'],
])('with the keyboard up, the first tap in a sheet over %s counts', async (_, open, opener) => {
  await open();
  await waitFor(() => expect(screen.getAllByRole('button', { name: opener })).toHaveLength(1));
  await press(opener);
  const scrollers = scrollersAround(await screen.findByLabelText('City, ZIP or postal code'));
  const settings = new Set(scrollers.map(({ props }) => props.keyboardShouldPersistTaps));
  expect(settings).toEqual(new Set(['handled']));
});

test("Android's Back closes a sheet, and leaves its screen", async () => {
  await openResults(CIVICS);
  await press(/^Filters/);
  fireEvent(openModals()[0], 'requestClose');
  expect(openModals()).toHaveLength(0);
  expect(router.canGoBack()).toBe(true);
});

// Android drops a covered screen's dialog unasked, and one that stayed mounted would never reopen.
describe('a screen that opens over it, as from a notification, closes', () => {
  async function expectClosedWhenCovered() {
    await waitFor(() => expect(openModals()).toHaveLength(1));
    act(() => router.push('/matches/gone'));
    await screen.findByRole('heading', { name: 'Matches' });
    act(() => router.back());
    expect(openModals()).toHaveLength(0);
  }

  test('a sheet', async () => {
    await launchApp();
    await press(/^From year/);
    await expectClosedWhenCovered();
  });

  test('the question about unsaved changes, which are kept', async () => {
    await launchApp('/alert/new');
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Project car');
    await press('Back');
    await expectClosedWhenCovered();
    expect(screen.getByDisplayValue('Project car')).toBeOnTheScreen();
  });
});
