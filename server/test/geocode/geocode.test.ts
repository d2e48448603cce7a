import { distanceKm, placeSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { geocode, nearestPlace, placesAround, timeZoneAt } from '../../src/geocode';
import { readGazetteer } from '../../src/geocode/gazetteer';
import { fuzzing } from '../support/fuzzing';

const SACRAMENTO = { lat: 38.58, lng: -121.49 };
const labelsOf = (places) => places.map(({ label }) => label);

describe('typed places', () => {
  it.each([
    ['95814', 'Sacramento, CA 95814'],
    ['95814-1234', 'Sacramento, CA 95814'],
    ['958141234', 'Sacramento, CA 95814'],
    ['915 I St, Sacramento, CA 95814, USA', 'Sacramento, CA 95814'],
    ['02134', 'Allston, MA 02134'],
    ['00901', 'San Juan, PR 00901'],
    ['M5V 3L9', 'Toronto, ON M5V'],
    ['m5v3l9', 'Toronto, ON M5V'],
    [' m 5 v - 3 l 9 ', 'Toronto, ON M5V'],
    ['T2P', 'Calgary, AB T2P'],
    ['Sacramento, CA', 'Sacramento, CA'],
    ['sacramento california', 'Sacramento, CA'],
    ['sacramento calif', 'Sacramento, CA'],
    ['Sacramento, CA 00000', 'Sacramento, CA'],
    ['sacram', 'Sacramento, CA'],
    ['sacremento', 'Sacramento, CA'],
    ['st louis', 'St. Louis, MO'],
    ['Saint Louis', 'St. Louis, MO'],
    ['ft worth tx', 'Fort Worth, TX'],
    ['helena mt', 'Helena, MT'],
    ['Montréal', 'Montréal, QC'],
    ['montreal', 'Montréal, QC'],
    ['quebec city', 'Québec, QC'],
    ['london ontario canada', 'London, ON'],
    ['st johns nl', "St. John's, NL"],
    ['new york', 'New York City, NY'],
    ['new york, ny', 'New York City, NY'],
    ['NYC', 'New York City, NY'],
    ['washington d.c.', 'Washington, DC'],
    ['winston salem', 'Winston-Salem, NC'],
    ['portland maine', 'Portland, ME'],
    ['texas', 'Houston, TX'],
    ['California', 'Los Angeles, CA'],
    ['Michigan', 'Detroit, MI'],
    ['Washington', 'Washington, DC'],
    ['California, MD', 'California, MD'],
    ['Richmond, Canada', 'Richmond, BC'],
    ['Ontario, Canada', 'Toronto, ON'],
    ['Vancouver, USA', 'Vancouver, WA'],
    ['Pheonix', 'Phoenix, AZ'],
    ['Tuscon', 'Tucson, AZ'],
    ['Tuscon AZ', 'Tucson, AZ'],
    ['Cihcago', 'Chicago, IL'],
    ['915 I St, West Sacramento, CA', 'West Sacramento, CA'],
    ['2985 160th Street West Rosemount Minnesota', 'Rosemount, MN'],
    ['12 Denver Ave Apt 4, Boise', 'Boise, ID'],
    ['100 Queen St W, Toronto, Ontario, Canada', 'Toronto, ON'],
  ])('reads %j as %s', (typed, label) => {
    expect(geocode(typed)[0]?.label).toBe(label);
  });

  it.each([
    ['95814', SACRAMENTO],
    ['Sacramento, CA', SACRAMENTO],
    ['M5V 3L9', { lat: 43.64, lng: -79.39 }],
    ['K0K 2T0', { lat: 44.01, lng: -77.14 }],
    ['montreal', { lat: 45.5, lng: -73.57 }],
  ])('puts %j where it is', (typed, point) => {
    expect(distanceKm(geocode(typed)[0], point)).toBeLessThan(5);
  });

  it('lists the towns of one name, largest first', () => {
    expect(labelsOf(geocode('Springfield')).slice(0, 3)).toEqual([
      'Springfield, MO',
      'Springfield, MA',
      'Springfield, IL',
    ]);
    expect(labelsOf(geocode('Portland')).slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  it('does not read the end of a name as a state', () => {
    expect(labelsOf(geocode('st louis')).filter((label) => !label.includes('Louis'))).toEqual([]);
  });

  it.each([
    '',
    '   ',
    'xyzzyq',
    '00000',
    'Z9Z 9Z9',
    'H0H 0H0',
    'Paris, France',
    '123 Main St',
    'Sacramento, TX',
  ])('finds nothing for %j', (typed) => expect(geocode(typed)).toEqual([]));

  it('answers any text with a short list of distinct, valid places', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z0-9 ,]{0,8}$/));
    fc.assert(
      fc.property(text, (typed) => {
        const places = geocode(typed).map((place) => placeSchema.parse(place));
        expect(places.length).toBeLessThanOrEqual(10);
        expect(new Set(labelsOf(places)).size).toBe(places.length);
      }),
      fuzzing(6, 1000),
    );
  });
});

describe('positions', () => {
  it.each([
    [{ lat: 38.56, lng: -121.47 }, 'Sacramento, CA'],
    [{ lat: 40.735, lng: -74.17 }, 'Newark, NJ'],
    [{ lat: 44.74, lng: -93.1 }, 'Rosemount, MN'],
    [{ lat: 0, lng: 0 }, undefined],
  ])('names %j as %s', (point, label) => {
    expect(nearestPlace(point)?.label).toBe(label);
  });

  it('labels a map with near towns and far cities, largest first', () => {
    const labels = labelsOf(placesAround(SACRAMENTO));
    expect(labels[0]).toBe('New York City, NY');
    expect(labels).toEqual(expect.arrayContaining(['Elk Grove, CA', 'Stockton, CA', 'Reno, NV']));
    expect(labels.length).toBeLessThan(200);
  });
});

it.each([
  ['Yuma', 32.69, -114.62, 'America/Phoenix'],
  ['Williston', 48.15, -103.62, 'America/Chicago'],
  ['Sacramento', 38.58, -121.49, 'America/Los_Angeles'],
  ['Paris', 48.86, 2.35, 'Europe/Paris'],
])('knows the time zone of %s', (_name, lat, lng, zone) => {
  expect(timeZoneAt({ lat, lng })).toBe(zone);
});

it('says how to make a missing index', () => {
  expect(() => readGazetteer('no-such-places.json')).toThrow(/missing.*npm run build:data/);
});
