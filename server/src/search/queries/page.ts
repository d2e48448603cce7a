import { PAGE_SIZE, type Vehicle, type VehicleSort } from '@junkyard/contract';
import { yardAt, type InventoryIndex } from '../index/inventoryIndex';
import { pageJson } from '../replies/pageJson';
import { writeCursor, type Cursor } from './cursor';
import { orderFor } from './orders';
import { planFor } from './plan';
import type { Ranked } from './ranking';
import { rankVehicles } from './rankVehicles';
import { remembered } from './remembered';
import { select, type SelectingQuery, type Selection } from './selection';
import { countMatches, isBroad, namesYards } from './tally';

interface Paging {
  sort?: VehicleSort;
  page?: Cursor;
  /** When the matches have been counted already. */
  total?: number;
}

/** The closest way in which any of a vehicle's choices finds it. */
function matchOf({ modelYears }: Selection, { modelYear, choices }: Ranked): Vehicle['match'] {
  const matches = modelYears?.get(modelYear);
  if (!matches || matches.exact & choices) return undefined;
  return matches.family & choices ? 'family' : 'related';
}

function writePage(index: InventoryIndex, [filter, paging]: [SelectingQuery, Paging]): Buffer {
  const { sort = 'newest', page: cursor } = paging;
  const selection = select(index, filter);
  const plan = planFor(index, selection);
  const { version, headSeq, total } = cursor ?? {
    version: index.state.version,
    headSeq: index.state.head_seq,
    total: paging.total ?? countMatches(index, filter, () => plan),
  };
  const order = orderFor(plan, sort, filter.near, version);
  const ranked = total === 0 || index.yards.length === 0 ? [] : rankVehicles(plan, order, cursor);
  const last = ranked.length > PAGE_SIZE ? ranked[PAGE_SIZE - 1] : undefined;
  const items = ranked.slice(0, PAGE_SIZE).map((vehicle) => ({
    records: yardAt(index, vehicle.yard).records,
    slot: vehicle.slot,
    match: matchOf(selection, vehicle),
    choices: filter.any_of ? vehicle.choices : 0,
  }));
  const next = last && {
    version,
    headSeq,
    total,
    last: { yardId: yardAt(index, last.yard).row.id, ...last },
  };
  return pageJson(index.dictionaries, items, {
    total,
    next_page: next ? writeCursor(next) : null,
    head_seq: headSeq,
  });
}

const broadPage = remembered(writePage);

/** A `VehiclePage` as JSON. */
export function findPage(
  index: InventoryIndex,
  filter: SelectingQuery,
  paging: Paging = {},
): Buffer {
  const { sort, page } = paging;
  const usesPosition = filter.near && (sort === 'distance' || sort === 'row');
  return page || usesPosition || !isBroad(filter) || namesYards(filter)
    ? writePage(index, [filter, paging])
    : broadPage(index, [{ ...filter, near: undefined }, paging]);
}
