import { SAYS_MORE } from '../files/paging';
import { FileProblem } from '../files/sheet';
import { onPage } from '../importing/source';
import type { CountedPage, VehiclePage } from '../importing/wholeness';
import { endsShort, fillTheirPager, meetTheirTotal, shortfallOfRun, showEnd } from './listEnd';
import { FetchProblem } from './visitor';

/** Where in a list a page starts. */
export interface Position {
  page: number;
  offset: number;
  cursor: string;
  /** The page whose next link leads here. */
  linkedFrom?: FetchedPage;
}

export interface FetchedPage extends CountedPage {
  content: VehiclePage;
  url: URL;
}

export interface RunContext {
  /** What the feed's request has a place for. With nothing, next links are followed. */
  pagesBy: 'number' | 'cursor' | undefined;
  nameOf: (position: Position) => string;
  fetch: (position: Position) => Promise<FetchedPage>;
  /** The name of each page that the feed has given so far, by its signature. */
  seen: Map<string, string>;
}

export interface PageRun {
  pages: FetchedPage[];
  /** The page without rows that closed it, if one did. */
  end?: FetchedPage;
  /** The end is some web page without a list, which has yet to be explained. */
  isEndInDoubt?: boolean;
}

function positionAfter(
  page: FetchedPage,
  at: Position,
  { pagesBy }: RunContext,
): Position | undefined {
  const { next, cursor = '' } = page.paging;
  const after = { page: at.page + 1, offset: at.offset + page.size, cursor };
  if (pagesBy) return pagesBy === 'number' || cursor ? after : undefined;
  return next === undefined ? undefined : { ...after, linkedFrom: page };
}

const isNotFound = (error: unknown): boolean =>
  error instanceof FetchProblem && [404, 410].includes(error.status ?? 0);

/** A gap in a list looks like its end, until the page after it is asked for. */
async function refuseGap(
  beyond: Position | undefined,
  what: string,
  context: RunContext,
): Promise<void> {
  const page =
    beyond &&
    (await context
      .fetch(beyond)
      .catch((error: unknown) => (isNotFound(error) ? undefined : Promise.reject(error as Error))));
  if (page && page.size > 0) throw new FileProblem(`${what}, though the page after it has rows`);
}

/** Throws unless a page without rows is how this site ends a list. */
async function checkEnd(
  end: FetchedPage,
  at: Position,
  pages: FetchedPage[],
  context: RunContext,
): Promise<PageRun> {
  const { kind, reason } = end.content.absence ?? { kind: 'empty', reason: 'it is empty' };
  const promise = pages.at(-1)?.paging.more;
  if (end.paging.more === SAYS_MORE) throw new FileProblem(`it is empty, but ${SAYS_MORE}`);
  if (meetTheirTotal(pages)) return { pages, end };
  if (promise === SAYS_MORE && end.paging.more !== false)
    throw new FileProblem(`${reason}, but the page before it ${SAYS_MORE}`);
  if (kind === 'empty' && !end.paging.more) return { pages, end };
  if (kind !== 'empty' && (promise || (kind === 'blank' && !context.pagesBy)))
    throw new FileProblem(reason);
  if (endsShort(pages)) return { pages, end };
  await refuseGap(positionAfter(end, at, context), reason, context);
  return { pages, end, isEndInDoubt: kind === 'other' };
}

/** Throws unless a failed request is how this site ends a list. */
async function checkFailure(
  error: unknown,
  at: Position,
  pages: FetchedPage[],
  context: RunContext,
): Promise<PageRun> {
  const last = pages.at(-1);
  if (!(error instanceof FetchProblem) || !last) throw error;
  if ((isNotFound(error) || error.status === 400) && meetTheirTotal(pages)) return { pages };
  if (!isNotFound(error) || last.paging.more) throw error;
  if (endsShort(pages)) return { pages };
  await refuseGap(positionAfter(last, at, context), error.message, context);
  return { pages };
}

/** Takes one page into the run. Gives the run when it is over, and else where the next page is. */
async function step(
  at: Position,
  pages: FetchedPage[],
  context: RunContext,
): Promise<PageRun | Position> {
  let page: FetchedPage;
  try {
    page = await context.fetch(at);
  } catch (error) {
    return checkFailure(error, at, pages, context);
  }
  if (page.size === 0) return checkEnd(page, at, pages, context);
  const earlier = context.seen.get(page.signature);
  if (earlier !== undefined) {
    if ((meetTheirTotal(pages) || fillTheirPager(pages)) && !pages.at(-1)?.paging.more)
      return { pages };
    throw new FileProblem(
      `it repeats ${earlier}, so the site does not follow the request, and the list has no end`,
    );
  }
  context.seen.set(page.signature, context.nameOf(at));
  pages.push(page);
  const next = showEnd(pages) ? undefined : positionAfter(page, at, context);
  if (!next && page.paging.more) {
    throw new FileProblem(
      `it ${page.paging.more}, but gives no address for it. Put {page}, {offset} or {cursor} in the request`,
    );
  }
  return next ?? { pages };
}

/** Fetches one list to its end. Throws a `FileProblem` unless all of it came. */
export async function readRun(context: RunContext, label: string | undefined): Promise<PageRun> {
  const pages: FetchedPage[] = [];
  let state: PageRun | Position = { page: 1, offset: 0, cursor: '' };
  while (!('pages' in state)) {
    const at: Position = state;
    const isOnlyPage = !label && at.page === 1;
    state = await onPage(isOnlyPage ? undefined : context.nameOf(at), () =>
      step(at, pages, context),
    );
  }
  const shortfall = shortfallOfRun(pages, state.end);
  if (!shortfall) return state;
  const hint = context.pagesBy || pages.length > 1 ? '' : '. Put {page} or {offset} in the request';
  throw new FileProblem(`${label ? `${label}: ` : ''}${shortfall}${hint}`);
}
