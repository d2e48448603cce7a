import { findChromium } from './chromium.js';
import { run } from './run.js';

run('npm run check');
run('npm run build');
run('vitest run');
run('jest', 'mobile');
if (!findChromium()) run('playwright install chromium');
run('playwright test');
run(
  'expo export --platform ios --platform android --no-bytecode --output-dir .cache/native',
  'mobile',
);
