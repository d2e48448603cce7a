import { isTag, type Element, type ParentNode } from 'domhandler';
import { combined, pageNumberIn, pagingOf, type Paging } from '../paging';
import { elementsIn, isHidden, textOf } from './dom';

const NUMBER = String.raw`(\d{1,3}(?:,?\d{3}){0,2})`;
const THINGS = '(?:vehicles|cars|results|records|entries|items|matches)';
const RANGE = new RegExp(
  String.raw`\b${NUMBER} ?(?:-|–|to|through|thru) ?${NUMBER} (?:out )?of (?:about )?${NUMBER}\b(?! (?:days|reviews|stars|photos|comments))`,
  'i',
);
const PAGE_OF = new RegExp(String.raw`\bpage:? (?:${NUMBER} ?)?(?:of|/) ?${NUMBER}\b`, 'i');
const TOTALS = [
  String.raw`\b(?:showing|displaying|viewing)(?: the)?(?: first)? [\d,]+(?: ${THINGS})? (?:out )?of ${NUMBER}\b`,
  String.raw`\b\d{1,6} of ${NUMBER} ${THINGS}`,
  String.raw`\b${NUMBER} (?:total |matching )?(?:${THINGS} (?:were )?found|results\b(?! per)|result\(s\))`,
  String.raw`\b(?:found|showing|total(?: of)?:?) ${NUMBER} ${THINGS}(?! per)`,
  String.raw`\b(?:total ${THINGS}:?|${THINGS} found:) ${NUMBER}\b`,
].map((pattern) => new RegExp(pattern, 'i'));
const CAPPED = new RegExp(
  String.raw`\b(?:(?:only|showing) the first \d+ ${THINGS}|first \d+ ${THINGS} (?:only|(?:are )?shown)|results (?:are |were )?(?:limited|truncated)|too many (?:results|matches))`,
  'i',
);

const NEXT =
  /^\W*(?:(?:go to )?(?:the )?next(?: \d+)?(?: page| results| vehicles| cars)?|suivante?|siguiente)\W*$/i;
const NEXT_ARROW = /^[›»>→]$/;
const NEXT_CLASS = /(?:^|[\s_-])next(?:\s|$|-page)/i;
const PREVIOUS = /^\W*prev(?:ious)?(?: page)?\W*$/i;
const LOAD_MORE = new RegExp(
  `^(?:load more\\W*$|(?:load|show|view|see) more (?:${THINGS}|inventory))`,
  'i',
);
const NOT_A_PAGER = /carousel|slid(?:e|er)|slick|swiper|lightbox|calendar|datepicker|post-nav/i;
const PAGER_CLASS = /pagina|pager|paging|page-(?:numbers|item|link)/i;
const POSITION_IN_LINK = /[?&](?:p|start|offset|skip)=\d/i;
const MOST_CONTROLS = 20_000;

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

/** A link or a button. */
interface Control {
  text: string;
  href: string;
  /** 2 when it says "next", 1 for a bare arrow or a class, which may also lead to the last page. */
  nextness: number;
  /** The page that it leads to, or 0. */
  page: number;
  isDisabled: boolean;
  /** It sends a form or names a page, where a link with no address only pages a table that has all its rows. */
  submits: boolean;
}

const isControl = ({ name }: Element): boolean => /^(?:a|link|button|input)$/.test(name);

function pageOfLink(text: string, href: string, isInPager: boolean): number {
  const inAddress = pageNumberIn(href);
  // The address may count from 0, or count rows.
  if (/^\d{1,3}$/.test(text) && (inAddress || isInPager || POSITION_IN_LINK.test(href)))
    return Number(text);
  const staysInList = href.startsWith('?') || /^(?:\P{L}*$|last\b)/iu.test(text);
  return staysInList ? inAddress : 0;
}

function controlOf(element: Element): Control {
  const { name, attribs, parent } = element;
  const [picture] = element.children.filter(isTag);
  const text = textOf(element, isControl) || (attribs.value ?? picture?.attribs.alt ?? '');
  const href = attribs.href?.trim() ?? '';
  const own =
    parent && isTag(parent) && parent.name !== 'body' ? [attribs, parent.attribs] : [attribs];
  // A blog's head links to its next article, with that article's title.
  const isRelated = /\bnext\b/.test(attribs.rel ?? '') && !(name === 'link' && 'title' in attribs);
  const saysNext =
    isRelated ||
    [text, attribs['aria-label'], attribs.title].some((words = '') => NEXT.test(words));
  const hintsNext =
    NEXT_ARROW.test(text) ||
    NEXT_CLASS.test(attribs.class ?? '') ||
    (parent !== null &&
      isTag(parent) &&
      parent.name === 'li' &&
      NEXT_CLASS.test(parent.attribs.class ?? ''));
  return {
    text,
    href,
    nextness: saysNext ? 2 : Number(hintsNext && /\d/.test(href)),
    page: pageOfLink(
      text,
      href,
      own.some((each) => PAGER_CLASS.test(each.class ?? '')),
    ),
    isDisabled: own.some(
      (each) =>
        'disabled' in each ||
        each['aria-disabled'] === 'true' ||
        /(?:^|[\s_-])disabled\b/.test(each.class ?? ''),
    ),
    submits:
      /postback|submit/i.test(`${href} ${attribs.type} ${attribs.onclick}`) ||
      /\b(?:[2-9]|\d\d+)\b/.test(`${href} ${attribs.onclick} ${attribs['data-page']}`) ||
      (name !== 'a' && 'name' in attribs),
  };
}

function pagingInControls(root: ParentNode, rows: ReadonlySet<Element>): Paging {
  const isOutsideList = (element: Element): boolean => !rows.has(element) && !isHidden(element);
  // The classes of a page's outer elements name all that the site uses.
  const mayHoldPager = (element: Element): boolean =>
    isOutsideList(element) &&
    (/^(?:html|body)$/.test(element.name) || !NOT_A_PAGER.test(element.attribs.class ?? ''));
  const controls = elementsIn(
    root,
    (element) => isControl(element) && mayHoldPager(element),
    mayHoldPager,
  )
    .slice(-MOST_CONTROLS)
    .map(controlOf);
  const enabled = controls.filter(({ isDisabled }) => !isDisabled);
  const links = enabled.filter(({ href }) => /^(?!#|javascript:)./i.test(href));

  const next =
    links.find(({ nextness }) => nextness === 2) ??
    links.find(({ nextness, text }) => nextness === 1 || LOAD_MORE.test(text));
  const paging: Paging = {
    next: next?.href,
    leastPages: Math.max(pageNumberIn(next?.href ?? ''), ...links.map(({ page }) => page)),
    isLater: links.some(({ text, href }) => PREVIOUS.test(text) && pageNumberIn(href) > 1),
    countsFromZero: links.some(({ text, href }) =>
      text === '1'
        ? /[?&]pag\w*=0\b/i.test(href)
        : Number(text) > 1 && pageNumberIn(href) === Number(text) - 1,
    ),
  };
  const asksServer = ({ text, href, nextness, submits }: Control): boolean =>
    LOAD_MORE.test(text) || (nextness > 0 && submits) || /Page\$\d/.test(href);
  if (next) paging.more = 'links to a next page';
  else if (enabled.some(asksServer)) paging.more = 'has a button for more';
  else if (controls.some(({ isDisabled, nextness }) => isDisabled && nextness > 0))
    paging.more = false;
  return paging;
}

/** The `data-` attributes around a list, such as `data-total`. */
function pagingInAttributes(row: Element | undefined, size: number): Paging {
  const envelopes = [];
  for (let node = row?.parent; node && isTag(node); node = node.parent) {
    const signs = Object.entries(node.attribs).flatMap(([name, value]) => {
      const [, sign] = /^data-((?:total|pages|page-count|max|has-more|next).*)$/.exec(name) ?? [];
      return sign ? [[sign, value] as const] : [];
    });
    envelopes.unshift(Object.fromEntries(signs));
  }
  return pagingOf(envelopes, size);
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
