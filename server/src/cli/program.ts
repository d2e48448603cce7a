import { Command, CommanderError, Option } from 'commander';
import manifest from '../../../package.json';
import type { AliasOptions } from './aliasCommand';
import type { ImportFlags } from './importCommand';
import {
  addColumn,
  addName,
  parseAsOf,
  parseInterval,
  parsePort,
  parseServer,
} from './optionValues';
import type { FileOptions } from './report';
import type { StatusFlags } from './statusCommand';
import type { SyncFlags } from './syncCommand';
import { Terminal, type Streams } from './terminal';

const DEFAULT_PORT = 8080;
const DEFAULT_HOST = '127.0.0.1';

interface ServeFlags {
  port: number;
  host: string;
  data: string;
  sample?: boolean;
}

const dataOption = (description: string): Option =>
  new Option('--data <dir>', description).env('JUNKYARD_DATA').default('junkyard-data');

function operatorCommand(program: Command, nameAndArguments: string, description: string): Command {
  const server = new Option('--server <url>', 'the running server')
    .env('JUNKYARD_SERVER')
    .argParser(parseServer)
    .default(`http://${DEFAULT_HOST}:${DEFAULT_PORT}`);
  return program
    .command(nameAndArguments)
    .description(description)
    .addOption(server)
    .addOption(dataOption("a local server's folder, for its operator token"))
    .option('--json', 'print the result as JSON');
}

const DRY_RUN = ['--dry-run', 'show what would change, and change nothing'] as const;

function fileCommand(program: Command, nameAndArguments: string, description: string): Command {
  return operatorCommand(
    program,
    nameAndArguments,
    `${description} (CSV, TSV, XLSX, JSON, XML or HTML)`,
  )
    .option(
      '--column <field=header>',
      'read a field from this column; "field=" ignores it (repeatable)',
      addColumn,
    )
    .option('--sheet <name>', 'the sheet of a workbook to read')
    .option('--rows <selector>', "a web page's cards or table; --column then takes selectors too")
    .option('--force', 'accept what looks like an accident')
    .option(...DRY_RUN);
}

const ALIAS_HELP = `
Examples:
  junkyard alias                                      list the aliases
  junkyard alias CHEVY "BIG SLV" Chevrolet Silverado  a make and model as listed, then what they mean
  junkyard alias "" "BIG SLV" Chevrolet Silverado     for a file with no make column
  junkyard alias BOWTIE Chevrolet                     a make alone
  junkyard alias aliases.csv                          a file of listed_make,listed_model,make,model
  junkyard alias --remove CHEVY "BIG SLV"`;

// Each command's module is imported when it runs, so that none waits for another's libraries.
function addCommands(
  program: Command,
  terminal: Terminal,
  finish: (isSuccess: boolean) => void,
): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .addOption(
      new Option('--port <n>', '0 picks a free one')
        .env('PORT')
        .argParser(parsePort)
        .default(DEFAULT_PORT),
    )
    .option('--host <host>', 'the address to listen on', DEFAULT_HOST)
    .addOption(dataOption('the folder for the embedded database and the operator token'))
    .option('--sample', 'fill a database that has no real yard with fictional ones')
    .action(async ({ port, host, data, sample = false }: ServeFlags) => {
      const { serve } = await import('../serve');
      await serve({ port, host, dataFolder: data, sample });
    });

  fileCommand(program, 'yards <file>', 'add or update yards').action(
    async (path: string, options: FileOptions) => {
      const { yardsCommand } = await import('./yardsCommand');
      finish(await yardsCommand(path, options, terminal));
    },
  );

  fileCommand(
    program,
    'import <files...>',
    "import each yard's whole list, from files, URLs or - for standard input",
  )
    .option('--yard <name>', 'the name or code of the one yard to import')
    .option('--as-of <date>', 'the day or time that the file describes (default: now)', parseAsOf)
    .addOption(
      new Option('--date-order <order>', 'how to read 03/04/26').choices(['mdy', 'dmy', 'ymd']),
    )
    .action(async (inputs: string[], flags: ImportFlags) => {
      const { importCommand } = await import('./importCommand');
      finish(await importCommand(inputs, flags, terminal));
    });

  operatorCommand(program, 'sync <file>', 'fetch and import every feed of a YAML file')
    .option('--every <time>', 'keep running, and sync this often, such as 6h', parseInterval)
    .option('--only <name>', 'sync only this feed (repeatable)', addName)
    .option(...DRY_RUN)
    .action(async (path: string, flags: SyncFlags) => {
      const { syncCommand } = await import('./syncCommand');
      finish(await syncCommand(path, flags, terminal));
    });

  operatorCommand(program, 'alias [names...]', "teach the catalogue a yard's spelling")
    .option('--file <file>', 'teach every alias of a file, in one step')
    .option('--remove', 'forget the alias for a listed make and model')
    .option(...DRY_RUN)
    .addHelpText('after', ALIAS_HELP)
    .action(async (names: string[], options: AliasOptions) => {
      const { aliasCommand } = await import('./aliasCommand');
      await aliasCommand(names, options, terminal);
    });

  operatorCommand(program, 'status', "show each yard's cars, last import and last attempt")
    .option('--check', 'exit 1 if a yard is stale, frozen or was last refused')
    .action(async (flags: StatusFlags) => {
      const { statusCommand } = await import('./statusCommand');
      finish(await statusCommand(flags, terminal));
    });
}

/** Runs one `junkyard` command, and gives its exit code. */
export async function runCommandLine(args: string[], streams: Streams): Promise<number> {
  const terminal = new Terminal(streams);
  let exitCode = 0;
  const program = new Command('junkyard')
    .description(manifest.description)
    .version(manifest.version)
    .exitOverride()
    .configureOutput({ writeOut: streams.out, writeErr: streams.err });
  addCommands(program, terminal, (isSuccess) => (exitCode = isSuccess ? 0 : 1));
  try {
    await program.parseAsync(args, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    const message = error instanceof Error ? error.message : String(error);
    for (const line of message.split('\n')) terminal.complain(`junkyard: ${line}`);
    return 1;
  }
}
