// Checks "May leave soon" against a history: see docs/stays.md.
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@junkyard/contract';
import Papa from 'papaparse';
import { groupBy } from '../src/collections';
import { parseDay } from '../src/files/dates';
import { replayHistory, scoreOf, type PastVehicle } from '../src/inventory/stays/replay';

const TARGET = { lift: 5, recall: 0.6 };
const HEADERS = {
  yard: /^yard/i,
  added: /added|received|arriv|^date/i,
  firstListed: /^first/i,
  lastListed: /^last/i,
};

function fail(reason: string): never {
  console.error(reason);
  process.exit(2);
}

function readHistory(file: string): (PastVehicle & { yard: string })[] {
  const [headers = [], ...rows] = Papa.parse<string[]>(readFileSync(file, 'utf8'), {
    skipEmptyLines: true,
  }).data;
  return rows.map((row, index) => {
    const cell = (field: keyof typeof HEADERS): string =>
      row[headers.findIndex((header) => HEADERS[field].test(header))]?.trim() ?? '';
    const day = (field: keyof typeof HEADERS): number | null => {
      const date = parseDay(cell(field), 'utc');
      return date ? Date.parse(date) / DAY_MS : null;
    };
    const [added, firstListed, lastListed] = [day('added'), day('firstListed'), day('lastListed')];
    if (firstListed === null || lastListed === null || lastListed < firstListed) {
      fail(`Row ${index + 2} needs a "First listed" date, and a "Last listed" date no earlier.`);
    }
    const isDated = added !== null && added <= firstListed;
    return { yard: cell('yard') || file, added: isDated ? added : null, firstListed, lastListed };
  });
}

const percent = (share: number): string => `${(share * 100).toFixed(1)}%`;

const file = process.argv[2] ?? fail('Usage: npx tsx server/scripts/replayStays.ts HISTORY.csv');
for (const [yard, history] of groupBy(readHistory(file), (vehicle) => vehicle.yard)) {
  const replay = replayHistory(history);
  const { marked, unmarked, departures, stays } = replay;
  console.log(
    `${yard}: ${departures} departures. Typical stay ${stays.typical_stay_days ?? 'unknown'}, ` +
      `marked from day ${stays.leaving_after_days ?? 'never'}.`,
  );
  if (marked.days === 0) {
    console.log('  No car was marked.');
    continue;
  }
  const { lift, recall } = scoreOf(replay);
  const passes = lift >= TARGET.lift && recall >= TARGET.recall;
  console.log(
    `  Left within a week: ${percent(marked.leftSoon / marked.days)} of marked cars, ` +
      `${percent(unmarked.leftSoon / unmarked.days)} of the others (${lift.toFixed(1)} times).\n` +
      `  Marked in their last week: ${percent(recall)} of departures.\n` +
      `  ${passes ? 'Meets' : 'Misses'} the target of ${TARGET.lift} times and ${percent(TARGET.recall)}.`,
  );
  if (!passes) process.exitCode = 1;
}
