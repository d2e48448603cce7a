import type { ParentNode } from 'domhandler';
import { quoted } from '../cells';
import { NOTHING_FOUND } from '../notices';
import { FileProblem, type Absence } from '../sheet';
import { elementsIn, textOf } from './dom';

const BOT_CHECK =
  /just a moment|one moment|captcha|(?:are|you're|you are) (?:you )?(?:a |not a )?(?:human|robot|bot)\b|not a robot|checking (?:your|if the)|security check|attention required|access denied|unusual traffic|bot (?:check|protection|detection)|been blocked/i;
const SIGN_IN =
  /\b(?:sign|log)[ -]?(?:in|on)\b|session (?:has )?(?:expired|timed out)|unauthori[sz]ed/i;
const FAULT =
  /\berror\b|exception|unavailable|maintenance|went wrong|try again later|too many requests|bad gateway|timed? ?out|\b50[0234]\b(?![-.,)\d])/i;
const BY_SCRIPT =
  'may draw its list by script, which is never run. Find the address that the script asks for, in the Network tab of a browser';
/** A notice is short. A site's usual page says "Log in" in its menu. */
const LONGEST_NOTICE = 400;

/** Why a web page has no rows. Throws when it is a sign-in, a bot check or an error. */
export function absenceIn(
  root: ParentNode,
  frame: string,
  hasEmptyTable: boolean,
  selector?: string,
): Absence {
  const named = (pattern: RegExp): ReturnType<typeof elementsIn> =>
    elementsIn(root, ({ name }) => pattern.test(name));
  const titles = named(/^(?:title|h1)$/)
    .slice(0, 3)
    .map((element) => textOf(element));
  const saysEmpty = NOTHING_FOUND.test(frame);
  const body = textOf(root, ({ name }) => /^(?:nav|header|footer|a)$/.test(name));
  const notice = [...titles, body.length < LONGEST_NOTICE ? body : ''].join(' ');
  const refuse = (what: string): never => {
    const title = titles.find(Boolean);
    throw new FileProblem(
      `it is a web page with ${what}${title ? `, ${quoted(title)},` : ''} and no list`,
    );
  };
  if (BOT_CHECK.test(notice)) refuse('a bot check');
  const asksPassword = named(/^input$/).some(
    ({ attribs }) => attribs.type?.toLowerCase() === 'password',
  );
  if (SIGN_IN.test(notice) || (asksPassword && !saysEmpty && !hasEmptyTable)) refuse('a sign-in');
  if (FAULT.test(notice)) refuse('an error');

  const hasScript = named(/^script$/).length > 0;
  if (saysEmpty)
    return {
      kind: 'empty',
      reason: `it is empty: the web page says that it has nothing${hasScript ? `. It ${BY_SCRIPT}` : ''}`,
    };
  if (hasEmptyTable)
    return {
      kind: 'empty',
      reason: `it is empty: its table has no rows${hasScript ? `. The page ${BY_SCRIPT}` : ''}`,
    };
  const lacks = selector
    ? `nothing that matches ${quoted(selector)}`
    : 'no table with the needed columns';
  const cards = selector
    ? ''
    : '. For cards, give their selector with --rows, and one for each field with --column';
  return {
    kind: frame || hasScript ? 'other' : 'blank',
    reason: `it is a web page with ${lacks}${cards}${hasScript ? `. It ${BY_SCRIPT}` : ''}`,
  };
}
