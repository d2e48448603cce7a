import type { Document } from '../files/document';
import { pagingOf, type Paging } from '../files/paging';
import type { Reply } from './visitor';

/** `Link`, `Content-Range`, `X-Total-Count`, `X-WP-TotalPages` and the like. */
function pagingInHeaders(headers: Headers): Paging {
  const signs: Record<string, string> = {};
  headers.forEach((value, name) => {
    const [, sign] =
      /^(?:x-)?(?:wp-|pagination-)?(total.*|next.*|has-more|page-count)$/.exec(name) ?? [];
    if (sign) signs[sign] = value;
  });
  const [, total] =
    /^(?:(?!bytes)\w+ )?\d+-\d+\/(\d+)$/.exec(headers.get('content-range') ?? '') ?? [];
  const [, next] = /<([^>]+)>[^,<]*\brel="?[^",]*\bnext\b/.exec(headers.get('link') ?? '') ?? [];
  const paging = pagingOf([{ ...signs, ...(total && { total }), ...(next && { next }) }], 0);
  return { ...paging, size: undefined, next: next ?? paging.next };
}

export function replyDocument(name: string, { url, headers, bytes }: Reply): Document {
  // A query may hold a key, which must not end up in a photo's address.
  return {
    name,
    chunks: [bytes],
    size: bytes.length,
    base: url.origin + url.pathname,
    paging: pagingInHeaders(headers),
  };
}
