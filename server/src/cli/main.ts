import { giveWayToSearches } from '../processes';
import { runCommandLine } from './program';

const args = process.argv.slice(2);
if (args[0] === 'import' || args[0] === 'sync') giveWayToSearches();

// A reader such as `head` may close the pipe. An import must still run to its end.
process.stdout.on('error', () => undefined);

process.exitCode = await runCommandLine(args, {
  input: () => process.stdin,
  out: (text) => process.stdout.write(text),
  err: (text) => process.stderr.write(text),
  isInteractive: process.stderr.isTTY,
});
