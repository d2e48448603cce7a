import { PGlite } from '@electric-sql/pglite';
import { EMPTY_DATABASE } from '../src/db/embedded';
import { writeWhole } from './writeWhole';

const pglite = await PGlite.create();
const archive = await pglite.dumpDataDir('gzip');
await pglite.close();
writeWhole(EMPTY_DATABASE, await archive.bytes());
