import TinyQueue from 'tinyqueue';
import { rowKey } from '../index/dictionaries';
import { yardAt } from '../index/inventoryIndex';
import { minuteOf, NO_DATE } from '../index/vehicleList';
import type { Cursor } from './cursor';
import { findMatches } from './matches';
import { compareIn, leadOf, type Order } from './orders';
import { planFor, takesWholeLists, vehiclesIn, type Plan, type Source } from './plan';
import { Ranking, type Ranked } from './ranking';

/** With more vehicles than this, reading lists that are in order beats looking at every vehicle. */
const MOST_VEHICLES_TO_SCAN = 40_000;

/** What is left to read of a list that is in the page's order, from one of its ends. */
class Run {
  constructor(
    readonly source: Source,
    private start: number,
    private end: number,
    private readonly from: Order['from'],
  ) {}

  /** Drops the vehicles of the pages before. They are few, so it strides from the front. */
  skipSent(ranking: Ranking): void {
    let low = 0;
    for (let high = this.end - this.start, stride = 1; low < high; stride *= 2) {
      const probe = Math.min(low + stride - 1, (low + high) >>> 1);
      const at = this.from === 'oldest' ? this.start + probe : this.end - 1 - probe;
      if (ranking.wasSent(ranking.vehicleAt(this.source.list, at, 0))) low = probe + 1;
      else high = probe;
    }
    this.drop(low);
  }

  /** Takes the next match, looking twice as far ahead each time that it finds none. */
  take(plan: Plan, ranking: Ranking): Ranked | undefined {
    const isForward = this.from === 'oldest';
    for (let reach = takesWholeLists(plan) ? 1 : 8; this.start < this.end; reach *= 2) {
      const start = isForward ? this.start : Math.max(this.start, this.end - reach);
      const end = isForward ? Math.min(this.end, this.start + reach) : this.end;
      const { places, choices, count } = findMatches(plan, this.source, start, end);
      if (count === 0) {
        this.drop(end - start);
        continue;
      }
      const match = isForward ? 0 : count - 1;
      const at = places[match] as number;
      this.drop(isForward ? at + 1 - start : end - at);
      return ranking.vehicleAt(this.source.list, at, choices[match] as number);
    }
  }

  private drop(count: number): void {
    if (this.from === 'oldest') this.start += count;
    else this.end -= count;
  }
}

function runsOf({ sources, selection }: Plan, { from }: Order): Run[] {
  const runs: Run[] = [];
  for (const source of sources) {
    const { list } = source;
    const start = list.startOfDate(selection.addedSince);
    // A list begins with its unknown dates, which come last from the oldest end too.
    const dated = from === 'oldest' ? Math.max(start, list.startOfDate(NO_DATE + 1)) : start;
    if (start < dated) runs.push(new Run(source, start, dated, from));
    runs.push(new Run(source, dated, list.size, from));
  }
  return runs;
}

/** For lists that are each in order: takes the best of their next vehicles, in turn. */
function merge(plan: Plan, ranking: Ranking): void {
  const heads: { run: Run; vehicle: Ranked }[] = [];
  for (const run of runsOf(plan, ranking.order)) {
    if (ranking.after) run.skipSent(ranking);
    const vehicle = run.take(plan, ranking);
    if (vehicle) heads.push({ run, vehicle });
  }
  const queue = new TinyQueue(heads, (first, second) =>
    compareIn(ranking.order, first.vehicle, second.vehicle),
  );
  for (let best = queue.pop(); best && !ranking.isFull; best = queue.pop()) {
    ranking.offer(best.vehicle);
    const vehicle = best.run.take(plan, ranking);
    if (vehicle) queue.push({ run: best.run, vehicle });
  }
}

function scan(plan: Plan, source: Source, ranking: Ranking): void {
  const { list } = source;
  const { yard, added } = list;
  const { lead, yardLeads, from } = ranking.order;
  const leadsByYard = lead === 'yard' || lead === 'yardAndDate';
  const dateWeight = lead === 'yardAndDate' ? 1 : 0;
  const isForward = from === 'oldest';
  const { places, choices, count } = findMatches(plan, source);
  for (let step = 0; step < count; step++) {
    const match = isForward ? step : count - 1 - step;
    const at = places[match] as number;
    // Most vehicles are ruled out by their yard, with nothing else looked up.
    const leastLead = leadsByYard
      ? (yardLeads[yard[at] as number] as number) + dateWeight * (added[at] as number)
      : 0;
    if (leastLead <= ranking.highestLead)
      ranking.offer(ranking.vehicleAt(list, at, choices[match] as number));
  }
}

/** For an order that takes one yard after another: reads only the yards that the page reaches. */
function scanYardByYard(plan: Plan, ranking: Ranking): void {
  const yards = plan.sources
    .filter(({ list }) => list.size > 0)
    .map((source) => ({ source, lead: ranking.vehicleAt(source.list, 0, 0).lead }))
    .sort((first, second) => first.lead - second.lead);
  for (const { source, lead } of yards) {
    if (lead >= (ranking.after?.lead ?? 0) && lead <= ranking.highestLead)
      scan(plan, source, ranking);
  }
}

/** The matches that were corrected after the first page, as they were then, whatever their dates. */
function formerPositions({ index, selection }: Plan, ranking: Ranking, version: number): Ranked[] {
  const yards = (selection.yards ?? index.yards).filter(
    ({ row, corrections }) => row.version > version && corrections.size > 0,
  );
  if (yards.length === 0) return [];
  const plan = planFor(index, { ...selection, yards, addedSince: NO_DATE }, 'yard');
  const former: Ranked[] = [];
  for (const source of plan.sources) {
    const { list } = source;
    const { places, choices, count } = findMatches(plan, source);
    places.subarray(0, count).forEach((at, match) => {
      const { corrections } = yardAt(index, list.yard[at] as number);
      const then = corrections.get(list.slot[at] as number)?.find(({ until }) => until > version);
      if (!then) return;
      const now = ranking.vehicleAt(list, at, choices[match] as number);
      const { added_ms, year = now.year, row_label } = then;
      const added = added_ms === null ? NO_DATE : minuteOf(added_ms);
      const row = ranking.order.readsRow && row_label !== undefined ? rowKey(row_label) : now.row;
      former.push({ ...now, lead: leadOf(ranking.order, now.yard, year, added), year, added, row });
    });
  }
  return former;
}

/** The lists to read: those with the fewest vehicles, unless others save looking at very many. */
function planForOrder(narrowest: Plan, { sorted, lead }: Order): Plan {
  const by = lead === 'yard' ? 'yard' : sorted[0];
  const isGood = !by || by === narrowest.by || sorted.includes(narrowest.by);
  if (isGood || vehiclesIn(narrowest.sources) <= MOST_VEHICLES_TO_SCAN) return narrowest;
  return planFor(narrowest.index, narrowest.selection, by);
}

/** The next page's vehicles, and one more if there is a page after it. */
export function rankVehicles(narrowest: Plan, order: Order, cursor?: Cursor): Ranked[] {
  const plan = planForOrder(narrowest, order);
  const ranking = new Ranking(plan.index, order, cursor);
  const former = cursor ? formerPositions(plan, ranking, cursor.version) : [];
  for (const { seq } of former) ranking.moved.add(seq);

  if (order.sorted.includes(plan.by)) merge(plan, ranking);
  else if (order.lead === 'yard' && plan.by === 'yard') scanYardByYard(plan, ranking);
  else for (const source of plan.sources) scan(plan, source, ranking);

  ranking.moved.clear();
  for (const vehicle of former)
    if (vehicle.added >= plan.selection.addedSince) ranking.offer(vehicle);
  return ranking.vehicles;
}
