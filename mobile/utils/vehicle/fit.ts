import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  type AttributeFilters,
  type AttributeName,
  type Vehicle,
} from '@junkyard/contract';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import { matchLabel } from './description';

export function filteredNames(attributes: AttributeFilters): AttributeName[] {
  return ATTRIBUTE_NAMES.filter((name) => (attributes[name]?.length ?? 0) > 0);
}

/** "body and engine". Attributes that people call by one word are named once. */
export function nameSubjects(names: readonly AttributeName[], joiner: 'and' | 'or'): string {
  const subjects = [...new Set(names.map((name) => ATTRIBUTES[name].subject.toLowerCase()))];
  const last = subjects.pop();
  return [subjects.join(', '), last].filter(Boolean).join(` ${joiner} `);
}

/** "Engine not known", for a vehicle that passed a filter only by lacking the fact. */
function unknownLabel(vehicle: Vehicle, wanted: AttributeFilters): string | null {
  const unknown = filteredNames(wanted).filter((name) => vehicle[name] === null);
  const subjects = nameSubjects(unknown, 'and');
  return subjects ? `${subjects.charAt(0).toUpperCase()}${subjects.slice(1)} not known` : null;
}

/** Each way in which a vehicle may not be the one that was asked for. */
export function fitMarks(vehicle: Vehicle, choice?: VehicleChoice): string[] {
  const marks = [matchLabel(vehicle), unknownLabel(vehicle, choice?.attributes ?? {})];
  return marks.filter((mark) => mark !== null);
}
