import type { Feed } from '../feeds/feed';
import { readFeedsFile } from '../feeds/feedsFile';
import { repeatEvery } from '../feeds/schedule';
import { syncFeed } from '../feeds/syncFeed';
import { Visitor } from '../feeds/visitor';
import type { ImportReport } from '../importing/report';
import { STOP_SIGNALS } from '../processes';
import { connect, type ServerOptions } from './client';
import { serverDestination } from './destination';
import { importAsJson, printImport } from './importReport';
import { counted, type Terminal } from './terminal';

export interface SyncFlags extends ServerOptions {
  /** In milliseconds. */
  every?: number;
  only?: string[];
  dryRun?: boolean;
}

function chosenFeeds(feeds: Feed[], only: string[] | undefined): Feed[] {
  const names = feeds.map(({ name }) => name);
  const unknown = only?.find((name) => !names.includes(name));
  if (unknown !== undefined)
    throw new Error(`No feed is named "${unknown}". The feeds are ${names.join(', ')}`);
  return feeds.filter(({ name }) => !only || only.includes(name));
}

function reasonOf(feed: Feed, { findings, fault }: ImportReport): string | null {
  const refusals = findings.refused.map(({ name, reason }) =>
    name === feed.name ? reason : `${name}: ${reason}`,
  );
  return [...(fault === undefined ? [] : [fault]), ...refusals].join('; ') || null;
}

/** Takes the feeds in turn, so that no host gets two requests at once. Gives whether all were imported. */
async function syncAll(
  feeds: Feed[],
  flags: SyncFlags,
  visitor: Visitor,
  terminal: Terminal,
  stop?: AbortSignal,
): Promise<boolean> {
  const destination = serverDestination(await connect(flags));
  const results: { name: string; ok: boolean; reason: string | null }[] = [];
  visitor.forgetRobots();
  for (const feed of feeds) {
    if (stop?.aborted) break;
    const { name } = feed;
    const onProgress = (step: string): void => terminal.progress(`${name}: ${step}`);
    onProgress('Starting');
    const { report, hide } = await syncFeed(feed, {
      destination,
      visitor,
      environment: process.env,
      dryRun: flags.dryRun,
      onProgress,
    });
    terminal.conceal(name, hide);
    if (stop?.aborted && report.fault !== undefined && report.yards.length === 0) break;
    results.push({
      name,
      ok: report.isSuccess,
      reason: reasonOf(feed, report),
      ...importAsJson(report),
    });
    if (flags.json) continue;
    terminal.print(`${name}: ${report.isSuccess ? 'ok' : 'failed'}`);
    printImport(terminal, report);
  }
  const failed = results.filter(({ ok }) => !ok).length;
  if (flags.json) {
    terminal.json({ feeds: results });
  } else {
    const time = new Date().toISOString().replace(/\.\d+Z$/, 'Z');
    terminal.print(`${counted(results.length, 'feed')}, ${failed} failed, at ${time}.`);
    if (flags.dryRun) terminal.print('Dry run: nothing was changed.');
  }
  return failed === 0;
}

/** Gives whether every feed was imported. With --every it runs until a signal, which is no failure. */
export async function syncCommand(
  path: string,
  flags: SyncFlags,
  terminal: Terminal,
): Promise<boolean> {
  const feeds = chosenFeeds(await readFeedsFile(path), flags.only);
  if (flags.every === undefined) return syncAll(feeds, flags, new Visitor(), terminal);

  const stopping = new AbortController();
  const stop = (): void => stopping.abort();
  // Once only, so that a second signal ends the process at once.
  for (const signal of STOP_SIGNALS) process.once(signal, stop);
  const visitor = new Visitor(stopping.signal);
  try {
    await repeatEvery(flags.every, stopping.signal, () =>
      syncAll(feeds, flags, visitor, terminal, stopping.signal),
    );
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  }
  return true;
}
