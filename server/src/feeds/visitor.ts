import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import robotsParser from 'robots-parser';
import manifest from '../../../package.json';
import { entryOf } from '../collections';
import { FileProblem, MEGABYTE } from '../files/sheet';

const PROGRAM = manifest.name;
const USER_AGENT = `${PROGRAM}/${manifest.version}`;
const RETRIES = 2;
const MOST_REDIRECTS = 5;
const MOST_BYTES = 100 * MEGABYTE;
/** A site that asks for a longer wait is left until the next run. */
const LONGEST_WAIT_MS = 120_000;
const PASSING_STATUSES = [408, 425, 429, 500, 502, 503, 504];
const REDIRECTS = [301, 302, 303, 307, 308];

/** In seconds. */
export interface Pace {
  pause: number;
  timeout: number;
}
export const USUAL_PACE: Pace = { pause: 0.5, timeout: 30 };

export interface PageRequest {
  url: URL;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
}

export interface Reply {
  /** After any redirects. */
  url: URL;
  headers: Headers;
  bytes: Buffer;
}

/** A request that failed. `isPassing` when it may not fail again. */
export class FetchProblem extends FileProblem {
  constructor(
    message: string,
    readonly status?: number,
    readonly isPassing = false,
  ) {
    super(message);
  }
}

/** The same host and port, or the move to https. Only a request with no secret may gain or lose "www". */
export function refuseOtherSite(from: URL, to: URL, what: string, hasSecrets: boolean): void {
  const hostOf = ({ host }: URL): string => (hasSecrets ? host : host.replace(/^www\./, ''));
  const isAsSafe = to.protocol === from.protocol || to.protocol === 'https:';
  if (isAsSafe && hostOf(to) === hostOf(from) && !to.username && !to.password) return;
  throw new FetchProblem(
    `its ${what} leaves the site, for ${to.protocol}//${to.host}, and is not followed`,
  );
}

function retryAfterMs(header: string | null): number {
  if (header === null) return 0;
  return (
    (/^\d+$/.test(header.trim()) ? Number(header) * 1000 : Date.parse(header) - Date.now()) || 0
  );
}

async function bodyOf({ body }: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    if ((size += chunk.length) > MOST_BYTES) {
      throw new FetchProblem(
        `its reply is too large: one may be up to ${MOST_BYTES / MEGABYTE} MB`,
      );
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

type Robots = ReturnType<typeof robotsParser>;
type Answer = Reply & { status: number };

/** Fetches from yards' sites as a guest should. Its caller makes one request at a time. */
export class Visitor {
  private readonly robots = new Map<string, Promise<Robots>>();
  /** For each host, when its last reply ended, and until when it asked to be left alone. */
  private readonly hosts = new Map<string, { lastAt: number; restsUntil: number }>();

  constructor(private readonly stop?: AbortSignal) {}

  /** A site may change its robots.txt from one run to the next. */
  forgetRobots(): void {
    this.robots.clear();
  }

  fetch(request: PageRequest, pace = USUAL_PACE, hasSecrets = false): Promise<Reply> {
    return this.follow(request, hasSecrets, async (step) => {
      const robots = await entryOf(this.robots, step.url.origin, () =>
        this.readRobots(step.url, pace),
      );
      if (robots.isAllowed(step.url.href, PROGRAM) === false) {
        throw new FetchProblem("the site's robots.txt does not allow this address. Ask the yard");
      }
      const pause = Math.max(pace.pause, robots.getCrawlDelay(PROGRAM) ?? 0);
      return this.ask(step, { ...pace, pause });
    });
  }

  private async readRobots(site: URL, pace: Pace): Promise<Robots> {
    const url = new URL('/robots.txt', site);
    try {
      const { bytes } = await this.follow({ url }, false, (step) => this.ask(step, pace));
      return robotsParser(url.href, bytes.toString('utf8', 0, MEGABYTE));
    } catch (error) {
      if (!(error instanceof FetchProblem)) throw error;
      // By RFC 9309, a site with no robots.txt allows all, and one that fails to give it allows nothing.
      const isAbsent = !error.isPassing && error.status !== undefined && error.status < 500;
      if (isAbsent) return robotsParser(url.href, '');
      throw new FetchProblem(`${error.message}, when asked for robots.txt`);
    }
  }

  private async follow(
    first: PageRequest,
    hasSecrets: boolean,
    ask: (step: PageRequest) => Promise<Answer>,
  ): Promise<Reply> {
    let step = first;
    for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
      const answer = await ask(step);
      if (!REDIRECTS.includes(answer.status)) return answer;
      const location = answer.headers.get('location') ?? 'http://';
      if (!URL.canParse(location, step.url.href))
        throw new FetchProblem('it redirects to no address');
      const url = new URL(location, step.url);
      refuseOtherSite(step.url, url, 'redirect', hasSecrets);
      step = answer.status >= 307 ? { ...step, url } : { url, headers: step.headers };
    }
    throw new FetchProblem(`it redirects more than ${MOST_REDIRECTS} times`);
  }

  private ask(request: PageRequest, pace: Pace): Promise<Answer> {
    return pRetry(() => this.askOnce(request, pace), {
      retries: RETRIES,
      minTimeout: Math.min(2 * pace.pause * 1000, LONGEST_WAIT_MS),
      shouldRetry: (error) => error instanceof FetchProblem && error.isPassing,
      signal: this.stop,
    });
  }

  private async askOnce({ url, method, headers, body }: PageRequest, pace: Pace): Promise<Answer> {
    const host = entryOf(this.hosts, url.host, () => ({ lastAt: -Infinity, restsUntil: 0 }));
    const wait = Math.max(host.lastAt + pace.pause * 1000, host.restsUntil) - Date.now();
    if (wait > LONGEST_WAIT_MS) {
      throw new FetchProblem(
        `the site asks for a wait of ${Math.ceil(wait / 60_000)} minutes (by Retry-After or Crawl-delay)`,
      );
    }
    await sleep(Math.max(0, wait), undefined, { signal: this.stop });

    const timeout = AbortSignal.timeout(pace.timeout * 1000);
    const signal = this.stop ? AbortSignal.any([this.stop, timeout]) : timeout;
    try {
      const response = await fetch(url, {
        method,
        body,
        signal,
        redirect: 'manual',
        headers: { ...headers, 'user-agent': USER_AGENT },
      });
      const { status, statusText } = response;
      host.restsUntil = Date.now() + retryAfterMs(response.headers.get('retry-after'));
      if (response.ok)
        return { url, status, headers: response.headers, bytes: await bodyOf(response) };
      await response.body?.cancel();
      if (REDIRECTS.includes(status))
        return { url, status, headers: response.headers, bytes: Buffer.alloc(0) };
      throw new FetchProblem(
        `the site answered ${status} ${statusText}`.trim(),
        status,
        PASSING_STATUSES.includes(status),
      );
    } catch (error) {
      this.stop?.throwIfAborted();
      if (error instanceof FetchProblem) throw error;
      const { cause, message } = error as Error;
      const why = timeout.aborted
        ? `timed out after ${pace.timeout} s`
        : (cause instanceof Error && cause.message) || message;
      throw new FetchProblem(`no whole answer came from ${url.host} (${why})`, undefined, true);
    } finally {
      host.lastAt = Date.now();
    }
  }
}
