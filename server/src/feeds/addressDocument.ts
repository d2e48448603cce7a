import type { NamedDocument } from '../importing/source';
import { replyDocument } from './replyDocument';
import { USUAL_PACE, Visitor } from './visitor';

/** Turns addresses into documents, which one visitor fetches in turn. */
export function addressDocuments(): (address: string) => NamedDocument {
  const visitor = new Visitor();
  return (address) => {
    if (!URL.canParse(address)) throw new Error('An address that was given is not a valid one');
    const url = new URL(address);
    if (url.username || url.password) {
      throw new Error(
        'An address may not hold a user name. Use "junkyard sync", with an Authorization header',
      );
    }
    // Its query may hold a key.
    const name = url.origin + url.pathname;
    return {
      name,
      get: async () =>
        replyDocument(name, await visitor.fetch({ url }, USUAL_PACE, url.search !== '')),
    };
  };
}
