import {
  importInventory,
  type Destination,
  type ImportOptions,
} from '../importing/importInventory';
import { ImportReport } from '../importing/report';
import type { Feed } from './feed';
import { feedSource, hasYardPerRun } from './feedSource';
import { secretsOf, type Environment } from './request';
import { Secrets } from './secrets';
import type { Visitor } from './visitor';

export interface SyncContext extends Pick<ImportOptions, 'dryRun' | 'onProgress'> {
  destination: Destination;
  visitor: Visitor;
  environment: Environment;
}

export interface FeedOutcome {
  report: ImportReport;
  /** Takes the feed's secrets out of any text of the report. */
  hide: (text: string) => string;
}

/** Fetches a feed and imports it. Whatever goes wrong is in the report. */
export async function syncFeed(feed: Feed, context: SyncContext): Promise<FeedOutcome> {
  const { destination, visitor, environment, dryRun, onProgress } = context;
  const secrets = new Secrets(secretsOf(feed, environment));
  const { hide } = secrets;
  const discreet: Destination = {
    ...destination,
    recordFailure: (attempt) =>
      destination.recordFailure({
        ...attempt,
        reason: hide(attempt.reason),
      }),
  };
  const report = await importInventory(
    feedSource(feed, { visitor, environment, secrets }),
    discreet,
    {
      yard: hasYardPerRun(feed) ? undefined : feed.yard,
      choices: feed.columns,
      rows: feed.rows,
      sheet: feed.sheet,
      dateOrder: feed.date_order,
      dryRun,
      onProgress,
    },
  ).catch((error: Error) => Object.assign(new ImportReport(), { fault: error.message }));
  return { report, hide };
}
