import { ageInDays } from '@junkyard/contract';
import { DateTime } from 'luxon';
import type { YardDirectory, YardStatus } from '../inventory/directory';
import { connect, type ServerOptions } from './client';
import { counted, type Terminal } from './terminal';

export interface StatusFlags extends ServerOptions {
  check?: boolean;
}

const TROUBLES = {
  stale: ({ stale }: YardStatus) => stale,
  // A list that is not imported cannot change, and is only stale.
  frozen: ({ stale, unchanged_days }: YardStatus) => !stale && unchanged_days !== null,
  refused: ({ active, last_refusal }: YardStatus) => active && last_refusal !== null,
};

const needsAttention = (yard: YardStatus): boolean =>
  Object.values(TROUBLES).some((has) => has(yard));

function condition(yard: YardStatus): string {
  const { active, inventory_updated_at: last, unchanged_days: unchanged } = yard;
  if (!active) return 'inactive';
  const states = [
    last === null && 'never loaded',
    last !== null &&
      yard.stale &&
      `stale, ${counted(ageInDays(Date.parse(last), Date.now()), 'day')}`,
    TROUBLES.frozen(yard) && `frozen: list unchanged for ${counted(unchanged ?? 0, 'day')}`,
    TROUBLES.refused(yard) && 'last attempt refused',
  ];
  return states.filter(Boolean).join('; ') || 'fresh';
}

const onYardClock = (instant: string | null, { timezone: zone }: YardStatus): string =>
  instant === null ? '' : DateTime.fromISO(instant, { zone }).toFormat('yyyy-MM-dd HH:mm ZZZZ');

function printStatus(
  terminal: Terminal,
  { sample, items }: YardDirectory<YardStatus>,
  shown: YardStatus[],
): void {
  if (shown.length > 0) {
    terminal.table(
      ['Yard', 'Code', 'Cars', 'Last load', 'State'],
      shown.map((yard) => [
        yard.name,
        yard.code ?? '',
        yard.cars,
        onYardClock(yard.inventory_updated_at, yard),
        condition(yard),
      ]),
    );
  }
  for (const yard of items.filter(TROUBLES.refused)) {
    terminal.print(
      `${yard.name}, last attempt ${onYardClock(yard.last_attempt_at, yard)}: ${yard.last_refusal}`,
    );
  }
  const vehicles = items.reduce((sum, yard) => sum + yard.cars, 0);
  const troubles = Object.entries(TROUBLES).map(
    ([name, has]) => `${items.filter(has).length} ${name}`,
  );
  terminal.print(
    `${counted(items.length, sample ? 'sample yard' : 'yard')}, ${counted(vehicles, 'car')}, ${troubles.join(', ')}.`,
  );
}

/** Gives false only with --check, when a yard needs attention. */
export async function statusCommand(flags: StatusFlags, terminal: Terminal): Promise<boolean> {
  const call = await connect(flags);
  const directory = await call<YardDirectory<YardStatus>>('GET', '/status');
  const { sample, items } = directory;
  const troubled = items.filter(needsAttention);
  if (flags.json) terminal.json({ sample, yards: items });
  else if (items.length === 0) terminal.print('No yards yet. Add them with "junkyard yards FILE".');
  else printStatus(terminal, directory, flags.check ? troubled : items);
  return !flags.check || troubled.length === 0;
}
