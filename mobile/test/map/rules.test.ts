import { distanceKm, KM_PER_MILE } from '@junkyard/contract';
import fc from 'fast-check';
import { clusterYards, PIN_SPACING } from '@/utils/map/clusters';
import { boundsAround, CONTINENT, framedRadius, ringAround } from '@/utils/map/geography';
import { describeSurroundings, labelCenter, placeLabels } from '@/utils/map/labels';
import { pathData, toTrace } from '@/utils/map/tracing';
import {
  circleBox,
  fitViewport,
  movedViewport,
  toScreen,
  toWorld,
  zoomMove,
} from '@/utils/map/viewport';
import { describeTally, pinFace, shortCount, toMapYards, tallyRange } from '@/utils/map/mapYards';
import { radiusReaching, radiusScale } from '@/utils/location/radiusSteps';
import { yardName } from '@/utils/location/yardName';
import { formatDistance } from '@/utils/location/units';

const SIZE = { width: 390, height: 400 };
const MARGINS = { top: 100, right: 20, bottom: 30, left: 20 };
const SACRAMENTO = { lat: 38.582, lng: -121.494 };
const SEEDED = { seed: 6, numRuns: 60 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyPlace = fc.record({ lat: between(18, 66), lng: between(-170, -55) });
const anyRadius = between(8, 402);

describe('the radius', () => {
  test.each([
    ['mi', '5 mi', '250 mi'],
    ['km', '8 km', '402 km'],
  ] as const)('in %s runs from %s to %s, finest at the short end', (unit, first, last) => {
    const { stopsKm } = radiusScale(50, unit);
    expect([stopsKm[0], stopsKm.at(-1)].map((km) => formatDistance(km, unit))).toEqual([
      first,
      last,
    ]);
    const steps = stopsKm.slice(1).map((km, at) => Math.round((km - stopsKm[at]) * 100));
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect(steps[0] * 10).toBeLessThan(steps.at(-1));
  });

  test('set in one unit, steps to figures that read differently in the other', () => {
    expect(radiusScale(25 * KM_PER_MILE, 'km')).toMatchObject({ shorterKm: 35, longerKm: 45 });
    expect(radiusScale(5 * KM_PER_MILE, 'km').shorterKm).toBeUndefined();
    expect(radiusScale(402, 'mi').longerKm).toBeUndefined();
  });

  test('widens to the first stop that takes a yard in', () => {
    expect(radiusReaching(60 * KM_PER_MILE, 'mi')).toBe(60 * KM_PER_MILE);
    expect(radiusReaching(60.01 * KM_PER_MILE, 'mi')).toBe(70 * KM_PER_MILE);
    expect(radiusReaching(403, 'mi')).toBeUndefined();
  });

  test('is drawn at its true distance all round, and wholly in view', () => {
    fc.assert(
      fc.property(anyPlace, anyRadius, anyRadius, (center, km, before) => {
        const view = fitViewport(boundsAround(center, framedRadius(before, km)), SIZE, MARGINS);
        const ring = ringAround(center, km).map(([lng, lat]) => ({ lng, lat }));
        expect(ring[0]).toEqual(ring.at(-1));
        expect(ring.filter((point) => Math.abs(distanceKm(center, point) - km) > 1e-5)).toEqual([]);
        const spots = ring.map((point) => toScreen(view, toWorld(point)));
        expect(spots.filter(({ x, y }) => x < 19 || x > 371 || y < 99 || y > 371)).toEqual([]);
      }),
      SEEDED,
    );
  });
});

test('pins keep apart, hold each yard once, and in range add up to the header', () => {
  const nearby = fc.record({ lat: between(36, 41), lng: between(-124, -118), count: fc.nat(50) });
  fc.assert(
    fc.property(fc.array(nearby, { maxLength: 80, size: 'max' }), anyRadius, (spots, km) => {
      const yards = spots.map((spot, at) => ({ ...spot, id: `${at}` }));
      const counts = yards.map(({ id, count }) => ({ yard_id: id, count, new_count: 0 }));
      const entries = toMapYards(yards, counts, counts, SACRAMENTO);
      const view = fitViewport(boundsAround(SACRAMENTO, 450), SIZE, MARGINS);
      const pins = clusterYards(entries, view, 0);

      const held = pins.flatMap((pin) => pin.entries.map(({ yard }) => yard.id));
      expect(held.sort()).toEqual(yards.map(({ id }) => id).sort());
      const touches = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < PIN_SPACING;
      expect(pins.filter((a) => pins.some((b) => touches(a, b)))).toEqual([]);
      const inside = pins.map((pin) => pinFace(pin.entries, km)).filter(({ inRange }) => inRange);
      expect(inside.reduce((sum, { count }) => sum + count, 0)).toBe(
        tallyRange(entries, km).matching,
      );
    }),
    SEEDED,
  );
});

test('zooming keeps the spot under the finger still', () => {
  const view = fitViewport(boundsAround(SACRAMENTO, 100), SIZE, MARGINS);
  const spot = toWorld({ lat: 38.9, lng: -121 });
  const finger = toScreen(view, spot);
  const zoomed = movedViewport(view, zoomMove(view, 3, finger));
  expect(zoomed.scale).toBe(view.scale * 3);
  expect(toScreen(zoomed, spot)).toEqual({
    x: expect.closeTo(finger.x),
    y: expect.closeTo(finger.y),
  });
});

test('land that surrounds the view is kept, in a few points; land elsewhere is dropped', () => {
  const view = fitViewport(boundsAround(SACRAMENTO, 10), SIZE, MARGINS);
  const corners = pathData([toTrace(ringAround(SACRAMENTO, 300))], view, 0).match(/[ML]/g);
  expect(corners.length).toBeGreaterThan(3);
  expect(corners.length).toBeLessThan(12);
  expect(pathData([toTrace(ringAround({ lat: 45, lng: -90 }, 300))], view, 0)).toBe('');
});

test('where town names would collide, the larger town is named', () => {
  const towns = [
    { ...SACRAMENTO, label: 'Sacramento, CA' },
    { lat: 38.545, lng: -121.741, label: 'Davis, CA' },
    { lat: 41.85, lng: -87.65, label: 'Chicago, IL' },
  ];
  const view = fitViewport(CONTINENT, { width: 900, height: 600 }, MARGINS);
  expect(placeLabels(towns, view, []).map(({ name }) => name)).toEqual(['Sacramento', 'Chicago']);
});

test('the round view that follows the slider is within a pixel of the true radius', () => {
  fc.assert(
    fc.property(anyPlace, anyRadius, (center, km) => {
      const view = fitViewport(boundsAround(center, km), SIZE, MARGINS);
      const { left, top, width } = circleBox(view, center, km);
      for (const [lng, lat] of ringAround(center, km)) {
        const { x, y } = toScreen(view, toWorld({ lat, lng }));
        const fromCenter = Math.hypot(x - left - width / 2, y - top - width / 2);
        expect(Math.abs(fromCenter - width / 2)).toBeLessThan(1);
      }
    }),
    SEEDED,
  );
});

test('a view with no town in it says where it is, and asks for its own towns', () => {
  const towns = [{ ...SACRAMENTO, label: 'Sacramento, CA' }];
  const viewAt = (lat, lng) => fitViewport(boundsAround({ lat, lng }, 0.01), SIZE, MARGINS);
  expect(describeSurroundings(towns, viewAt(38.72, -121.494), 'mi')).toBe(
    '10 mi north of Sacramento',
  );
  expect(describeSurroundings(towns, viewAt(38.582, -121.68), 'mi')).toBe(
    '10 mi west of Sacramento',
  );
  expect(describeSurroundings(towns, viewAt(38.44, -121.494), 'mi')).toBe(
    '10 mi south of Sacramento',
  );
  expect(labelCenter(viewAt(38.582, -121.494), SACRAMENTO)).toBe(SACRAMENTO);
  expect(labelCenter(viewAt(45.01, -93.01), SACRAMENTO)).toEqual({ lat: 45, lng: -93 });
});

test('a yard that the search left out has no count, which is not a count of none', () => {
  const yards = ['a', 'b', 'c'].map((id) => ({ ...SACRAMENTO, id }));
  const counts = [{ yard_id: 'a', count: 2, new_count: 0 }];
  const entries = toMapYards(yards, counts, counts, null, ['a', 'b']);
  expect(entries.map((entry) => shortCount(pinFace([entry], 50).count))).toEqual(['2', '0', '–']);
});

test.each([
  ['Boise', 'Pull-N-Save', 'Pull-N-Save Boise'],
  ['Pull N Save Boise', 'Pull-N-Save', 'Pull N Save Boise'],
  ['River Bend', null, 'River Bend'],
])('%s of %s is named %s', (name, chain, expected) => {
  expect(yardName({ name, chain })).toBe(expected);
});

test('counts are worded for one and for many', () => {
  expect(describeTally({ yards: 1, matching: 1 }, true)).toBe(
    '1 yard · 1 matching vehicle in range',
  );
  expect(describeTally({ yards: 2, matching: 1200 }, false)).toBe(
    '2 yards · 1,200 matching vehicles',
  );
  expect([999, 1000, 1249, 9999, 48_400, 999_999].map(shortCount).join(' ')).toBe(
    '999 1k 1.2k 10k 48k 1M',
  );
  expect(formatDistance(0.6, 'mi')).toBe('0.4 mi');
});
