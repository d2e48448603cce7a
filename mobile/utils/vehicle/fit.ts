import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  type AttributeFilters,
  type AttributeName,
  type Vehicle,
} from '@junkyard/contract';
import { describeValues, nameChoice, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { vehicleTitle } from '@/utils/wording';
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

/** "Engine not known". */
export function unknownLabel(names: readonly AttributeName[]): string | null {
  const subjects = nameSubjects(names, 'and');
  return subjects ? `${subjects.charAt(0).toUpperCase()}${subjects.slice(1)} not known` : null;
}

/** The filters that a vehicle passed only by lacking the fact. */
function passedAsUnknown(vehicle: Vehicle, choice: VehicleChoice | undefined): AttributeName[] {
  return filteredNames(choice?.attributes ?? {}).filter((name) => vehicle[name] === null);
}

/** Each way in which a vehicle may not be the one that was asked for. */
export function fitMarks(vehicle: Vehicle, choice?: VehicleChoice): string[] {
  const marks = [matchLabel(vehicle), unknownLabel(passedAsUnknown(vehicle, choice))];
  return marks.filter((mark) => mark !== null);
}

/** What was asked for, and by what. */
export interface VehicleRequest {
  by: 'search' | 'alert';
  choice: VehicleChoice;
}

/** Those marks, each with its reason. None ever says that a part fits. */
export function fitNotices(
  vehicle: Vehicle,
  request?: VehicleRequest,
): { title: string; text: string }[] {
  const lead = request?.by === 'alert' ? 'Your alert is for' : 'You searched for';
  const asked = (what: string): string => (request ? `${lead} ${what}. ` : '');
  const name = request ? nameChoice({ ...request.choice, related: false }) : '';
  const unknown = passedAsUnknown(vehicle, request?.choice);
  const wanted = unknown.map((each) =>
    describeValues(each, request?.choice.attributes[each] ?? []),
  );
  const matchReason =
    vehicle.match === 'related'
      ? `The ${vehicleTitle(vehicle)} is built on the same platform. Parts can still differ, so ` +
        'compare part numbers before you pull one.'
      : `The yard does not say which ${vehicle.model} this is. Check the badge or the VIN.`;
  return [
    { title: matchLabel(vehicle), text: asked(name) + matchReason },
    {
      title: unknownLabel(unknown),
      text: `${asked(wanted.join(', '))}Neither the yard nor a VIN says, so ask before you drive out.`,
    },
  ].flatMap(({ title, text }) => (title === null ? [] : { title, text }));
}
