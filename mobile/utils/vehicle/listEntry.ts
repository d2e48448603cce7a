import { vehicleAge, type Vehicle, type Yard } from '@junkyard/contract';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import { vehicleTitle } from '@/utils/wording';
import { addedLabel } from './addedDate';
import { hasLeftYard, rowName } from './description';
import { denseLine } from './facts';
import { fitMarks } from './fit';
import { stayStatus, type Status } from './stay';

/** A vehicle as a card or a row shows it. */
export interface ListEntry {
  vehicle: Vehicle;
  yard: Yard | null | undefined;
  now: number;
  /** What was asked for, so that the entry can say which part of it is not known. */
  choice?: VehicleChoice;
  /** It arrived since the last search for it. */
  unseen?: boolean;
  /** Overrides what the vehicle and its yard say. */
  listed?: boolean;
  /** Its details stand beside the list. */
  selected?: boolean;
}

export interface EntryWords {
  title: string;
  status: Status | null;
  build: string;
  doubts: string[];
  row: string | null;
  added: string;
  unseen: string | null;
}

export function entryWords(entry: ListEntry): EntryWords {
  const { vehicle, yard, now, listed = !hasLeftYard(vehicle, yard) } = entry;
  return {
    title: vehicleTitle(vehicle),
    status: stayStatus(vehicle, yard, now, listed),
    build: denseLine(vehicle),
    doubts: fitMarks(vehicle, entry.choice),
    row: vehicle.row_label ? rowName(vehicle.row_label) : null,
    added: addedLabel(vehicleAge(vehicle, now, yard?.timezone)),
    unseen: entry.unseen ? 'Since your last search' : null,
  };
}
