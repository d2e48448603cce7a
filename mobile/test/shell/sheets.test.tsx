import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { create } from 'react-test-renderer';
import { openMap } from '../map/openMap';
import { press } from '../support/actions';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';
import { openResults } from '../support/search';
import { CIVICS } from '../support/seed';
import { withStandIn } from '../support/server';

withStandIn();

const openModals = () => screen.UNSAFE_queryAllByType(Modal);

/** The preset's scroller has no rule for touches, so a real one is asked, with the same settings. */
function takesTouchOverKeyboard(scroller) {
  const Real = jest.requireActual(
    'react-native/Libraries/Components/ScrollView/ScrollView',
  ).default;
  const inputs = require('react-native/Libraries/Components/TextInput/TextInputState').default;
  let real;
  act(() => void (real = create(createElement(Real, scroller.props, null))));
  const field = {};
  inputs.registerInput(field);
  inputs.focusInput(field);
  const { DeviceEventEmitter } = require('react-native');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  const { props } = real.root.find((view) => view.props.onStartShouldSetResponderCapture);
  const takes = props.onStartShouldSetResponderCapture({ target: {}, nativeEvent: {} });
  inputs.blurInput(field);
  act(() => real.unmount());
  return takes;
}

/** Presses as a finger does with the keyboard up: any scroller around may take the touch first. */
function touchOverKeyboard(control) {
  for (let view = control; view; view = view.parent) {
    if (view.type === ScrollView && takesTouchOverKeyboard(view)) return;
  }
  fireEvent.press(control);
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
  fireEvent.changeText(await screen.findByLabelText('City, ZIP or postal code'), 'reno');
  touchOverKeyboard(await screen.findByRole('button', { name: 'Reno, NV' }));
  await waitFor(() => expect(phone.storage.get('location')).toContain('Reno, NV'));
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
