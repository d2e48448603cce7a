import { run } from './run.js';

run('prettier --check .');
// Writes the types of the routes, without which any text passes for a link.
run('expo customize tsconfig.json', 'mobile');
run('tsc -p .');
run('tsc -p mobile');
run('eslint . --max-warnings 0');
run('knip');
