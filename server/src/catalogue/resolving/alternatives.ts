/** A slash parts names, except between lone letters (C/K, R/T). So does `&`, but in Town & Country. */
const SEPARATOR =
  /(?<!\b[a-z])\/|\/(?![a-z](?![a-z]))|\bor\b|(?<!\b(?:t|to?wn)\s*)(?:&(?:amp;)?|\band\b)/i;
const MAX_PARTS = 6;
/** All before the last number, or else the last word: the SC of SC 300, the GRAND of GRAND AM. */
const STEM = /^.*?(?=\d+\D*$)|^.*\s/;
/** The words after a number: the VAN of 2500 VAN. */
const TAIL = /\d(\s+\D+)$/;

/**
 * The names in an entry that lists several, or none for one that does not. Yards write shared words
 * once (SC 300/400, 1500/2500 VAN), so each name comes as the texts it may stand for, best first.
 */
export function splitAlternatives(text: string): string[][] {
  const parts = text.split(SEPARATOR, MAX_PARTS).map((part) => part.trim());
  if (parts.length < 2) return [];
  const [first = '', last = ''] = [parts[0], parts.at(-1)];
  const stem = STEM.exec(first)?.[0] ?? '';
  const tail = TAIL.exec(last)?.[1] ?? '';
  return parts.map((part, index) => {
    const own = /\d$/.test(part) && part + tail !== last ? [part + tail, part] : [part];
    const stemmed = index > 0 && stem ? own.map((each) => stem + each) : [];
    return /^\d/.test(part) ? [...stemmed, ...own] : [...own, ...stemmed];
  });
}
