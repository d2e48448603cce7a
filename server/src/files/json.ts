import type { Json } from './fields';
import { DEEPEST_LIST } from './recordLists';
import { FileProblem } from './sheet';

const DEEPEST_NESTING = 100;
/** Far more than 100 MB of real records has. Past these, parsing takes gigabytes. */
const MOST_OBJECTS = 2_000_000;
const MOST_VALUES = 10_000_000;
const MOST_KEYS_IN_OBJECT = 500_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [
  ...Buffer.from('"\\,:[]{}'),
];

/** Counts before `JSON.parse` does its work, since that cannot be stopped. */
function refuseUnwieldy(text: string): void {
  const keysAt = new Uint32Array(DEEPEST_NESTING + 1);
  let [depth, objects, values] = [0, 0, 0];
  const refuse = (what: string): never => {
    throw new FileProblem(`it ${what}`);
  };
  const tooMany = (most: number, what: string): never =>
    refuse(`has over ${most.toLocaleString('en-US')} ${what}. Split it by yard`);
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      for (at++; at < text.length; at++) {
        const inner = text.charCodeAt(at);
        if (inner === QUOTE) break;
        if (inner === BACKSLASH) at++;
      }
    } else if (code === COMMA) {
      if (++values > MOST_VALUES) tooMany(MOST_VALUES, 'values');
    } else if (code === COLON) {
      keysAt[depth] = (keysAt[depth] ?? 0) + 1;
      if ((keysAt[depth] ?? 0) > MOST_KEYS_IN_OBJECT)
        tooMany(MOST_KEYS_IN_OBJECT, 'keys in one object');
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      if (++objects > MOST_OBJECTS) tooMany(MOST_OBJECTS, 'objects and lists');
      if (++depth > DEEPEST_NESTING) {
        refuse(
          `is nested over ${DEEPEST_NESTING} levels deep, and its records must be within ${DEEPEST_LIST} levels of its top`,
        );
      }
      keysAt[depth] = 0;
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      depth--;
    }
  }
}

export function parseJson(text: string): Json {
  refuseUnwieldy(text);
  try {
    // JSON Lines: a whole object on the first line, and another on the next.
    const isLines = /^\s*\{[^\n]*\}[ \t\r]*\n\s*\{/.test(text);
    const lines = (): string[] => text.match(/[^\s][^\n]*/g) ?? [];
    return JSON.parse(isLines ? `[${lines().join(',\n')}]` : text) as Json;
  } catch (error) {
    throw new FileProblem(`it is not valid JSON, or is cut short: ${(error as Error).message}`);
  }
}
