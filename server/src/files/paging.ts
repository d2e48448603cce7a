import { isObject, OWN_TEXT, type JsonObject } from './fields';

/** What a reply shows of the whole list that it is a part of. */
export interface Paging {
  /** The records in this reply, blank ones included, where its reader counts them. */
  size?: number;
  /** The rows that it declares for the whole list. */
  total?: number;
  /** The pages that it declares, and the fewest that its numbers and links imply. */
  pages?: number;
  leastPages?: number;
  /** The address of the next page, or the token that asks for it. */
  next?: string;
  cursor?: string;
  /** The sign that more follows, as a message quotes it, or false for a sign that nothing does. */
  more?: string | false;
  /** Whether other rows come before these. */
  isLater?: boolean;
  /** Whether its links call the first page 0. */
  countsFromZero?: boolean;
}

/** A flag. A link to a next page says less: some sites give one on every page. */
export const SAYS_MORE = 'says that there is more';

const THINGS =
  '(?:(?:record|result|item|row|hit|vehicle|car|element|post|doc|listing|product|unit|asset)s?|entries|match(?:es)?|inventory)';
const COUNTED = `(?:${THINGS}|num(?:ber)?(?:of)?|count|size|found|match(?:ed|ing)|available|estimated|all)`;
const SIGNS = {
  // Of a filtered list and the whole, the filtered one is being paged.
  total: [
    /^(?:recordsfiltered|itotaldisplayrecords|filteredcount|totalfiltered)$/,
    new RegExp(
      `^(?:i?${COUNTED}{0,2}(?:total|found|matched)${COUNTED}{0,3}|nbhits|fullcount|odatacount)$`,
    ),
  ],
  /** These may count the page as well as the list. */
  count: [new RegExp(`^(?:${THINGS}?count|(?:num|numberof)?${THINGS}(?<=s))$`)],
  pages: [
    /^(?:(?:total|num|nb|numberof|max|maxnum)?pages|pages?count|totalpage(?:count)?|(?:last|max)page)$/,
  ],
  page: [/^(?:(?:current|cur)?page(?:number|num|no|index)?|paged)$/],
  offset: [/^(?:offset|skip|start(?:at|index)?)$/],
  next: [
    /^(?:odata)?next(?:page|records)?(?:url|link|uri|href|offset|start|skip|from|index|number|id|cursor|token|marker|key)?$/,
  ],
  cursor: [/^(?:(?:end)?cursor|continuation(?:token)?|offset)$/],
  previous: [/^(?:has)?prev(?:ious)?(?:page)?(?:url|link)?$/],
  hasMore: [
    new RegExp(
      `^(?:(?:has|is|load|show)?more|has(?:next|additional))(?:${THINGS}|pages?|data|available)?$`,
    ),
  ],
  isLast: [/^(?:(?:is)?last(?:page)?|atend)$/],
  // A page that is complete, or not truncated, may still be one of several.
  isTruncated: [
    new RegExp(
      `^(?:(?:is|was|${THINGS})?(?:truncated|partial|capped|limited)|incomplete(?:results)?|limit(?:reached|exceeded)|exceededtransferlimit)$`,
    ),
  ],
  isComplete: [/^(?:is)?(?:complete|done)$/],
};
/** Far fewer than would slow the search, and far more than a real envelope has. */
const MOST_KEYS = 200;
const DEEPEST_SIGN = 3;

/** The keys of the objects in which an envelope keeps its signs. */
export const isPagingKey = (key: string): boolean =>
  /^(?:[_@]|\w+:)?(?:\w*meta_?(?:data)?|pag\w*|links?|cursors?|info|header|summary|stats|counts|view|attributes|totals?|next|last|(?:result|search)_?info)$/i.test(
    key,
  );

type Signs = [key: string, value: string][];

/** An envelope's simple values by their key's letters, with those of its `meta`, `links` and such. */
function signsIn(envelope: JsonObject, parent = '', depth = 0): Signs {
  return Object.keys(envelope)
    .slice(0, MOST_KEYS)
    .flatMap((name): Signs => {
      const value = envelope[name] ?? null;
      const letters = name.toLowerCase().replace(/^\w+:|[^a-z]/g, '');
      // As in {total: {value: 9}} and {next: {href: "…"}}.
      const isOwn = name === OWN_TEXT || /^(?:value|href|url)$/.test(letters);
      const isPageCount = parent === 'pages' && /^(?:total|count|last)$/.test(letters);
      const key = (isOwn && parent) || isPageCount ? parent : letters;
      if (typeof value !== 'object' || value === null) return [[key, String(value ?? '')]];
      if (depth >= DEEPEST_SIGN || !isPagingKey(name)) return [];
      return [value]
        .flat()
        .slice(0, MOST_KEYS)
        .flatMap((inner) => {
          if (!isObject(inner)) return [];
          return signsIn(inner, typeof inner.rel === 'string' ? inner.rel : key, depth + 1);
        });
    });
}

/** The page number in a link, or 0. */
export const pageNumberIn = (link: string): number =>
  Number(
    /(?:[?&;](?:(?:\w*[-_]|current)?page_?(?:num(?:ber)?|no|index)?|paged|pag|pg)=|\/page[/-])(\d{1,5})\b/i.exec(
      link,
    )?.[1] ?? 0,
  );

const wholeNumber = (value = ''): number | undefined =>
  /^\d{1,3}(?:,?\d{3}){0,2}$/.test(value) ? Number(value.replaceAll(',', '')) : undefined;

const isSet = (value: string): boolean => !/^(?:|false|no|0|-1)$/i.test(value);
const isLink = (value: string): boolean => /[/?]|\.[a-z]{3,4}$/.test(value);
const isToken = (value: string): boolean => isSet(value) && !/^(?:true|-?\d{1,6})$/i.test(value);

/** Reads the usual signs of paging from the objects around a list of `size` records. */
export function pagingOf(envelopes: readonly JsonObject[], size: number): Paging {
  // The nearest envelope knows best.
  const signs = envelopes.toReversed().flatMap((envelope) => signsIn(envelope));
  const values = (sign: keyof typeof SIGNS): string[] =>
    SIGNS[sign]
      .flatMap((pattern) => signs.filter(([key]) => pattern.test(key)))
      .map(([, value]) => value);
  const number = (sign: keyof typeof SIGNS): number | undefined =>
    values(sign)
      .map(wholeNumber)
      .find((value) => value !== undefined);

  const count = number('count') ?? 0;
  const total = number('total') ?? (count > size ? count : undefined);
  const next = values('next').find(isSet);
  const link = values('next').find(isLink);
  // A number under "offset" or "cursor" is where this page starts, and no token for the next.
  const cursor = values('cursor').find(isToken);
  const flags = [
    ...values('hasMore').filter(Boolean).map(isSet),
    ...values('isLast')
      .filter((value) => /^(?:true|false)$/i.test(value))
      .map((value) => !isSet(value)),
  ];

  const [page = 0, pages] = [number('page'), number('pages')];

  function signOfMore(): Paging['more'] {
    const isCutOff = values('isTruncated').some(isSet) || values('isComplete').includes('false');
    if (isCutOff || flags.includes(true)) return SAYS_MORE;
    if (flags.includes(false)) return false;
    // Some services give the next offset even when it is past the end.
    if (wholeNumber(next) !== undefined && (size >= (total ?? Infinity) || pages === 1))
      return undefined;
    if (next ?? cursor) return 'points to a next page';
    return values('next').length > 0 ? false : undefined;
  }
  const more = signOfMore();
  const linked = [...values('isLast'), (more && link) || ''].map(pageNumberIn);
  return {
    size,
    total,
    pages,
    leastPages: Math.max(page, ...linked),
    next: link,
    cursor: next ?? cursor,
    more,
    isLater: values('previous').some(isSet) || (number('offset') ?? 0) > 1,
  };
}

/** What either of two sets of signs shows, such as a reply's headers and its body. */
export function combined(first: Paging = {}, second: Paging = {}): Paging {
  return {
    size: first.size ?? second.size,
    total: first.total ?? second.total,
    pages: first.pages ?? second.pages,
    leastPages: Math.max(first.leastPages ?? 0, second.leastPages ?? 0),
    next: first.next ?? second.next,
    cursor: first.cursor ?? second.cursor,
    more: first.more || (second.more ?? first.more),
    isLater: first.isLater || second.isLater,
    countsFromZero: first.countsFromZero || second.countsFromZero,
  };
}
