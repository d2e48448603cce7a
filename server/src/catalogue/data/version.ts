import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { once } from '../../once';
import { CATALOGUE_FOLDER } from './dataFile';

/** Raise it with any change to the code that gives some listing another name. */
const RULES_VERSION = 3;

/** Changes whenever a stored vehicle may be due another name. */
export const catalogueVersion = once((): string => {
  const digest = createHash('sha1');
  const files = readdirSync(CATALOGUE_FOLDER, { recursive: true, encoding: 'utf8' });
  for (const file of files.filter((name) => name.endsWith('.yaml')).sort()) {
    digest.update(readFileSync(join(CATALOGUE_FOLDER, file)));
  }
  return `${RULES_VERSION}-${digest.digest('hex').slice(0, 12)}`;
});
