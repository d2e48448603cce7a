import TinyQueue from 'tinyqueue';
import { yardAt } from '../index/inventoryIndex';
import { minuteOf, NO_DATE } from '../index/vehicleList';
import type { Cursor } from './cursor';
import { compareIn, type Order } from './orders';
import { choicesAt, planFor, vehiclesIn, type Plan, type Source } from './plan';
import { Ranking, type Ranked } from './ranking';

/** With more vehicles than this, merging lists that are in order beats looking at every one. */
const MOST_VEHICLES_TO_SCAN = 40_000;

/** The part of a list that the date filter leaves, read in steps from the end that comes first. */
class Run {
  readonly steps: number;
  step = 0;
  private readonly first: number;
  private readonly direction: 1 | -1;

  constructor(
    readonly source: Source,
    addedSince: number,
    { from }: Order,
  ) {
    const { list } = source;
    const start = list.startOfDate(addedSince);
    this.steps = list.size - start;
    this.direction = from === 'newest' ? -1 : 1;
    this.first = from === 'newest' ? list.size - 1 : Math.max(start, list.startOfDate(NO_DATE + 1));
  }

  /** A list begins with its unknown dates, so from the oldest end they are reached by going round. */
  indexAt(step: number): number {
    const at = this.first + step * this.direction;
    return at < this.source.list.size ? at : at - this.source.list.size;
  }
}

/** Moves a run that is in order past the pages before. They are few, so it strides from the start. */
function skipSent(run: Run, ranking: Ranking): void {
  for (let high = run.steps, stride = 1; run.step < high; stride *= 2) {
    const probe = Math.min(run.step + stride - 1, (run.step + high) >>> 1);
    if (ranking.wasSent(ranking.vehicleAt(run.source.list, run.indexAt(probe), 0)))
      run.step = probe + 1;
    else high = probe;
  }
}

/** For runs that are each in order: takes the best of their next vehicles, in turn. */
function merge(plan: Plan, runs: Run[], ranking: Ranking): void {
  const nextOf = (run: Run): { run: Run; vehicle: Ranked } | undefined => {
    while (run.step < run.steps) {
      const at = run.indexAt(run.step++);
      const choices = choicesAt(plan, run.source, at);
      if (choices !== 0) return { run, vehicle: ranking.vehicleAt(run.source.list, at, choices) };
    }
  };
  if (ranking.after) for (const run of runs) skipSent(run, ranking);
  const heads = runs.map(nextOf).filter((head) => head !== undefined);
  const queue = new TinyQueue(heads, (first, second) =>
    compareIn(ranking.order, first.vehicle, second.vehicle),
  );
  for (let best = queue.pop(); best && !ranking.isFull; best = queue.pop()) {
    ranking.offer(best.vehicle);
    const next = nextOf(best.run);
    if (next) queue.push(next);
  }
}

function scan(plan: Plan, run: Run, ranking: Ranking): void {
  const { source, steps } = run;
  for (let step = 0; step < steps; step++) {
    const at = run.indexAt(step);
    const choices = choicesAt(plan, source, at);
    if (choices === 0) continue;
    const lead = ranking.leadAt(source.list, at);
    if (lead < ranking.lowestLead || lead > ranking.highestLead) continue;
    ranking.offer(ranking.vehicleAt(source.list, at, choices));
  }
}

/** For an order that takes one yard after another: reads only the yards that the page reaches. */
function scanYardByYard(plan: Plan, runs: Run[], ranking: Ranking): void {
  const yards = runs
    .filter(({ steps }) => steps > 0)
    .map((run) => ({ run, lead: ranking.leadAt(run.source.list, 0) }))
    .sort((first, second) => first.lead - second.lead);
  for (const { run, lead } of yards) {
    if (lead >= ranking.lowestLead && lead <= ranking.highestLead) scan(plan, run, ranking);
  }
}

/** The matches that were corrected after the first page, as they were then. */
function formerPositions({ index, selection }: Plan, ranking: Ranking, version: number): Ranked[] {
  const yards = (selection.yards ?? index.yards).filter(
    ({ row, corrections }) => row.version > version && corrections.size > 0,
  );
  if (yards.length === 0) return [];
  const plan = planFor(index, { ...selection, yards }, 'yard');
  const former: Ranked[] = [];
  for (const source of plan.sources) {
    const { list } = source;
    list.slot.forEach((slot, at) => {
      const { corrections } = yardAt(index, list.yard[at] as number);
      const then = corrections.get(slot)?.find(({ until }) => until > version);
      if (!then) return;
      const now = ranking.vehicleAt(list, at, choicesAt(plan, source, at));
      const { added_ms, year = now.year, row_label = now.row } = then;
      const added = added_ms === null ? NO_DATE : minuteOf(added_ms);
      const row = ranking.order.readsRow ? row_label : null;
      former.push({ ...now, lead: ranking.order.leadOf(now.yard, year, added), year, added, row });
    });
  }
  return former;
}

/** The lists to read: those with the fewest vehicles, unless others save looking at very many. */
function planForOrder(narrowest: Plan, { sorted, keepsYardsTogether }: Order): Plan {
  const [by] = keepsYardsTogether ? (['yard'] as const) : sorted;
  const isGood = !by || by === narrowest.by || sorted.includes(narrowest.by);
  if (isGood || vehiclesIn(narrowest.sources) <= MOST_VEHICLES_TO_SCAN) return narrowest;
  return planFor(narrowest.index, narrowest.selection, by);
}

/** The next page's vehicles, and one more if there is a page after it. */
export function rankVehicles(narrowest: Plan, order: Order, cursor?: Cursor): Ranked[] {
  const plan = planForOrder(narrowest, order);
  const { addedSince } = plan.selection;
  const ranking = new Ranking(plan.index, order, cursor);
  const former = cursor ? formerPositions(plan, ranking, cursor.version) : [];
  for (const { seq } of former) ranking.moved.add(seq);

  const runs = plan.sources.map((source) => new Run(source, addedSince, order));
  if (order.sorted.includes(plan.by)) merge(plan, runs, ranking);
  else if (order.keepsYardsTogether && plan.by === 'yard') scanYardByYard(plan, runs, ranking);
  else for (const run of runs) scan(plan, run, ranking);

  ranking.moved.clear();
  for (const vehicle of former) {
    if (vehicle.choices !== 0 && vehicle.added >= addedSince) ranking.offer(vehicle);
  }
  return ranking.vehicles;
}
