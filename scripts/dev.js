import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { ROOT, run, TOOL_SETTINGS } from './run.js';

run('npm run build:places');

// Arguments go to the server: `npm run dev -- --host 0.0.0.0` lets a phone reach it.
const serve = ['--import', 'tsx', 'server/src/cli/main.ts', 'serve', '--sample'];
const server = spawn(process.execPath, [...serve, ...process.argv.slice(2)], {
  cwd: ROOT,
  env: { ...process.env, JUNKYARD_ALLOWED_ORIGINS: 'http://localhost:8081' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
spawn('expo start --port 8081', {
  cwd: join(ROOT, 'mobile'),
  env: TOOL_SETTINGS,
  shell: true,
  stdio: 'inherit',
}).once('exit', () => server.kill());
