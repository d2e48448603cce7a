import { isAscii } from 'node:buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

function decoderFor(bytes: Buffer): ReturnType<typeof iconv.getDecoder> {
  // Of the code pages, North American software writes only this one.
  const unicode = analyse(bytes).find(({ name }) => /^UTF-(8|16)/.test(name));
  return iconv.getDecoder(unicode?.name ?? 'windows-1252');
}

/** Bytes as text, piece by piece. Its first piece beyond ASCII decides the encoding. */
export async function* readText(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
): AsyncGenerator<string> {
  let decoder: ReturnType<typeof decoderFor> | undefined;
  for await (const bytes of chunks) {
    if (!isAscii(bytes)) decoder ??= decoderFor(bytes);
    yield decoder ? decoder.write(bytes) : bytes.toString();
  }
  yield decoder?.end() ?? '';
}
