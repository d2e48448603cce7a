// Usage: tsx server/scripts/generationCoverage.ts FILE.csv
// The file needs Year and Model columns, and may have Make and VIN.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { loadCatalogue } from '../src/catalogue';
import { storedEntries } from '../src/catalogue/searching/storedNames';
import { generationsOf } from '../src/generations';
import { includesYear } from '../src/generations/yearSpan';

const [file] = process.argv.slice(2);
if (!file) throw new Error('Name a CSV file of cars');

const { data: rows } = Papa.parse<Record<string, string | undefined>>(readFileSync(file, 'utf8'), {
  header: true,
  skipEmptyLines: 'greedy',
  transformHeader: (header) => header.trim().toLowerCase(),
});
const catalogue = loadCatalogue();
const missing = new Map<string, number>();
let covered = 0;
let withRelated = 0;

for (const row of rows) {
  const year = Number(row.year);
  const { make, model } = catalogue.resolveListing({ ...row, year });
  const generations = storedEntries(make, model)
    .models.flatMap((one) => generationsOf(one.make.name, one.name))
    .filter((one) => includesYear(one, year));
  const name = `${year} ${make} ${model}`;
  if (generations.length > 0) covered++;
  else missing.set(name, (missing.get(name) ?? 0) + 1);
  if (generations.some(({ related }) => related.some((one) => includesYear(one, year)))) {
    withRelated++;
  }
}

const share = (count: number): string => `${count} (${((100 * count) / rows.length).toFixed(1)}%)`;
console.log(`Rows: ${rows.length}`);
console.log(`In a generation: ${share(covered)}`);
console.log(`With a related vehicle that year: ${share(withRelated)}`);
for (const [name, count] of [...missing].sort((a, b) => b[1] - a[1])) {
  console.log(`  no generation: ${name} (${count})`);
}
