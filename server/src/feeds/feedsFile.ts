import { text as wholeText } from 'node:stream/consumers';
import {
  isMap,
  isNode,
  isPair,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  visit,
  type Document,
} from 'yaml';
import { z } from 'zod';
import { fileDocument } from '../files/document';
import { FileProblem, MEGABYTE } from '../files/sheet';
import { readText } from '../files/text';
import { feedSchema, SETTING_NAMES, type Feed, type SettingPath } from './feed';

/** Each line names a mistake, and where it is. */
class FeedsFileProblem extends Error {}

const MOST_MISTAKES_SHOWN = 10;

const fileSchema = z.strictObject(
  { feeds: z.array(feedSchema, 'must be a list of feeds, each after "- "').min(1, 'has no feeds') },
  'must start with "feeds:"',
);

/** Keeps 007 and NO as they are written. Only a JSON body has numbers and flags. */
function keepAsText(document: Document): void {
  visit(document, {
    Pair: (_, { key }) => (isScalar(key) && key.value === 'json' ? visit.SKIP : undefined),
    Scalar(_, scalar) {
      if (typeof scalar.value !== 'string') scalar.value = scalar.source ?? '';
    },
  });
}

/** Where the setting at a path starts, or else the nearest one around it. */
function offsetOf(document: Document, path: readonly PropertyKey[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const step of path) {
    if (isMap(node)) node = node.items.find(({ key }) => isScalar(key) && key.value === step);
    else node = isSeq(node) ? node.items[Number(step)] : undefined;
    const start = isPair(node) ? node.key : node;
    offset = (isNode(start) ? start.range?.[0] : undefined) ?? offset;
    if (isPair(node)) node = node.value;
  }
  return offset;
}

function mistakesIn(error: z.ZodError): { path: PropertyKey[]; message: string }[] {
  return error.issues.flatMap((issue) => {
    const { path, message } = issue;
    if (issue.code !== 'unrecognized_keys') {
      const setting = path.slice(2).join('.') || (['the file', 'feeds', 'this'][path.length] ?? '');
      return { path, message: `${setting} ${message}` };
    }
    const known =
      path.length > 0
        ? `The settings are ${SETTING_NAMES.join(', ')}`
        : 'The file has only "feeds:" at its top';
    return issue.keys.map((key) => ({
      path: [...path, key],
      message: `${key} is no setting. ${known}`,
    }));
  });
}

export function parseFeeds(text: string, fileName: string): Feed[] {
  const lineCounter = new LineCounter();
  const document = parseDocument(text.replace(/\r\n?/g, '\n'), {
    lineCounter,
    prettyErrors: false,
    merge: true,
  });
  const placeAt = (offset: number): string =>
    `${fileName}, line ${Math.max(1, lineCounter.linePos(offset).line)}`;
  const placeOf = (path: readonly PropertyKey[]): string => placeAt(offsetOf(document, path));

  // The line is not quoted, since it may hold a key.
  const [syntax] = document.errors;
  if (syntax)
    throw new FeedsFileProblem(
      `${placeAt(syntax.pos[0])}: it is not valid YAML: ${syntax.message}`,
    );
  keepAsText(document);
  const { data, error } = fileSchema.safeParse(document.toJS());
  if (error) {
    const mistakes = mistakesIn(error).slice(0, MOST_MISTAKES_SHOWN);
    throw new FeedsFileProblem(
      mistakes.map(({ path, message }) => `${placeOf(path)}: ${message}`).join('\n'),
    );
  }
  return data.feeds.map((feed, index) => {
    const placeInFeed = (path: SettingPath): string => placeOf(['feeds', index, ...path]);
    if (data.feeds.findIndex(({ name }) => name === feed.name) < index) {
      throw new FeedsFileProblem(
        `${placeInFeed(['name'])}: an earlier feed is named ${feed.name} too`,
      );
    }
    return { ...feed, placeOf: placeInFeed };
  });
}

export async function readFeedsFile(path: string): Promise<Feed[]> {
  try {
    const { name, size = 0, chunks } = await fileDocument(path);
    if (size > MEGABYTE) throw new FileProblem('it is over 1 MB, so it is no feeds file');
    return parseFeeds(await wholeText(readText(chunks)), name);
  } catch (error) {
    if (error instanceof FeedsFileProblem) throw error;
    throw new FeedsFileProblem(`${path}: ${(error as Error).message}`);
  }
}
