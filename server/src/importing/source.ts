import type { Document } from '../files/document';
import { FileProblem } from '../files/sheet';
import { countPage, shortfallOf, showsOtherPages, type VehiclePage } from './wholeness';

export type PageOpener = (document: Document) => Promise<VehiclePage>;

export interface SourcePage extends VehiclePage {
  /** The yard of its rows, where they name none. */
  yard?: string;
}

/** Where an import's rows come from. */
export interface RowSource {
  /** What reports call it. */
  name: string;
  /** A feed is the same source every day. A file's name says little. */
  isFeed?: boolean;
  /** Gives every page, or throws a `FileProblem`. `shortfall` says why they are not the whole list. */
  read(open: PageOpener): Promise<{ pages: SourcePage[]; shortfall?: string }>;
}

/** Puts the name of one page, of several, before the problem that it has. */
export async function onPage<Result>(
  name: string | undefined,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw name && error instanceof FileProblem
      ? new FileProblem(`${name}: ${error.message}`)
      : error;
  }
}

export interface NamedDocument {
  name: string;
  get: () => Promise<Document>;
}

/** Files, addresses or standard input, as the pages of one list. */
export function documentSource(documents: readonly NamedDocument[]): RowSource {
  const isSeveral = documents.length > 1;
  const first = documents[0]?.name ?? '';
  return {
    name: isSeveral ? `${first} and ${documents.length - 1} more` : first,
    async read(open) {
      const pages: VehiclePage[] = [];
      for (const { name, get } of documents) {
        await onPage(isSeveral ? name : undefined, async () => {
          const page = await open(await get());
          // Among several, an empty page is the end of the list. A blank one is a failed download.
          const { absence } = page;
          if (absence && !(isSeveral && absence.kind === 'empty'))
            throw new FileProblem(absence.reason);
          pages.push(page);
        });
      }
      if (!pages.some(({ paging }) => showsOtherPages(paging))) return { pages };
      const shortfall = shortfallOf(await Promise.all(pages.map(countPage)));
      return {
        pages,
        shortfall:
          shortfall &&
          `${shortfall}, so it is not the whole list. Give all of its pages together, or use "junkyard sync"`,
      };
    },
  };
}
