import { cleanText } from './cells';
import { flatten, isObject, type Json, type JsonObject } from './fields';

const TROUBLE =
  /error|fail|denied|forbidden|unauthori[sz]ed|expired|invalid|exceeded|too many|unavailable|try again|captcha|\b(?:log|sign)[ -]?in\b/i;
const NO_TROUBLE = /^(?:0|false|ok|success|none|no errors?\.?|)$/i;
const VERDICT_KEY = /^(?:errors?|success|ok|status|(?:status_?)?code|message|msg|data)$/i;

/** What a reply says of itself, under lowercase keys. An XML document has one element around it. */
function verdictOf(root: JsonObject): JsonObject {
  const values = Object.values(root);
  const tops = values.length === 1 ? [...values.filter(isObject), root] : [root];
  return Object.fromEntries(
    tops.flatMap((top) =>
      Object.keys(top)
        .filter((key) => VERDICT_KEY.test(key))
        .map((key) => [key.toLowerCase().replace(/^status_?code$/, 'code'), top[key] ?? null]),
    ),
  );
}

const wordsOf = (value: Json = null): string =>
  [...flatten([value].flat()[0] ?? null).values()]
    .filter((text) => !NO_TROUBLE.test(text))
    .join(' ');

/**
 * The reply's own word that it failed, though its status may have been 200. Beside records, a code
 * may be a store's and a message a greeting, so those count only without any.
 */
export function failureIn(root: Json, hasRecords: boolean): string | undefined {
  if (!isObject(root)) return undefined;
  const { error, errors, success, ok, status, code, message, msg, data } = verdictOf(root);
  const stated = wordsOf(error) || wordsOf(errors);
  const said = wordsOf(message ?? msg ?? (isObject(data) ? data.message : null));
  const hasFailed =
    [success, ok].some((flag) => flag === false || flag === 'false') ||
    /^(?:error|fail|[45]\d\d$)/i.test(wordsOf(status)) ||
    (!hasRecords &&
      (/^[45]\d\d$/.test(wordsOf(code)) || TROUBLE.test(`${wordsOf(status)} ${said}`)));
  return stated || hasFailed ? cleanText(`${stated} ${said}`) : undefined;
}
