import { distanceKm, roundPoint } from '@junkyard/contract';
import { nearestTownRow } from '../src/geocode/byPoint';
import { GAZETTEER_FILE, type Gazetteer } from '../src/geocode/gazetteer';
import { nameKey, placeWords } from '../src/geocode/names';
import {
  readPostalAreas,
  readTowns,
  readZipCodes,
  type NamedPoint,
  type Postcode,
  type Town,
} from './placeSources';
import { writeWhole } from './writeWhole';

const CREDIT = 'Derived from GeoNames (geonames.org), CC BY 4.0';
const KNOWN_BY_INITIALS_FROM = 250_000;
const SAME_TOWN_KM = 50;

const keyOf = (name: string): string => nameKey(placeWords(name));
const identityOf = ({ name, region }: NamedPoint): string => `${keyOf(name)} ${region}`;

/** Most aliases are foreign or historic. Kept: the name with or without "City", and "NYC". */
function keysOf({ name, aliases, population }: Town): Set<string> {
  const bare = (text: string): string => keyOf(text.replace(/^The | City$/, ''));
  const isInitials = (alias: string): boolean =>
    population >= KNOWN_BY_INITIALS_FROM && /^[A-Z]{2,3}$/.test(alias);
  const kept = aliases.filter((alias) => bare(alias) === bare(name) || isInitials(alias));
  return new Set([name, ...kept].map(keyOf));
}

/** Largest first, one to a label, and with the villages that only the ZIP list knows. */
function listTowns(zipCodes: Postcode[]): Town[] {
  const towns = new Map<string, Town>();
  const byKey = new Map<string, Town>();
  const villages = zipCodes.map((zip) => ({ ...zip, population: 0, aliases: [] }));
  for (const town of [...readTowns().sort((a, b) => b.population - a.population), ...villages]) {
    const identity = identityOf(town);
    const namesake = byKey.get(identity);
    if (towns.has(identity) || (namesake && distanceKm(namesake, town) < SAME_TOWN_KM)) continue;
    towns.set(identity, town);
    for (const key of keysOf(town)) byKey.set(`${key} ${town.region}`, town);
  }
  return [...towns.values()];
}

function toGazetteer(towns: Town[], postcodes: Postcode[]): Gazetteer {
  const places = [...towns, ...postcodes];
  const entries = [
    ...towns.flatMap((town, row) => [...keysOf(town)].map((key) => ({ key, row }))),
    ...postcodes.map(({ code }, at) => ({ key: code.toLowerCase(), row: towns.length + at })),
  ].sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  const timeZones = [...new Set(towns.flatMap(({ timeZone }) => timeZone ?? []))];
  return {
    credit: CREDIT,
    names: places.map(({ name }) => name),
    regions: places.map(({ region }) => region),
    lats: places.map((place) => roundPoint(place).lat),
    lngs: places.map((place) => roundPoint(place).lng),
    populations: towns.map(({ population }) => population),
    timeZones,
    townZones: towns.map(({ timeZone }) => timeZones.indexOf(timeZone ?? '')),
    keys: entries.map(({ key }) => key),
    keyRows: entries.map(({ row }) => row),
  };
}

/** The source describes each area at length, so a town that it mentions, or the nearest, names it. */
function listCanadianPostcodes(towns: Town[]): Postcode[] {
  const areas = readPostalAreas();
  return [...new Set(areas.map(({ region }) => region))].flatMap((region) => {
    const local = towns.filter((town) => town.region === region);
    const province = toGazetteer(local, []);
    return areas
      .filter((area) => area.region === region)
      .map(({ description, ...area }) => {
        const mentioned = local.find(
          (town) => description.includes(town.name) && distanceKm(town, area) < SAME_TOWN_KM,
        );
        const town = mentioned ?? local[nearestTownRow(province, area) ?? -1];
        return { ...area, name: town?.name ?? description.replace(/ \(.*/, '') };
      });
  });
}

const zipCodes = readZipCodes();
const towns = listTowns(zipCodes);
const postcodes = [...zipCodes, ...listCanadianPostcodes(towns)];

writeWhole(GAZETTEER_FILE, JSON.stringify(toGazetteer(towns, postcodes)));
console.log(`Indexed ${towns.length} towns and ${postcodes.length} postcodes.`);
