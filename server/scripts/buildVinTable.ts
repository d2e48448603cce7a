// Writes the tables of server/data/vin from NHTSA's vPIC. See docs/vin.md.
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { VIN_FOLDER } from '../src/vin/files';
import { buildExamples } from './vin/lineups';
import { buildPatternTable } from './vin/patternTable';
import { readVpic } from './vin/vpic';
import { writeWhole } from './writeWhole';

function write(name: string, content: unknown): void {
  const packed = gzipSync(JSON.stringify(content), { level: 9 });
  writeWhole(join(VIN_FOLDER, `${name}.json.gz`), packed);
  console.log(`${name}: ${Math.round(packed.length / 1000)} kB`);
}

const [path] = process.argv.slice(2);
if (!path) throw new Error('Give the path of vpic.lite.db.gz');

const patterns = buildPatternTable(await readVpic(path));
// The examples are decoded with the table that has just been written.
write('patterns', patterns);
const { examples, lineups } = buildExamples(patterns);
write('examples', examples);
write('lineups', lineups);
