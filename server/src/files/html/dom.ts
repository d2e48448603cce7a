import { DomHandler, isTag, isText, type Element, type ParentNode } from 'domhandler';
import { Parser } from 'htmlparser2';
import { FileProblem, refuseMore } from '../sheet';

const DEEPEST_NESTING = 500;
const MOST_ELEMENTS = 1_000_000;

/** Elements whose content a visitor does not read as the page's text. */
const UNREAD = new Set('script style template noscript select textarea svg iframe head'.split(' '));
const INSIDE_WORDS = new Set('b i u em strong mark wbr font sup sub'.split(' '));
const IMAGE_FILE = /\.(?:jpe?g|png|webp|avif|gif)(?:[?#]|$)/i;

/** Stops the parser at a limit, before a page has cost much time or memory. */
class BoundedHandler extends DomHandler {
  private elements = 0;

  get open(): ParentNode[] {
    return [...this.tagStack];
  }

  /** Comments are never read, so they are not kept. */
  override oncomment(): void {}

  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > DEEPEST_NESTING) {
      throw new FileProblem(`it is nested over ${DEEPEST_NESTING} levels deep`);
    }
    refuseMore(++this.elements, MOST_ELEMENTS, 'elements');
    super.onopentag(name, attributes);
  }
}

export interface Dom {
  root: DomHandler['root'];
  /** The elements that the text ends inside. */
  unclosed: ParentNode[];
}

export function parseHtml(text: string): Dom {
  const handler = new BoundedHandler();
  const parser = new Parser(handler);
  parser.write(text);
  const unclosed = handler.open;
  parser.end();
  return { root: handler.root, unclosed };
}

/** The elements under a node that pass a test, in order, looking inside only those that `enters`. */
export function elementsIn(
  node: ParentNode,
  test: (element: Element) => boolean,
  enters: (element: Element) => boolean = () => true,
  found: Element[] = [],
): Element[] {
  for (const child of node.children) {
    if (!isTag(child)) continue;
    if (test(child)) found.push(child);
    if (child.name !== 'template' && enters(child)) elementsIn(child, test, enters, found);
  }
  return found;
}

export const isHidden = ({ attribs }: Element): boolean =>
  'hidden' in attribs || /display: *none/i.test(attribs.style ?? '');

export const isRead = (element: Element): boolean =>
  !UNREAD.has(element.name) && !isHidden(element);

function rawText(node: ParentNode, skips: (element: Element) => boolean): string {
  let text = '';
  for (const child of node.children) {
    if (isText(child)) text += child.data;
    if (!isTag(child) || !isRead(child) || skips(child)) continue;
    const inner = exactTime(child) ?? rawText(child, skips);
    text += INSIDE_WORDS.has(child.name) ? inner : ` ${inner} `;
  }
  return text;
}

const exactTime = ({ name, attribs }: Element): string | undefined =>
  name === 'time' ? attribs.datetime : undefined;

/** What a visitor reads in a node, as one line. */
export function textOf(
  node: ParentNode,
  skips: (element: Element) => boolean = () => false,
): string {
  return ((isTag(node) ? exactTime(node) : undefined) ?? rawText(node, skips))
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** The address of the first picture that an element is, holds or links to. */
export function pictureOf(element: Element, enters?: (element: Element) => boolean): string {
  const all = [
    element,
    ...elementsIn(element, ({ name }) => name === 'img' || name === 'a', enters),
  ];
  const addresses = [
    // A page that loads its pictures late keeps a stand-in under `src`.
    ...all.flatMap(({ name, attribs }) =>
      name === 'img'
        ? [attribs['data-src'], attribs['data-lazy-src'], attribs['data-original'], attribs.src]
        : [],
    ),
    ...all.map(({ attribs: { href = '' } }) => IMAGE_FILE.test(href) && href),
  ];
  return addresses.find((address) => address && !address.startsWith('data:')) || '';
}
