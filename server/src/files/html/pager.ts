import { isTag, type Element, type ParentNode } from 'domhandler';
import { combined, pageNumberIn, pagingOf, type Paging } from '../paging';
import { elementsIn, isHidden, textOf } from './dom';

const NUMBER = String.raw`(\d{1,3}(?:,?\d{3}){0,2})`;
const THINGS = '(?:vehicles|cars|results|records|entries|items|matches)';
const RANGE = new RegExp(
  String.raw`\b${NUMBER} ?(?:-|–|to|through) ?${NUMBER} (?:out )?of (?:about )?${NUMBER}\b`,
  'i',
);
const PAGE_OF = new RegExp(String.raw`\bpage:? ${NUMBER} ?(?:of|/) ?${NUMBER}\b`, 'i');
const TOTALS = [
  String.raw`\b(?:showing|displaying|viewing)(?: the)?(?: first)? [\d,]+(?: ${THINGS})? (?:out )?of ${NUMBER}\b`,
  String.raw`\b\d+ of ${NUMBER} ${THINGS}`,
  String.raw`\b${NUMBER} (?:total |matching )?(?:${THINGS} (?:were )?found|results\b|result\(s\))`,
  String.raw`\b(?:found|total(?: of)?:?) ${NUMBER} ${THINGS}`,
  String.raw`\btotal ${THINGS}:? ${NUMBER}\b`,
].map((pattern) => new RegExp(pattern, 'i'));
const CAPPED =
  /\b(?:only the first \d+|first \d+ \w+ (?:only|are shown|shown)|results (?:are |were )?(?:limited|truncated)|too many (?:results|matches))/i;

const NEXT = /^(?:(?:go to )?(?:the )?next(?: page| \d+| results)?|suivante?|siguiente)?\W*$/i;
const LOAD_MORE = new RegExp(`^(?:load more|(?:show|view|see) more ${THINGS})`, 'i');
const NOT_A_PAGER =
  /carousel|slid(?:e|er)|slick|swiper|gallery|lightbox|calendar|datepicker|post-nav/i;

const toNumber = (text: string | undefined): number | undefined =>
  text === undefined ? undefined : Number(text.replaceAll(',', ''));

function pagingInWords(text: string): Paging {
  const [, first, , rangeTotal] = RANGE.exec(text) ?? [];
  const [, page, pages] = PAGE_OF.exec(text) ?? [];
  return {
    total: toNumber(rangeTotal ?? TOTALS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean)),
    pages: toNumber(pages),
    leastPages: toNumber(page),
    isLater: (toNumber(first) ?? 0) > 1,
    more: CAPPED.test(text) ? 'says that it shows only a part' : undefined,
  };
}

const withParent = (element: Element): Element[] =>
  element.parent && isTag(element.parent) ? [element, element.parent] : [element];

const isDisabled = (control: Element): boolean =>
  withParent(control).some(
    ({ attribs }) =>
      'disabled' in attribs ||
      attribs['aria-disabled'] === 'true' ||
      /(?:^|[\s_-])disabled\b/.test(attribs.class ?? ''),
  );

function isNext(control: Element): boolean {
  const { rel = '', title, 'aria-label': label } = control.attribs;
  // A blog's head links to its next article, with that article's title.
  if (control.name === 'link') return rel === 'next' && title === undefined;
  const says = (text = ''): boolean => /^(?:[›»>→]|.*\p{L}.*)$/u.test(text) && NEXT.test(text);
  return (
    /\bnext\b/.test(rel) ||
    [textOf(control), label, title, control.attribs.value].some(says) ||
    withParent(control).some(({ attribs }) =>
      /(?:^|[\s_-])next(?:\s|$|-page)/i.test(attribs.class ?? ''),
    )
  );
}

function pagingInControls(root: ParentNode, rows: ReadonlySet<Element>): Paging {
  const isOutsideList = (element: Element): boolean =>
    !rows.has(element) && !isHidden(element) && !NOT_A_PAGER.test(element.attribs.class ?? '');
  const controls = elementsIn(
    root,
    (element) => /^(?:a|link|button|input)$/.test(element.name) && isOutsideList(element),
    isOutsideList,
  );
  const enabled = controls.filter((control) => !isDisabled(control));
  const hrefOf = ({ attribs }: Element): string => attribs.href?.trim() ?? '';
  const isAddress = (control: Element): boolean => /^(?!#|javascript:)./i.test(hrefOf(control));

  // Of an arrow to the last page and a "Next", the one that says so.
  const nexts = enabled
    .filter(isNext)
    .sort((a, b) => Number(/next/i.test(textOf(b))) - Number(/next/i.test(textOf(a))));
  const next = [...nexts, ...enabled.filter((control) => LOAD_MORE.test(textOf(control)))].find(
    isAddress,
  );
  // A "Next" that leads nowhere pages a table in the browser, which has all its rows.
  const asksServer = (control: Element): boolean =>
    LOAD_MORE.test(textOf(control)) ||
    (nexts.includes(control) &&
      (/postback|submit/i.test(hrefOf(control)) || 'name' in control.attribs));
  const numbered = enabled.filter((control) => /^\d+$|last/i.test(textOf(control)));
  const paging: Paging = {
    next: next && hrefOf(next),
    leastPages: [...numbered, ...(next ? [next] : [])].reduce(
      (most, link) => Math.max(most, pageNumberIn(hrefOf(link))),
      0,
    ),
    isLater: enabled.some(
      (control) =>
        isAddress(control) &&
        control.name === 'a' &&
        /^\W*prev(?:ious)?(?: page)?\W*$/i.test(textOf(control)) &&
        pageNumberIn(hrefOf(control)) > 0,
    ),
  };
  if (next) paging.more = 'links to a next page';
  else if (enabled.some(asksServer)) paging.more = 'has a button for more';
  else if (controls.some((control) => isDisabled(control) && isNext(control))) paging.more = false;
  return paging;
}

/** The `data-` attributes around a list, such as `data-total`. */
function pagingInAttributes(row: Element | undefined, size: number): Paging {
  const envelopes = [];
  for (let node = row?.parent; node && isTag(node); node = node.parent) {
    const data = Object.entries(node.attribs).filter(([name]) =>
      /^data-(?:total|pages?|max|has-more|next)/.test(name),
    );
    envelopes.unshift(
      Object.fromEntries(data.map(([name, value]) => [name.slice('data-'.length), value])),
    );
  }
  // A bare `data-page` is often the id of the site's page.
  return { ...pagingOf(envelopes, size), leastPages: 0 };
}

/** What a web page shows of other pages. `frame` is its text outside the rows. */
export function pagingOfPage(root: ParentNode, rows: ReadonlySet<Element>, frame: string): Paging {
  const [first] = rows;
  return [
    pagingInAttributes(first, rows.size),
    pagingInWords(frame),
    pagingInControls(root, rows),
  ].reduce(combined);
}
