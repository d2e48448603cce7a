import { readAttributeWords } from '../attributes';
import { loadCatalogue } from '../catalogue';
import { entryOf } from '../collections';
import type { DecodedVin } from '../vin';
import { decodeDesign } from '../vin/design';
import type { Body } from '../vin/facts';
import { exampleVinStarts } from '../vin/lineup';
import { checkDigit } from '../vin/standard';
import { below, oneOf, weighted, type Chance } from './chance';

const LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';

interface SampleVehicle {
  make: string;
  model: string;
  year: number;
  /** Such as "5.3L V8". The VIN agrees with it, where the model came with that engine. */
  engine?: string;
}

interface Design {
  start: string;
  decoded: DecodedVin;
}

/** Of a model's bodies, how common each is beside the usual one. */
const BODY_SHARES: Partial<Record<Body, number>> = { Coupe: 0.3, Wagon: 0.2, Convertible: 0.1 };

function agreesWith(engine: string, decoded: DecodedVin): boolean {
  const { engine_liters, cylinders, fuel = 'Gasoline' } = readAttributeWords(engine);
  return (
    decoded.engine_liters === engine_liters &&
    (decoded.cylinders ?? cylinders) === cylinders &&
    (decoded.fuel ?? fuel) === fuel
  );
}

/** A model's own examples; failing that its variants', or else its family's. */
function vinStartsOf({ make, model, year }: SampleVehicle): string[] {
  const own = exampleVinStarts(make, model, year);
  if (own.length > 0) return own;
  return loadCatalogue()
    .models(make)
    .flatMap(({ name, family }) => (family === model ? name : name === model ? (family ?? []) : []))
    .flatMap((name) => exampleVinStarts(make, name, year));
}

/** Null when the table has no such vehicle. */
function designDrawer(vehicle: SampleVehicle): ((chance: Chance) => Design) | null {
  const { year, engine } = vehicle;
  const designs = vinStartsOf(vehicle).flatMap((start) => {
    const decoded = decodeDesign(start, year);
    return decoded ? [{ start, decoded }] : [];
  });
  const agreeing = designs.filter(({ decoded }) => engine && agreesWith(engine, decoded));
  const choices = agreeing.length > 0 ? agreeing : designs;
  if (choices.length === 0) return null;
  return weighted(
    choices.map((design) => {
      const { body, fuel } = design.decoded;
      const isUsualFuel = fuel === null || fuel === 'Gasoline';
      return [design, isUsualFuel ? ((body && BODY_SHARES[body]) ?? 1) : 0.1] as const;
    }),
  );
}

const drawers = new Map<string, ReturnType<typeof designDrawer>>();

/** A valid VIN that decodes to this vehicle. Before 1981, or for an unknown one, a short serial. */
export function sampleBuild(
  vehicle: SampleVehicle,
  chance: Chance,
): { vin: string; decoded: DecodedVin | null } {
  const { make, model, year, engine } = vehicle;
  const draw = entryOf(drawers, `${make} ${model} ${year} ${engine}`, () => designDrawer(vehicle));
  const serial = String(100_000 + below(chance, 900_000));
  if (!draw) return { vin: `${year % 10}${oneOf(chance, LETTERS)}${serial}`, decoded: null };
  const { start, decoded } = draw(chance);
  return { vin: start.slice(0, 8) + checkDigit(start + serial) + start.slice(9) + serial, decoded };
}
