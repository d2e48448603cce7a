import type { Make } from '../data/entries';
import { abbreviatesMake } from './makeFinder';
import { isNumber, toToken, type Token } from '../text/tokens';

/** Interchange codes mark the body with a first letter: TCHEV1500, VDOD250. */
const BODY_INITIALS: Readonly<Record<string, string>> = { T: 'PICKUP', V: 'VAN' };
const SHORT_SERIES = /^[1-3]5$/;
const MAX_CODE_TOKENS = 4;

function withoutMake(text: string, makes: readonly Make[]): string[] {
  // Taking less than all of GMC would leave the C of a C1500.
  if (abbreviatesMake(text, makes)) return [''];
  const rests = [];
  for (let length = 2; length < text.length; length++) {
    if (abbreviatesMake(text.slice(0, length), makes)) rests.push(text.slice(length));
    if (abbreviatesMake(text.slice(-length), makes)) rests.push(text.slice(0, -length));
  }
  return rests.filter((rest) => !(rest in BODY_INITIALS));
}

/** The first word with its body initial and its make taken off, in each way that is possible. */
function splitFirstWord(text: string, makes: readonly Make[]): string[][] {
  const body = BODY_INITIALS[text.charAt(0)];
  const ways = withoutMake(text, makes).map((rest) => [rest]);
  if (body) {
    const rest = text.slice(1);
    const rests = abbreviatesMake(rest, makes) ? [''] : [rest, ...withoutMake(rest, makes)];
    ways.push(...rests.map((each) => [body, each]));
  }
  return ways.map((words) => words.filter(Boolean));
}

/** Other ways to split a code that has the make inside it: LANCERMIT, SUBCHEV15, TTOYTUNDR. */
export function splitCode(tokens: readonly Token[], makes: readonly Make[]): Token[][] {
  const [first, ...later] = tokens;
  if (!first || isNumber(first.text) || tokens.length > MAX_CODE_TOKENS) return [];
  const [next, ...last] = later;
  const endings = [later];
  if (next && SHORT_SERIES.test(next.text))
    endings.push([{ ...next, text: `${next.text}00` }, ...last]);
  return splitFirstWord(first.text, makes).flatMap((words) =>
    endings.map((ending) => [...words.map((word) => toToken(word, first.word)), ...ending]),
  );
}
