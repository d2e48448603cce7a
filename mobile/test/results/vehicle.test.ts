import { DAY_MS, mapAttributes } from '@junkyard/contract';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';
import { dateAtYard } from '@/utils/vehicle/addedDate';
import { dialLink } from '@/utils/vehicle/description';
import { denseLine } from '@/utils/vehicle/facts';
import { fitMarks } from '@/utils/vehicle/fit';
import { publicVehicleLink } from '@/utils/vehicle/link';
import { listWarning, recentArrivals } from '@/utils/vehicle/yardStatus';

const BARE = { ...mapAttributes(() => null), engine: null, transmission: null, trim: null };

test.each([
  [
    {
      color: 'Silver',
      body: 'Coupe',
      engine_liters: 1.7,
      cylinders: 4,
      fuel: 'Gasoline',
      drive: '2WD',
    },
    'Silver · Coupe · 1.7L 4-cyl',
  ],
  [{ body: 'Pickup', engine_liters: 5.3, cylinders: 8, drive: '4WD' }, '5.3L V8 · 4WD'],
  [{ body: 'Pickup', engine_liters: 6, fuel: 'Diesel' }, 'Pickup · 6.0L Diesel'],
  [{ color: 'Grey', engine: 'VTEC', transmission: 'Manual' }, 'Gray · VTEC · Manual'],
  [{}, ''],
])('the dense line of %j', (facts, line) => {
  expect(denseLine({ ...BARE, ...facts })).toBe(line);
});

test('a vehicle is marked for what was asked and is not known', () => {
  const attributes = { body: ['Coupe'], engine_liters: [1.7], cylinders: [4] };
  const marks = (facts) => fitMarks({ ...BARE, ...facts }, { ...ANY_VEHICLE, attributes });
  expect(marks({})).toEqual(['Body and engine not known']);
  expect(marks({ body: 'Coupe', match: 'related' })).toEqual([
    'Related: check fit',
    'Engine not known',
  ]);
  expect(marks({ body: 'Coupe', engine_liters: 1.7, cylinders: 4 })).toEqual([]);
});

test.each([
  [0, 6, null, '12 arrived in the last week'],
  [0, 21, 'List unchanged for 21 days', '12 arrived in the last week'],
  [9, 21, 'Yard list last updated 9 days ago', null],
])('a list imported %i days ago and changed %i days ago', (imported, changed, warning, week) => {
  const now = Date.parse('2026-06-01T12:00:00Z');
  const ago = (days) => new Date(now - days * DAY_MS).toISOString();
  const yard = {
    inventory_updated_at: ago(imported),
    inventory_changed_at: ago(changed),
    arrivals_last_week: 12,
  };
  expect([listWarning(yard, now), recentArrivals(yard, now)]).toEqual([warning, week]);
});

test('a vehicle has a link only on a server that others can reach', () => {
  expect(publicVehicleLink('https://cars.example/', 'x')).toBe('https://cars.example/vehicle/x');
  expect(publicVehicleLink('http://203.0.113.9:8080', 'x')).toBe(
    'http://203.0.113.9:8080/vehicle/x',
  );
  const hosts = 'localhost 127.0.0.1 [::1] 192.168.1.4 10.0.2.2 172.20.0.5 garage garage.local';
  for (const host of hosts.split(' ')) {
    expect(publicVehicleLink(`http://${host}:8080`, 'x')).toBeNull();
  }
});

test.each([
  ['2024-01-31T10:00:00Z', 'Pacific/Honolulu', 'January 31, 2024'],
  ['2024-01-31T05:00:00Z', 'America/New_York', 'January 31, 2024'],
  ['2024-01-31T05:00:00Z', 'Pacific/Honolulu', 'January 30, 2024'],
  // An older phone does not know a zone that was named after it was made.
  ['2024-01-31T07:00:00Z', 'America/New_Town', 'January 31, 2024'],
])('%s in %s is %s', (instant, timezone, date) => {
  expect(dateAtYard(instant, { timezone })).toBe(date);
});

test('dials a number without its extension', () => {
  expect(dialLink('(916) 555-0142 ext. 3')).toBe('tel:9165550142');
  expect(dialLink('Ask at the gate')).toBeNull();
});
