import { roundPoint } from '@junkyard/contract';
import type { YardRecord } from '../inventory';
import { below, cycle, oneOf, seeded } from './chance';
import { TOWNS } from './tables';

export interface SampleYard {
  /** Seeds everything about the yard and its vehicles. */
  index: number;
  record: YardRecord;
  /** Its inventory against that of an average yard. */
  size: number;
  /** How many days ago it last published its list. */
  daysBehind: number;
  /** It publishes the same list every day. */
  isFrozen: boolean;
  /** How many days it usually keeps a vehicle. */
  stay: number;
}

// The two lengths share no factor, so their pairs repeat only after 31 x 23 yards.
const ADJECTIVES = (
  'Rusty Tin Chrome Dented Lucky Sleepy Greasy Copper Wobbly Dusty Thrifty Grumpy Jolly Rattling ' +
  'Crooked Nimble Polished Squeaky Tireless Humble Rowdy Dapper Plucky Idling Coasting Stalled ' +
  'Muddy Spare Bashful Honking Drowsy'
).split(' ');
const ANIMALS = (
  'Badger Walrus Heron Possum Moose Gecko Otter Yak Pelican Armadillo Marmot Llama Newt Puffin ' +
  'Wombat Tapir Lemur Narwhal Ferret Toucan Sloth Platypus Gopher'
).split(' ');
const TRADES = ['Auto Salvage', 'Self-Serve', 'Auto Parts', 'Wrecking', 'Parts Yard'];
const CHAINS = [null, 'Make-Believe Motors', null, null, 'Tall Tale Salvage', null, null];
const STREETS = ['Gasket Road', 'Hubcap Lane', 'Camshaft Way', 'Lug Nut Drive', 'Tailpipe Trail'];
const HOURS = [
  'Daily 8 am to 5 pm',
  'Mon to Sat 8 am to 6 pm, Sun 9 am to 4 pm',
  'Mon to Fri 9 am to 5:30 pm, Sat and Sun 8 am to 4 pm',
  'Tue to Sun 9 am to 5 pm',
];

/** They average 1 over each run of six yards. */
const SIZES = [1.2, 0.8, 1.5, 0.5, 1.1, 0.9];
/** Real yards keep a vehicle for one to four months. */
const STAYS = [58, 44, 75, 62, 105, 36, 68];
const STALE_EVERY = 17;
const FROZEN_INDEX = 2;
const SCATTER_DEGREES = 0.03;

function sampleYard(index: number): SampleYard {
  const chance = seeded(index);
  const { town, region, area_code, lat, lng } = cycle(TOWNS, index);
  const scatter = (): number => (chance() - 0.5) * SCATTER_DEGREES;
  const code = `SAMPLE-${index + 1}`;
  return {
    index,
    size: cycle(SIZES, index),
    daysBehind: index % STALE_EVERY === 3 ? 4 + below(chance, 8) : 0,
    isFrozen: index === FROZEN_INDEX,
    stay: cycle(STAYS, index),
    record: {
      code,
      name: `${cycle(ADJECTIVES, index)} ${cycle(ANIMALS, index)} ${cycle(TRADES, index)}`,
      chain: cycle(CHAINS, index),
      address: `${100 + below(chance, 9800)} ${oneOf(chance, STREETS)}, ${town}, ${region}`,
      ...roundPoint({ lat: lat + scatter(), lng: lng + scatter() }),
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(${area_code}) 555-0${100 + (index % 100)}`,
      hours: oneOf(chance, HOURS),
    },
  };
}

/** Fictional yards. A longer list starts with the shorter one. */
export function sampleYards(count: number): SampleYard[] {
  return Array.from({ length: count }, (_, index) => sampleYard(index));
}
