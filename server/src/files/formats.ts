import { buffer } from 'node:stream/consumers';
import { readDelimited } from './delimited';
import type { Document } from './document';
import { parseJson } from './json';
import { FileProblem, MEGABYTE, refuseLarger, type Content, type Wanted } from './sheet';
import { readText } from './text';
import { readTree } from './tree';

const FORMATS = {
  text: { what: 'a text file', mostBytes: 1024 * MEGABYTE },
  json: { what: 'a JSON file', mostBytes: 100 * MEGABYTE },
  workbook: { what: 'a workbook', mostBytes: 30 * MEGABYTE },
  xml: { what: 'an XML file', mostBytes: 30 * MEGABYTE },
  html: { what: 'a web page', mostBytes: 20 * MEGABYTE },
};
type Format = keyof typeof FORMATS;

const BYTES_TO_TELL_FORMAT = 4096;
const JSON_START = /^(?:\{\s*(?:["}]|$)|\[\s*(?:[[\]{"]|$)|(?:null|false)\s*$)/;
/** Not `body`, `img` or `section`, which are also a vehicle's fields in XML. */
const HTML_TAG =
  /<(?:!doctype html|html|head|script|div|span|p|h\d|ul|li|a|br|article|t[rhd])[\s/>]/i;

/** By the content, since servers and people give files all sorts of types and names. */
function formatOf(bytes: Buffer, name: string, { rows }: Wanted): Format {
  const raw = bytes.toString('latin1', 0, BYTES_TO_TELL_FORMAT);
  if (raw.startsWith('PK\x03\x04') || raw.startsWith('\xd0\xcf\x11\xe0')) return 'workbook';
  if (raw.startsWith('\x1f\x8b')) throw new FileProblem('it is a gzip archive. Unpack it first');
  // Without byte-order marks, and without the zeros of UTF-16.
  const start = raw.replaceAll('\0', '').replace(/^[\s\x80-\xff]+/, '');
  if (start.startsWith('%PDF')) {
    throw new FileProblem(
      'it is a PDF, which cannot be read. Ask the yard for the list as CSV, XLSX, JSON, XML or a web page',
    );
  }
  if (JSON_START.test(start)) return 'json';
  const isXml = /^<\?xml/.test(start) && !/<html/i.test(start);
  const isHtml = !isXml && (rows !== undefined || HTML_TAG.test(start) || /\.html?$/i.test(name));
  if (start.startsWith('<')) return isHtml ? 'html' : 'xml';
  if (/\.(?:json|jsonl|ndjson|geojson)$/i.test(name)) return 'json';
  return /<(?:html|table)[\s>]/i.test(start) ? 'html' : 'text';
}

async function* chunksOf({ chunks }: Document): AsyncGenerator<Buffer> {
  yield* chunks;
}

async function whole(pieces: AsyncIterable<string>): Promise<string> {
  let text = '';
  for await (const piece of pieces) text += piece;
  return text;
}

/** Reads a document in its format. A heavy parser is imported only for a document that needs it. */
export async function readContent(document: Document, wanted: Wanted): Promise<Content> {
  const rest = chunksOf(document);
  let start = Buffer.alloc(0);
  while (start.length < BYTES_TO_TELL_FORMAT) {
    const next = await rest.next();
    if (next.done) break;
    start = Buffer.concat([start, next.value]);
  }
  if (start.length < BYTES_TO_TELL_FORMAT && !start.toString().trim()) {
    return { sheets: [], absence: { kind: 'blank', reason: 'it is empty' } };
  }
  async function* bytes(format: Format): AsyncGenerator<Buffer> {
    const { mostBytes, what } = FORMATS[format];
    let size = start.length;
    refuseLarger(document.size ?? size, mostBytes, what);
    yield start;
    for await (const chunk of rest) {
      refuseLarger((size += chunk.length), mostBytes, what);
      yield chunk;
    }
  }

  try {
    const format = formatOf(start, document.name, wanted);
    if (format === 'workbook') {
      const { readWorkbook } = await import('./workbook');
      return { sheets: readWorkbook(await buffer(bytes(format))) };
    }
    const pieces = readText(bytes(format));
    if (format === 'text') {
      return { sheets: [{ name: '', batches: readDelimited(pieces, wanted.score) }] };
    }
    const text = await whole(pieces);
    if (format === 'json') return await readTree(parseJson(text), wanted);
    if (format === 'xml') return await readTree((await import('./xml')).parseXml(text), wanted);
    return await (await import('./html')).readHtml(text, wanted);
  } catch (error) {
    await rest.return(undefined);
    throw error;
  }
}
