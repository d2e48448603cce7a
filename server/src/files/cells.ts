const BEYOND_PLAIN_ASCII = /[^\x20-\x7e]| {2}|&#?\w+;|</;
const HTML_TAG = /<\/?(?:a|b|br|i|em|strong|span|div|p)\b[^<>]*>/gi;
// eslint-disable-next-line no-control-regex -- these are a terminal's color and cursor codes
const TERMINAL_CODE = /\x1b\[[0-9;?]*[A-Za-z]/g;
const ENTITY = /&(?:(amp|nbsp|quot|apos)|#(\d{2,4}));/g;
const ENTITIES: Record<string, string> = { amp: '&', nbsp: ' ', quot: '"', apos: "'" };

/** A cell as one line of printable text. */
export function cleanText(cell: string): string {
  if (!BEYOND_PLAIN_ASCII.test(cell)) return cell.trim();
  return cell
    .replace(TERMINAL_CODE, '')
    .replace(HTML_TAG, ' ')
    .replace(
      ENTITY,
      (_, name: string, code: string) => ENTITIES[name] ?? String.fromCharCode(+code),
    )
    .normalize('NFKC')
    .replace(/[\s\x85]/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .replace(/ +/g, ' ')
    .trim();
}

const NOTHING =
  /^(?:[-–—_.?*]*|n\/a|null|nil|nan|none|undefined|unknown|unk|tbd|\\n|#[a-z/0]+[!?]|#n\/a)$/i;

/** The cell's value, or undefined for the many ways of writing that there is none. */
export function valueOf(cell: string | undefined): string | undefined {
  if (cell === undefined || NOTHING.test(cell)) return undefined;
  // ="0012" is how an export keeps a spreadsheet from dropping the zeros.
  return cell.startsWith('="') && cell.endsWith('"') ? valueOf(cell.slice(2, -1).trim()) : cell;
}

/** A number or code used as a label, without the number formatting of a spreadsheet. */
export function labelOf(cell: string | undefined): string | undefined {
  const value = valueOf(cell);
  if (value === undefined || !/^(?:'\d|\d+\D)/.test(value)) return value;
  if (/^\d{1,3}(?:[,. ]\d{3})+$/.test(value)) return value.replace(/\D/g, '');
  // An exponent can be undone only while every digit is still there.
  const [, decimals, power] = /^\d\.(\d+)E\+(\d+)$/i.exec(value) ?? [];
  if (decimals && decimals.length >= Number(power)) return String(Number(value));
  return value.replace(/^'|(?<=^\d+)\.0{1,2}$/g, '');
}

const YES = /^(?:y|yes|t|true|1|1\.0|x|on|active|open|enabled|oui|s[ií])$/i;
const NO = /^(?:n|no|f|false|0|0\.0|off|inactive|closed|disabled|non)$/i;

export function yesOrNo(cell: string | undefined): boolean | undefined {
  if (YES.test(cell ?? '')) return true;
  return NO.test(cell ?? '') ? false : undefined;
}

/** The address if it is plain https, with no user name to disguise its host. */
export function httpsLink(text: string, longest: number): string | undefined {
  if (!URL.canParse(text)) return undefined;
  const { protocol, username, password, href } = new URL(text);
  const isPlain = protocol === 'https:' && !username && !password;
  return isPlain && href.length <= longest && !href.includes(' ') ? href : undefined;
}

/** Text for a message, with a mark where it is cut. */
export function abridged(text: string, longest: number): string {
  return text.length > longest ? `${shortened(text, longest - 1)}…` : text;
}

/** A value as a message quotes it. */
export const quoted = (text: string): string => `"${abridged(text, 41)}"`;

/** Cuts text to a limit without splitting a character. */
export function shortened(text: string | undefined, longest: number): string | undefined {
  return text && text.length > longest ? cleanText(text.slice(0, longest)) : text;
}
