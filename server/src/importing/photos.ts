import { groupBy } from '../collections';
import { httpsLink } from '../files/cells';
import { MAX_LINK_LENGTH, type Listing } from '../inventory/records';

const STAND_IN =
  /(?<![a-z])no[-_+ ]?(?:image|img|photo|pic)|placeholder|coming[-_+ ]?soon|\/(?:default|blank|spacer)\.\w+$/i;
/** Two vehicles with one picture may be a slip. More, and it is the yard's logo or a catalogue's. */
const MOST_SHARING = 2;

function addressIn(cell: string): string {
  // A list as JSON text, or a spreadsheet's IMAGE formula.
  const [, inQuotes] = /^(?:\[ ?|=\w+\()["']([^"']+)/.exec(cell) ?? [];
  if (!cell.includes('<')) return inQuotes ?? cell.split(/[\s|;,]+(?=https?:|\/\/)/)[0] ?? '';
  const [, address = ''] =
    /\sdata-(?:lazy-)?src=["']?([^"'\s>]+)/i.exec(cell) ??
    /\ssrc=["']?([^"'>]+?)(?:["'>]|\s+[\w-]+=|\s*\/?>)/i.exec(cell) ??
    [];
  return address;
}

/** The first picture that a cell names: bare, in an `<img>`, or relative to the page's address. */
export function photoIn(
  cell: string,
  base: string | undefined,
): { link?: string; isUnusable?: boolean } {
  const address = addressIn(cell).replace(/^\/\//, 'https://');
  if (STAND_IN.test(address)) return {};
  const isRelative =
    base !== undefined && /^[^:]*[/.]/.test(address) && URL.canParse(address, base);
  const link = httpsLink(isRelative ? new URL(address, base).href : address, MAX_LINK_LENGTH);
  return { link, isUnusable: !link };
}

const vehicleKey = ({ stock_number, vin, year, model, row_label }: Listing): string =>
  [stock_number, vin, year, model, row_label].join('\t');

/** Takes away a picture that many vehicles, or all, have. Gives how many lost theirs. */
export function dropRepeatedPhotos(listings: Listing[]): number {
  let dropped = 0;
  for (const sharing of groupBy(listings, ({ image_url }) => image_url ?? null).values()) {
    if (sharing.length === 1) continue;
    const vehicles = new Set(sharing.map(vehicleKey)).size;
    if (vehicles <= (sharing.length === listings.length ? 1 : MOST_SHARING)) continue;
    for (const listing of sharing) listing.image_url = undefined;
    dropped += sharing.length;
  }
  return dropped;
}
