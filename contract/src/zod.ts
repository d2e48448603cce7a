// The parts of zod that the app uses. Metro bundles all of a library, so the web build takes
// this file with the rest shaken out: see scripts/buildZod.js.
export {
  array,
  boolean,
  coerce,
  config,
  enum,
  int,
  iso,
  literal,
  number,
  object,
  record,
  string,
  unknown,
  uuid,
} from 'zod';
export type { infer, ZodArray, ZodObject, ZodType } from 'zod';
