import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const LAYERS = ['app', 'components', 'constants', 'hooks', 'services', 'store', 'utils'];
const BRITISH = /colour|\bgrey|postcode|(kilo)?metres?\b|litre|\bcentre/i;

test('the app spells as its users do', () => {
  const lines = LAYERS.flatMap((layer) => {
    const folder = join(__dirname, '../..', layer);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap((file) => readFileSync(join(folder, file), 'utf8').split('\n'));
  });
  expect(lines.length).toBeGreaterThan(1000);
  expect(lines.filter((line) => BRITISH.test(line))).toEqual([]);
});
