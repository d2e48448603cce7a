import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  formatAttribute,
  type AttributeName,
  type Vehicle,
  type Yard,
} from '@junkyard/contract';
import { DATE_SOURCES, dateAtYard } from './addedDate';

function attributeText(vehicle: Vehicle, name: AttributeName): string | null {
  const value = vehicle[name];
  return value === null ? null : formatAttribute(name, value);
}

/** Nearly every other body drives two wheels, so only on these is that worth a word. */
const TRUCKS: readonly Vehicle['body'][] = ['Pickup', 'SUV'];

/** "Silver · Coupe · 1.7L 4-cyl": what tells a vehicle from others of its model. */
export function denseLine(vehicle: Vehicle): string {
  const text = (name: AttributeName): string | null => attributeText(vehicle, name);
  const engine = [
    text('engine_liters'),
    text('cylinders'),
    vehicle.fuel !== 'Gasoline' && text('fuel'),
  ].filter(Boolean);
  return [
    text('color'),
    // A pickup's name gives its body away, and its drive needs the room.
    (vehicle.body !== 'Pickup' || vehicle.drive === null) && text('body'),
    engine.join(' ') || vehicle.engine,
    (vehicle.drive === '4WD' || TRUCKS.includes(vehicle.body)) && text('drive'),
    vehicle.transmission,
    vehicle.trim,
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface Fact {
  label: string;
  value: string;
  fromVin: boolean;
}

/** Every known fact that the title does not give, starting with what decides whether a part fits. */
export function vehicleFacts(vehicle: Vehicle, yard: Yard | undefined): Fact[] {
  const fact = (label: string, value: string | null | undefined, field = ''): Fact[] =>
    value ? [{ label, value, fromVin: vehicle.from_vin.includes(field) }] : [];
  const isRenamed =
    vehicle.listed_as.toLowerCase() !== `${vehicle.make} ${vehicle.model}`.toLowerCase();
  return [
    fact('Trim', vehicle.trim, 'trim'),
    ...ATTRIBUTE_NAMES.map((name) =>
      fact(ATTRIBUTES[name].label, attributeText(vehicle, name), name),
    ),
    fact('Engine, as listed', vehicle.engine),
    fact('Transmission', vehicle.transmission),
    fact('VIN', vehicle.vin),
    fact('Stock number', vehicle.stock_number),
    fact('Listed as', isRenamed ? vehicle.listed_as : null),
    fact(
      'Date added',
      vehicle.added_known ? yard && dateAtYard(vehicle.added_at, yard) : 'Unknown',
    ),
    fact('Date source', DATE_SOURCES[vehicle.added_source]),
  ].flat();
}

/** The attributes of a subject about which nothing at all is known. */
export function unknownAttributes(vehicle: Vehicle): AttributeName[] {
  const known = ATTRIBUTE_NAMES.filter((name) => vehicle[name] !== null);
  const subjects = new Set(known.map((name) => ATTRIBUTES[name].subject));
  return ATTRIBUTE_NAMES.filter((name) => !subjects.has(ATTRIBUTES[name].subject));
}
