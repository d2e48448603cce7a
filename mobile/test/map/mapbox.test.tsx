import { distanceKm, KM_PER_MILE } from '@junkyard/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules, Platform } from 'react-native';
import { phone } from '../support/fakes/phone';
import { CIVICS } from '../support/seed';
import { withStandIn } from '../support/server';
import { press } from '../support/actions';
import { layOut, openMap, SACRAMENTO, storeLocation } from './openMap';

const mockNative = { calls: [], cameraStops: [], leaves: [], reachable: true };

// As the library behaves: it throws on import without native code, a map needs a token first, and
// only iOS tells of a failure to load.
jest.mock('@rnmapbox/maps', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  const { NativeModules, Platform, View } = require('react-native');
  if (!NativeModules.RNMBXModule) throw new Error('@rnmapbox/maps native code not available.');
  const part =
    (testID?: string, methods = {}) =>
    ({ ref, ...props }) => {
      if (!mockNative.calls.includes('token')) throw new Error('A map was made without a token');
      useImperativeHandle(ref, () => methods);
      return createElement(View, { testID: testID ?? props.id, ...props });
    };
  const Surface = part('mapbox');
  function MapView({ onMapLoadingError, ...props }) {
    const fail = () => Platform.OS === 'ios' && onMapLoadingError();
    useEffect(() => {
      if (!mockNative.reachable) return void fail();
      props.onDidFinishLoadingStyle();
      props.onDidFinishLoadingMap();
    }, [props.styleURL]);
    return createElement(Surface, { ...props, onTileFailure: fail });
  }
  return {
    StyleURL: { Light: 'light-style', Dark: 'dark-style' },
    setAccessToken: async () => mockNative.calls.push('token'),
    setTelemetryEnabled: (on) => mockNative.calls.push(`telemetry ${on}`),
    MapView,
    Camera: part('camera', { setCamera: (stop) => mockNative.cameraStops.push(stop) }),
    ShapeSource: part(undefined, {
      getClusterLeaves: async () => ({ features: mockNative.leaves }),
    }),
    CircleLayer: part(),
    FillLayer: part(),
    LineLayer: part(),
    SymbolLayer: part(),
  };
});

const server = withStandIn();
const BANNER = /The street map is unavailable/;

beforeEach(() => {
  Object.assign(mockNative, { calls: [], cameraStops: [], leaves: [], reachable: true });
  NativeModules.RNMBXModule = {};
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  storeLocation(SACRAMENTO);
});

const propsOf = (id) => screen.getByTestId(id).props;
const pinAt = (lat) =>
  propsOf('yards').shape.features.filter(({ geometry }) => geometry.coordinates[1] === lat);
const ring = () => propsOf('radius').shape.coordinates[0];
const ringMiles = () => [
  ...new Set(
    ring().map(([lng, lat]) => (distanceKm(SACRAMENTO, { lat, lng }) / KM_PER_MILE).toFixed(2)),
  ),
];
const pressPin = (feature) => act(async () => propsOf('yards').onPress({ features: [feature] }));

async function openMapbox(url?: string) {
  await openMap(url);
  await screen.findByTestId('mapbox');
}

test('draws a true circle, the user and counted pins, which follow the slider unasked', async () => {
  await openMapbox();
  expect(mockNative.calls).toEqual(['token', 'telemetry false']);
  expect(propsOf('mapbox').styleURL).toBe('light-style');
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(ringMiles()).toEqual(['25.00']);
  expect(propsOf('origin').shape.coordinates).toEqual([-121.494, 38.582]);
  expect(propsOf('yards').cluster).toBe(true);
  expect(pinAt(38.654)[0].properties).toMatchObject({ inside: 1, matching_inside: 126 });
  expect(pinAt(37.714)[0].properties).toMatchObject({ inside: 0, matching: 3, matching_inside: 0 });

  const asked = (await server.requests()).length;
  fireEvent(screen.getByTestId('radius-track', { includeHiddenElements: true }), 'valueChange', 24);
  expect(ringMiles()).toEqual(['100.00']);
  expect(pinAt(37.714)[0].properties).toMatchObject({ inside: 1, matching_inside: 3 });
  const counts = '4 yards · 136 matching vehicles in range';
  expect(screen.getByText(counts)).toBeVisible();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(counts),
  );
  expect(mockNative.cameraStops.at(-1).bounds.ne[1]).toBe(
    Math.max(...ring().map(([, lat]) => lat)),
  );
  expect(await server.requests()).toHaveLength(asked);
});

test('a screen reader steps the radius, in the dark style and in kilometers', async () => {
  phone.region = 'CA';
  phone.storage.set(
    'settings',
    JSON.stringify({ version: 1, data: { theme: 'dark', unit: null } }),
  );
  await openMapbox();
  expect(propsOf('mapbox').styleURL).toBe('dark-style');
  const slider = screen.getByLabelText('Search radius');
  expect(slider).toHaveAccessibilityValue({ min: 8, max: 402, now: 40, text: '40 kilometers' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(slider).toHaveAccessibilityValue({ now: 45 });
  await waitFor(() => expect(phone.storage.get('location')).toContain('"radiusKm":45'));
});

test('a pin opens its card and directions; a cluster zooms in, or opens yards on one spot', async () => {
  await openMapbox();
  await pressPin(pinAt(38.871)[0]);
  expect(await screen.findByRole('heading', { name: 'Oak Hollow Pick-a-Part' })).toBeVisible();
  expect(screen.getByText('20 mi away')).toBeVisible();
  for (const figure of ['4 matching', '2 new', '4 in the yard']) {
    expect(screen.getByLabelText(figure)).toBeVisible();
  }
  await press('Directions');
  expect(require('expo-linking').openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=38.871,-121.494&dirflg=d'
      : 'geo:38.871,-121.494?q=38.871,-121.494(Oak%20Hollow%20Pick-a-Part)',
  );

  const cluster = { properties: { point_count: 2 } };
  mockNative.leaves = [...pinAt(38.654), ...pinAt(38.871)];
  await pressPin(cluster);
  expect(mockNative.cameraStops.at(-1).bounds).toEqual({
    ne: [-121.494, 38.871],
    sw: [-121.494, 38.654],
  });

  mockNative.leaves = pinAt(37.714);
  await pressPin(cluster);
  expect(screen.getByRole('heading', { name: 'Twin Gates Cars' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Twin Gates Trucks' })).toBeVisible();
});

test('a failure to load brings the banner and the outline map, and Mapbox can be tried again', async () => {
  mockNative.reachable = false;
  await openMap();
  expect(await screen.findByText(BANNER, {}, { timeout: 60_000 })).toBeVisible();
  await layOut('outline-map', 400);
  expect(
    await screen.findByRole('button', { name: /^Pin: River Bend.*126 matches$/ }),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: /^Oak Hollow Pick-a-Part, 20 mi/ })).toBeVisible();

  mockNative.reachable = true;
  await press('Reload map');
  fireEvent(await screen.findByTestId('mapbox'), 'tileFailure');
  await act(async () => undefined);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test.each([
  ['loads keeps Mapbox', true, 0],
  ['never loads brings the banner', false, 1],
])("another theme's style that %s", async (_, reachable, banners) => {
  await openMapbox();
  mockNative.reachable = reachable;
  // Only the timers that this change starts are hurried: the drawer's animation needs real ones.
  const wait = setTimeout;
  const hurried = jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((run, ms) => wait(run, ms / 100));
  act(() => require('@/store/settings/settingsStore').changeSettings({ theme: 'dark' }));
  hurried.mockRestore();
  await act(() => new Promise((resolve) => wait(resolve, 200)));
  expect(screen.queryAllByText(BANNER).length).toBe(banners);
});

test.each([
  ['a token', () => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN],
  ['native code', () => delete NativeModules.RNMBXModule],
])('without %s, Mapbox is left alone and the outline map stands in', async (_, takeAway) => {
  takeAway();
  await openMap();
  expect(await screen.findByTestId('outline-map')).toBeVisible();
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(mockNative.calls).toEqual([]);
});

test('the header names the last search and counts it, or all vehicles', async () => {
  await openMapbox();
  await require('@/store/search/runSearch').runSearch({ kind: 'search', criteria: CIVICS });
  expect(await screen.findByText('2 yards · 5 matching vehicles in range')).toBeVisible();
  expect(screen.getByText('1996–2000 Honda Civic')).toBeVisible();
  await press('Count all');
  expect(await screen.findByText('2 yards · 130 matching vehicles in range')).toBeVisible();
});
