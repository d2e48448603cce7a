import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { buildZod } from './buildZod.js';
import { ROOT, run } from './run.js';

const EXPO = createRequire(join(ROOT, 'mobile/package.json')).resolve('expo/bin/cli');
const APP_PORT = process.env.JUNKYARD_APP_PORT ?? '8081';

// Arguments go to the server: `npm run dev -- --host 0.0.0.0` lets a phone reach it.
const serverArguments = process.argv.slice(2);
const { values } = parseArgs({ options: { port: { type: 'string' } }, strict: false });

run('npm run build:data');
await buildZod();

const server = spawn(
  process.execPath,
  ['--import', 'tsx', 'server/src/cli/main.ts', 'serve', '--sample', ...serverArguments],
  {
    cwd: ROOT,
    env: {
      ...process.env,
      JUNKYARD_ALLOWED_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
// With no shell in between, which would take the signal and leave Expo running.
const expo = spawn(process.execPath, [EXPO, 'start', '--go', '--port', APP_PORT], {
  cwd: join(ROOT, 'mobile'),
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    // It needs no internet then. EXPO_OFFLINE would also sign Expo out, which an iPhone refuses.
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
    EXPO_PUBLIC_DEV_API_PORT: values.port?.toString(),
  },
  stdio: 'inherit',
});

let stopping = false;

function stop() {
  stopping = true;
  server.kill();
  expo.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
for (const child of [server, expo]) {
  child.once('exit', (code) => {
    if (!stopping) process.exitCode = code ?? 1;
    stop();
  });
}
