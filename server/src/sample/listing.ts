import type { Listing } from '../inventory';
import { below, cycle, oneOf, weighted, type Chance } from './chance';
import { VEHICLE_KINDS, type VehicleKind } from './tables';
import { sampleBuild } from './vin';

const drawKind = weighted(VEHICLE_KINDS.map((kind) => [kind, kind.weight] as const));

const drawPaint = weighted(
  Object.entries({
    SILVER: 17,
    WHITE: 17,
    BLACK: 16,
    BLUE: 12,
    GRAY: 11,
    RED: 9,
    GREEN: 5,
    GOLD: 3,
    TAN: 3,
    MAROON: 2,
    BURGUNDY: 1,
    BROWN: 1.5,
    ORANGE: 0.5,
    YELLOW: 0.5,
    PURPLE: 0.4,
    '': 1,
  }),
);

const SHORT_MAKES: Record<string, string> = { Chevrolet: 'CHEVY', Volkswagen: 'VW' };

/** Yards differ in how they write the same vehicle. */
const WORDINGS: ((kind: VehicleKind) => Pick<Listing, 'make' | 'model'>)[] = [
  ({ make, model }) => ({ make: make.toUpperCase(), model: model.toUpperCase() }),
  ({ make, model, yard_wording }) => ({
    make: SHORT_MAKES[make] ?? make.toUpperCase(),
    model: yard_wording || model.toUpperCase(),
  }),
  ({ make, model }) => ({ make, model }),
];

/** Yards keep each maker's vehicles together, and number the sections in hundreds. */
const SECTIONS = [
  ['Buick', 'Cadillac', 'Chevrolet', 'GMC', 'Oldsmobile', 'Pontiac', 'Saturn'],
  ['Ford', 'Lincoln', 'Mercury'],
  ['Chrysler', 'Dodge', 'Jeep'],
];
const ROWS_PER_SECTION = 24;

function rowOf(make: string, chance: Chance): string {
  const section = SECTIONS.findIndex((makes) => makes.includes(make));
  return String(100 * (section + 2) + 1 + below(chance, ROWS_PER_SECTION));
}

/** One vehicle, in the words of the yard with this index. */
export function sampleListing(yardIndex: number, chance: Chance): Listing {
  const kind = drawKind(chance);
  const { year_from, year_to } = kind.years;
  const year = year_from + below(chance, year_to - year_from + 1);
  const engine = oneOf(chance, kind.engines);
  const { vin, decoded } = sampleBuild(
    { make: kind.make, model: kind.model, year, engine },
    chance,
  );
  // Where the VIN tells, the yard lists nothing that could contradict it.
  const fitsVin = !decoded?.engine_liters || decoded.engine_liters === parseFloat(engine);
  const listsDrivetrain = yardIndex % 4 !== 2;
  const { make, model } = cycle(WORDINGS, yardIndex)(kind);
  return {
    year,
    make,
    model,
    trim: chance() < 0.6 && !decoded?.trim ? oneOf(chance, kind.trims) : null,
    color: drawPaint(chance),
    vin: chance() < 0.98 ? vin : null,
    row_label: rowOf(kind.make, chance),
    engine: listsDrivetrain && fitsVin ? engine : null,
    transmission: listsDrivetrain ? transmissionOf(kind, chance) : null,
  };
}

/** Models sold with a clutch pedal in all their years here. */
const OFTEN_MANUAL = new Set(
  '240SX Beetle Civic Cobalt Cooper Corolla Focus Golf Impreza Integra Jetta Mazda3 Mustang Ranger Wrangler'
    .split(' ')
    .concat('MX-5 Miata', 'RX-7'),
);

function transmissionOf({ model }: VehicleKind, chance: Chance): string {
  return OFTEN_MANUAL.has(model) && chance() < 0.3 ? 'Manual' : 'Automatic';
}
