import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { abridged } from './cells';
import { isObject, OWN_TEXT, type Json } from './fields';
import { FileProblem, refuseMore } from './sheet';

const DEEPEST_NESTING = 100;
const MOST_ELEMENTS = 1_000_000;
const LONGEST_VALUE = 100_000;

const RECORD_NAME = /^(?:car|vehicle|auto|unit|item|row|record|asset|entry|listing)$/i;

function addRepeatedNames(value: Json, names: Set<string>): Set<string> {
  if (Array.isArray(value)) for (const item of value) addRepeatedNames(item, names);
  if (!isObject(value)) return names;
  for (const name in value) {
    if (Array.isArray(value[name])) names.add(name);
    addRepeatedNames(value[name] ?? null, names);
  }
  return names;
}

/** XML does not mark a list of one. It is known by its name: a record's, or one that is repeated elsewhere. */
function markLists(parent: Json, repeated: ReadonlySet<string>): void {
  if (!isObject(parent)) return;
  for (const [name, value] of Object.entries(parent)) {
    const isRecord = RECORD_NAME.test(name);
    if (isObject(value) && (isRecord || repeated.has(name))) parent[name] = [value];
    if (!isRecord) for (const item of [value].flat()) markLists(item, repeated);
  }
}

function refuseUnwieldy(text: string): void {
  if (/<!ENTITY/i.test(text)) {
    throw new FileProblem(
      'it defines XML entities of its own, which are never expanded or fetched',
    );
  }
  let [elements, attributes] = [0, 0];
  for (let at = 0; at >= 0;) {
    const next = text.indexOf('<', at + 1);
    if (text[at + 1] !== '/') refuseMore(++elements, MOST_ELEMENTS, 'elements');
    if ((next < 0 ? text.length : next) - at > LONGEST_VALUE) {
      throw new FileProblem('it has a tag or a value of over 100,000 characters');
    }
    at = next;
  }
  for (let at = text.indexOf('='); at >= 0; at = text.indexOf('=', at + 1)) {
    refuseMore(++attributes, MOST_ELEMENTS, 'attributes');
  }
}

/** Attributes and child elements both become fields, and every value stays text. */
export function parseXml(source: string): Json {
  const text = source.trimStart();
  refuseUnwieldy(text);
  // The parser alone would take a file that is cut short. Exports often leave an & bare.
  const verdict = XMLValidator.validate(text.replaceAll('&', ' '));
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    throw new FileProblem(
      `it is not valid XML, or is cut short: line ${line}: ${abridged(msg, 100)}`,
    );
  }
  const parser = new XMLParser({
    ignoreAttributes: (name) => /^(?:xmlns|xsi:|nil$)/.test(name),
    attributeNamePrefix: '',
    textNodeName: OWN_TEXT,
    ignoreDeclaration: true,
    ignorePiTags: true,
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    maxNestedTags: DEEPEST_NESTING,
    jPath: false,
  });
  try {
    const root = parser.parse(text) as Json;
    markLists(root, addRepeatedNames(root, new Set()));
    return root;
  } catch (error) {
    const { message } = error as Error;
    throw new FileProblem(
      /nested/i.test(message)
        ? `it is nested over ${DEEPEST_NESTING} levels deep`
        : `it is not valid XML: ${abridged(message, 100)}`,
    );
  }
}
