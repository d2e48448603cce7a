import { PAGE_SIZE } from '@junkyard/contract';
import { countMatches, isBroad } from './broadQueries';
import type { InventoryView } from './inventoryView';
import { rankCars, type PageQuery } from './listOrder';
import { pageJson } from './pageJson';
import { planFor } from './plan';
import { remembered } from './remembered';
import { select } from './selection';
import type { ModelYear } from './stock';

function writePage(view: InventoryView, query: PageQuery): Buffer {
  const { stock, state } = view;
  const selection = select(view, query);
  const plan = planFor(stock, selection);
  const { version, headSeq, total } = query.page ?? {
    version: state.version,
    headSeq: state.head_seq,
    total: countMatches(view, query, selection, plan),
  };
  const ranked = total === 0 ? [] : rankCars(view, selection, plan, query);
  const last = ranked.length > PAGE_SIZE ? ranked[PAGE_SIZE - 1] : undefined;
  const { inexact } = selection;
  const cars = ranked.slice(0, PAGE_SIZE).map(({ slot }) => ({
    slot,
    match: inexact?.size
      ? inexact.get(stock.modelYears[stock.cars.modelYear[slot] as number] as ModelYear)
      : undefined,
  }));
  const next = last && {
    lead: last.lead,
    added: last.added,
    seq: last.seq,
    version,
    headSeq,
    total,
  };
  return pageJson(stock.texts, { cars, total, headSeq, next });
}

const broadPage = remembered(writePage);

/** A `VehiclePage` as JSON. */
export function findPage(view: InventoryView, query: PageQuery): Buffer {
  const isFirstByDate = query.sort !== 'distance' && isBroad(query, 'sort', 'near');
  return isFirstByDate ? broadPage(view, { make: query.make }) : writePage(view, query);
}
