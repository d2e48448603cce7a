import { load } from 'cheerio/slim';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { quoted } from '../cells';
import { flatten, gridOf, type Fields } from '../fields';
import { parseJson } from '../json';
import { FileProblem, type Row, type Wanted } from '../sheet';
import { elementsIn, isRead, pictureOf, textOf, type Dom } from './dom';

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

/** The fields of an attribute that holds a JSON object. A broken one leaves its card to be reported. */
function jsonFields(text = ''): Fields | undefined {
  if (!/^\s*\{/.test(text)) return undefined;
  try {
    return flatten(parseJson(text));
  } catch {
    return new Map([['attribute', text]]);
  }
}

const isLabel = (node: AnyNode): boolean =>
  isTag(node) &&
  (node.name === 'dt' ||
    (node.children.length === 1 &&
      node.children.every((child) => isText(child) && /^[^:]{1,30}:\s*$/.test(child.data.trim()))));

/** Values after a label, as in `Row: 8`, `<b>Row:</b> 8` and `<dt>Row</dt><dd>8</dd>`. */
function addLabeled(fields: Fields, card: Element): void {
  const texts = [card, ...elementsIn(card, isRead, isRead)]
    .flatMap(({ children }) => children.filter(isText))
    .flatMap(({ data }) => data.split(/[|•·]/));
  for (const text of texts.map((text) => text.trim())) {
    const [label] = LEADING_LABEL.exec(text) ?? [];
    if (label && label !== text) fields.set(label.replace(/ ?: *$/, ''), text.slice(label.length));
  }
  for (const label of elementsIn(card, isLabel)) {
    let value = '';
    for (let node = label.next; node && !value.trim() && !isLabel(node); node = node.next) {
      value = isText(node) ? node.data : isTag(node) ? textOf(node) : '';
    }
    fields.set(textOf(label).replace(/ ?:$/, ''), value);
  }
}

/** What a card says by itself: JSON in an attribute, `data-` attributes and labeled values. */
function ownFields(card: Element, attribute: string | undefined, { isHeader }: Wanted): Fields {
  const fields: Fields = new Map();
  for (const element of [card, ...elementsIn(card, () => true)]) {
    for (const [name, value] of Object.entries(element.attribs)) {
      const json = jsonFields(value);
      const isOwnData = element === card && name.startsWith('data-');
      if (!json && isOwnData) fields.set(name.slice('data-'.length), value);
      const isWanted = attribute
        ? name === attribute
        : isOwnData || (json && isHeader([...json.keys()]));
      if (isWanted) json?.forEach((inner, key) => fields.set(key, inner));
    }
  }
  addLabeled(fields, card);
  return fields;
}

/** Cards as a grid. A chosen column is one of the card's own fields, or else a selector. */
export function readCards(dom: Dom, cards: Element[], wanted: Wanted): Row[] {
  const { rows = '', chosen } = wanted;
  const select = selectorsOf(dom);
  const records = cards.map((card) => ownFields(card, splitSelector(rows).attribute, wanted));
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
  if (records.every(({ size }) => size === 0)) {
    throw new FileProblem(
      'its cards name no fields. Give a selector for each, as in --column vehicle=h3',
    );
  }
  return gridOf(records);
}
