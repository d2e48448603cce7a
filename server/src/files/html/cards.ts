import { load } from 'cheerio/slim';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { quoted } from '../cells';
import { flatten, gridOf, isObject, type Fields } from '../fields';
import { parseJson } from '../json';
import { FileProblem, type Row, type Wanted } from '../sheet';
import { elementsIn, pictureOf, textOf, type Dom } from './dom';

const LEADING_LABEL = /^\p{L}[\p{L} #.]{1,24}: +(?=\S)|^\p{L}[\p{L} #.]{1,24}:(?!\/)/u;

/** A selector, and the attribute after its `@` if it has one. */
function splitSelector(text: string): { css: string; attribute?: string } {
  const [, css = text, attribute] = /^(.*?)\s*@([\w:-]+)$/.exec(text) ?? [];
  return { css, attribute: attribute?.toLowerCase() };
}

/** Finds what selectors name. One that is not valid gives undefined. */
function selectorsOf({ root }: Dom): (css: string, within?: Element) => Element[] | undefined {
  const $ = load(root);
  return (css, within) => {
    try {
      return $<AnyNode, string>(within ?? root)
        .find(css)
        .toArray();
    } catch {
      return undefined;
    }
  };
}

export function selectRows(dom: Dom, selector: string): Element[] {
  const found = selectorsOf(dom)(splitSelector(selector).css);
  if (!found) throw new FileProblem(`${quoted(selector)} is not a CSS selector`);
  return found;
}

function addJson(fields: Fields, text: string): boolean {
  if (!/^\s*\{/.test(text)) return false;
  try {
    const value = parseJson(text);
    if (isObject(value)) flatten(value, fields);
    return true;
  } catch {
    // The card then lacks its year, and is reported as a skipped row.
    fields.set('attribute', text);
    return true;
  }
}

const isLabel = (node: AnyNode): boolean =>
  isTag(node) &&
  (node.name === 'dt' ||
    (node.children.length === 1 &&
      node.children.every((child) => isText(child) && /^[^:]{1,30}:\s*$/.test(child.data.trim()))));

/** Values that stand after a label, as in `<dt>Row</dt><dd>8</dd>` and `<b>Row:</b> 8`. */
function addLabeled(fields: Fields, card: Element): void {
  for (const label of elementsIn(card, isLabel)) {
    let value = '';
    for (let node = label.next; node && !value.trim() && !isLabel(node); node = node.next) {
      value = isText(node) ? node.data : isTag(node) ? textOf(node) : '';
    }
    fields.set(textOf(label).replace(/ ?:$/, ''), value);
  }
}

/** What a card says by itself: JSON in an attribute, `data-` attributes and labeled values. */
function ownFields(card: Element, attribute: string | undefined): Fields {
  const fields: Fields = new Map();
  if (attribute) {
    const [holder = card] =
      attribute in card.attribs ? [] : elementsIn(card, ({ attribs }) => attribute in attribs);
    addJson(fields, holder.attribs[attribute] ?? '');
  }
  for (const [name, value] of Object.entries(card.attribs)) {
    if (name === attribute || !name.startsWith('data-') || addJson(fields, value)) continue;
    fields.set(name.slice('data-'.length), value);
  }
  addLabeled(fields, card);
  return fields;
}

/** Cards as a grid. A chosen column is one of the card's own fields, or else a selector. */
export function readCards(dom: Dom, cards: Element[], { rows = '', chosen }: Wanted): Row[] {
  const select = selectorsOf(dom);
  const records = cards.map((card) => ownFields(card, splitSelector(rows).attribute));
  const selectors = chosen.filter(
    (choice) => choice && !records.some((fields) => fields.has(choice)),
  );
  for (const selector of selectors) {
    const { css, attribute } = splitSelector(selector);
    for (const [index, card] of cards.entries()) {
      const found = css ? select(css, card) : [card];
      if (!found)
        throw new FileProblem(
          `${quoted(selector)} is neither a field of its cards nor a CSS selector`,
        );
      const [element] = found;
      const value = attribute
        ? element?.attribs[attribute]
        : element && (textOf(element).replace(LEADING_LABEL, '') || pictureOf(element));
      records[index]?.set(selector, value ?? '');
    }
  }
  return gridOf(records);
}
