import { FileProblem, MEGABYTE } from '../files/sheet';
import { rowsOf } from '../files/table';
import type { PageOpener, RowSource, SourcePage } from '../importing/source';
import { countPage, type VehiclePage } from '../importing/wholeness';
import { placeholdersOf, type Feed } from './feed';
import { isBareFrame } from './listEnd';
import { readRun, type FetchedPage, type PageRun, type Position, type RunContext } from './pageRun';
import { replyDocument } from './replyDocument';
import { fill, refuseUnset, requestOf, runsOf, type Environment } from './request';
import type { Secrets } from './secrets';
import { refuseOtherSite, type PageRequest, type Visitor } from './visitor';

const MOST_BYTES = 300 * MEGABYTE;
const MOST_MINUTES = 120;

export interface FeedAccess {
  visitor: Visitor;
  environment: Environment;
  secrets: Secrets;
}

/** Whether `yard` is one of the values of `each`, and so differs from run to run. */
export const hasYardPerRun = ({ yard }: Feed): boolean => yard?.includes('{') ?? false;

function pagingMethod(feed: Feed): RunContext['pagesBy'] {
  const names = placeholdersOf(feed).flatMap(({ name, isSecret }) =>
    isSecret || name in feed.each ? [] : name,
  );
  if (names.includes('cursor')) return 'cursor';
  return names.length > 0 ? 'number' : undefined;
}

/** A link in a web page is a plain GET. One in a reply to a POST takes that request again. */
function linkedRequest(
  first: PageRequest,
  { url: from, paging, content }: FetchedPage,
  hasSecrets: boolean,
): PageRequest {
  const link = paging.next ?? '';
  if (!URL.canParse(link, from.href)) throw new FileProblem('the link to it is no address');
  const url = new URL(link, from);
  refuseOtherSite(from, url, 'link', hasSecrets);
  return content.frame === undefined ? { ...first, url } : { url, headers: first.headers };
}

/** A site may write the key that it was asked with into its photos' addresses. */
async function dropLeakingAddresses(page: VehiclePage, secrets: Secrets): Promise<void> {
  if (page.base && secrets.areIn(page.base)) page.base = new URL(page.base).origin;
  for (const table of page.tables) {
    for (const row of await rowsOf(table)) {
      row.cells = row.cells.map((cell) => (cell.includes('/') && secrets.areIn(cell) ? '' : cell));
    }
  }
}

/** One reading of a feed, within its limits of pages, bytes and time. */
class FeedFetch {
  private readonly seen = new Map<string, string>();
  private readonly deadline = Date.now() + MOST_MINUTES * 60_000;
  private readonly hasSecrets: boolean;
  private pageCount = 0;
  private byteCount = 0;

  constructor(
    private readonly feed: Feed,
    private readonly access: FeedAccess,
    private readonly open: PageOpener,
  ) {
    this.hasSecrets =
      feed.headers !== undefined || placeholdersOf(feed).some(({ isSecret }) => isSecret);
  }

  run(values: Record<string, string>): Promise<PageRun> {
    const label = Object.entries(values)
      .map(([name, value]) => `${name}=${value}`)
      .join(', ');
    const nameOf = ({ page }: Position): string =>
      label ? `${label}, page ${page}` : `page ${page}`;
    const fetch = (at: Position): Promise<FetchedPage> => this.fetch(nameOf(at), at, values);
    return readRun(
      { pagesBy: pagingMethod(this.feed), seen: this.seen, nameOf, fetch },
      label || undefined,
    );
  }

  private async fetch(
    name: string,
    { linkedFrom, ...position }: Position,
    values: Record<string, string>,
  ): Promise<FetchedPage> {
    const { feed, hasSecrets } = this;
    const { visitor, environment, secrets } = this.access;
    if (++this.pageCount > feed.max_pages) {
      throw new FileProblem(
        `the feed has not ended after ${feed.max_pages} pages. If it is that long, raise max_pages`,
      );
    }
    if (Date.now() > this.deadline)
      throw new FileProblem(`the feed has not ended after ${MOST_MINUTES} minutes`);
    const page = position.page - 1 + feed.first_page;
    const own = requestOf(feed, { ...position, page, ...values }, environment);
    const reply = await visitor.fetch(
      linkedFrom ? linkedRequest(own, linkedFrom, hasSecrets) : own,
      feed,
      hasSecrets,
    );
    if ((this.byteCount += reply.bytes.length) > MOST_BYTES) {
      throw new FileProblem(
        `the feed has not ended after ${MOST_BYTES / MEGABYTE} MB. Split it by yard`,
      );
    }
    const content = await this.open(replyDocument(name, reply));
    if (
      content.paging.countsFromZero &&
      feed.first_page > 0 &&
      placeholdersOf(feed).some(({ name }) => name === 'page')
    )
      throw new FileProblem('the site counts its pages from 0. Set first_page: 0');
    if (hasSecrets) await dropLeakingAddresses(content, secrets);
    return { ...(await countPage(content)), content, url: reply.url };
  }
}

/** All the pages of a feed, or none. */
export function feedSource(feed: Feed, access: FeedAccess): RowSource {
  return {
    name: feed.name,
    isFeed: true,
    async read(open) {
      refuseUnset(feed, access.environment);
      const fetching = new FeedFetch(feed, access, open);
      const pages: SourcePage[] = [];
      const runs: PageRun[] = [];
      for (const values of runsOf(feed)) {
        const run = await fetching.run(values);
        const yard = hasYardPerRun(feed) ? fill(feed.yard ?? '', values) : undefined;
        runs.push(run);
        pages.push(...run.pages.map(({ content }) => ({ ...content, yard })));
      }
      if (pages.length === 0)
        throw new FileProblem(runs[0]?.end?.content.absence?.reason ?? 'it is empty');
      const usual = [
        ...new Set(pages.map(({ frame }) => frame)),
        ...Object.values(feed.each).flat(),
      ];
      const odd = runs.find(
        ({ isEndInDoubt, end }) => isEndInDoubt && !isBareFrame(end?.content.frame, usual),
      )?.end?.content;
      if (odd) throw new FileProblem(`${odd.name}: ${odd.absence?.reason}`);
      return { pages };
    },
  };
}
