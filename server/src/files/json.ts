import type { Json } from './fields';
import { DEEPEST_LIST } from './recordLists';
import { FileProblem, refuseMore } from './sheet';

const DEEPEST_NESTING = 100;
/** Far more than 100 MB of real records has. Past these, parsing takes gigabytes. */
const MOST_OBJECTS = 2_000_000;
const MOST_VALUES = 10_000_000;
const MOST_KEYS = 500_000;
const KEY_SLOTS = 2 ** 22;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...Buffer.from('"\\,:[]{}'),
];

/** Counts before `JSON.parse` does its work, since that cannot be stopped. */
function refuseUnwieldy(text: string): void {
  // Keys are told apart by a hash, which is exact enough for a limit.
  const seenKeys = new Uint8Array(Math.min(text.length + 1, KEY_SLOTS));
  let [depth, objects, values, keys, hash] = [0, 0, 0, 0, 0];
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      for (hash = 0, at++; at < text.length; at++) {
        const inner = text.charCodeAt(at);
        if (inner === QUOTE) break;
        if (inner === BACKSLASH) at++;
        hash = Math.imul(hash ^ inner, 0x01000193);
      }
    } else if (code === COMMA) {
      refuseMore(++values, MOST_VALUES, 'values');
    } else if (code === COLON) {
      const slot = (hash >>> 1) % seenKeys.length;
      if (!seenKeys[slot]) refuseMore(++keys, MOST_KEYS, 'different keys');
      seenKeys[slot] = 1;
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      refuseMore(++objects, MOST_OBJECTS, 'objects and lists');
      if (++depth > DEEPEST_NESTING) {
        throw new FileProblem(
          `it is nested over ${DEEPEST_NESTING} levels deep, and its records must be within ${DEEPEST_LIST} levels of its top`,
        );
      }
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      depth--;
    }
  }
}

export function parseJson(text: string): Json {
  refuseUnwieldy(text);
  try {
    // JSON Lines: a whole object on the first line, and another on the next.
    const isLines = /^\s*\{[^\r\n]*\}[ \t]*[\r\n]\s*\{/.test(text);
    const lines = (): string[] => text.match(/\S[^\r\n]*/g) ?? [];
    return JSON.parse(isLines ? `[${lines().join(',\n')}]` : text) as Json;
  } catch (error) {
    // Without the excerpt, which may hold a part of a key.
    const why = (error as Error).message.replace(/, (?:\.{3})?".*/s, '');
    throw new FileProblem(`it is not valid JSON, or is cut short: ${why}`);
  }
}
