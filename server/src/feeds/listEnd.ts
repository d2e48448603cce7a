import { fewerThanDeclared, vehiclesIn, type CountedPage } from '../importing/wholeness';

/** The first page's, since the list may grow or shrink while it is read. */
const declaredTotal = (pages: readonly CountedPage[]): number | undefined =>
  pages.find(({ paging }) => paging.total !== undefined)?.paging.total;

const mostOf = (pages: readonly CountedPage[], sign: 'pages' | 'leastPages'): number =>
  pages.reduce((most, { paging }) => Math.max(most, paging[sign] ?? 0), 0);

/** Whether the pages so far hold just what they declare. */
export function meetTheirTotal(pages: readonly CountedPage[]): boolean {
  const total = declaredTotal(pages);
  const isTotalOfPage = pages.length > 1 && (total ?? 0) <= (pages[0]?.size ?? 0);
  return total !== undefined && !isTotalOfPage && vehiclesIn(pages) >= total;
}

/** Whether the pages so far, each with rows, show that no other follows. */
export function showEnd(pages: readonly CountedPage[]): boolean {
  const [last, before] = [pages.at(-1)?.paging, pages.at(-2)?.paging];
  if (last?.more !== undefined) return last.more === false;
  if (last?.pages !== undefined) return pages.length >= last.pages;
  if (mostOf(pages, 'leastPages') > pages.length) return false;
  // A total that one page meets may be that page's own count.
  return Boolean(before?.more) || (pages.length > 1 && meetTheirTotal(pages));
}

/** Whether the links of several pages lead to each of them, and no further. */
export const fillTheirPager = (pages: readonly CountedPage[]): boolean =>
  pages.length > 1 &&
  (pages[0]?.paging.leastPages ?? 0) > 1 &&
  mostOf(pages, 'leastPages') === pages.length;

export const endsShort = (pages: readonly CountedPage[]): boolean =>
  (pages.at(-1)?.size ?? 0) < (pages[0]?.size ?? 0);

/** How a run of pages falls short of what they declare. `end` is the page without rows that closed it. */
export function shortfallOfRun(
  pages: readonly CountedPage[],
  end?: CountedPage,
): string | undefined {
  const all = end ? [...pages, end] : pages;
  const fewer = fewerThanDeclared(pages, declaredTotal(all));
  if (fewer) return fewer;
  if (pages[0]?.paging.isLater) return 'it starts after the first page of its list';
  if (pages.length === 0 || (pages.length > 1 && meetTheirTotal(pages))) return undefined;
  const needed = Math.max(mostOf(pages, 'pages'), mostOf(pages, 'leastPages') - (end ? 1 : 0));
  return needed > pages.length
    ? `it holds ${pages.length} of the list's ${needed} or more pages`
    : undefined;
}

const wordsOf = (text = ''): string[] => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** Whether a web page with no list says nothing that the site's pages with lists do not. */
export function isBareFrame(
  frame: string | undefined,
  usual: readonly (string | undefined)[],
): boolean {
  const known = new Set(usual.flatMap((text) => wordsOf(text)));
  const words = wordsOf(frame);
  return words.length > 0 && words.every((word) => known.has(word));
}
