import { ageInDays } from '@junkyard/contract';
import { DateTime } from 'luxon';
import type { YardDirectory, YardStatus } from '../inventory/directory';
import { connect, type ServerOptions } from './client';
import { counted, type Terminal } from './terminal';

function condition({ active, stale, inventory_updated_at: last }: YardStatus): string {
  if (!active) return 'inactive';
  if (last === null) return 'never loaded';
  return stale ? `stale, ${counted(ageInDays(Date.parse(last), Date.now()), 'day')}` : 'fresh';
}

function lastLoad({ inventory_updated_at: last, timezone: zone }: YardStatus): string {
  return last === null ? '' : DateTime.fromISO(last, { zone }).toFormat('yyyy-MM-dd HH:mm ZZZZ');
}

export async function statusCommand(options: ServerOptions, terminal: Terminal): Promise<void> {
  const call = await connect(options);
  const { sample, items } = await call<YardDirectory<YardStatus>>('GET', '/status');
  if (options.json) {
    terminal.json({ sample, yards: items });
  } else if (items.length === 0) {
    terminal.print('No yards yet. Add them with "junkyard yards FILE".');
  } else {
    terminal.table(
      ['Yard', 'Code', 'Cars', 'Last load', 'State'],
      items.map((yard) => [yard.name, yard.code ?? '', yard.cars, lastLoad(yard), condition(yard)]),
    );
    const cars = items.reduce((sum, yard) => sum + yard.cars, 0);
    const stale = items.filter((yard) => yard.stale).length;
    const kind = sample ? 'sample yard' : 'yard';
    terminal.print(`${counted(items.length, kind)}, ${counted(cars, 'car')}, ${stale} stale.`);
  }
}
