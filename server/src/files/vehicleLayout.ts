import { yesOrNo } from './cells';
import type { Layout } from './columns';
import { parseDay } from './dates';

export type VehicleField =
  | 'yard'
  | 'year'
  | 'make'
  | 'model'
  | 'vehicle'
  | 'trim'
  | 'color'
  | 'vin'
  | 'stock'
  | 'added'
  | 'section'
  | 'row'
  | 'space'
  | 'engine'
  | 'transmission'
  | 'photo'
  | 'status'
  | 'available'
  | 'removed';

const YARD = '(?:yard|store|branch|facility|site|junkyard|salvageyard)';
const WHEN = '(?:date|dt|dttm|datetime|time|timestamp|on|at|utc)';
const ARRIVED = '(?:added|add|arrived|arrival|received|rcvd|recd|recvd|set|placed|stocked|yarded)';
const IN_YARD = '(?:(?:set|placed|added|arrived)?(?:in|on|to)?(?:the)?(?:yard|row|lot)(?:in|on)?)';
const LEFT = '(?:removed|crushed|sold|scrapped|deleted)';

const hasLetter = (value: string): boolean => /\p{L}/u.test(value);
const isDate = (value: string): boolean =>
  Boolean(parseDay(value, 'utc') ?? parseDay(value, 'utc', 'dmy'));

/** Headers that may hold the day of the export as well as the day of arrival. */
export const VAGUE_DATE_HEADER = 'date|timestamp|created(?:date|at|on)?|datecreated|fecha';

/** An earlier field has first claim on a column that two could use, such as "Location". */
export function vehicleLayout(namesYard: (value: string) => boolean): Layout<VehicleField> {
  return {
    required: [
      ['year', 'vehicle'],
      ['model', 'vehicle'],
    ],
    fields: {
      yard: {
        headers: [
          YARD,
          `(?:ast)?${YARD}(?:code|id|location|city)?`,
          'loc(?:ation)?(?:code|id|short)?',
          'city|lot|succursale|sucursal',
        ],
        fits: namesYard,
      },
      year: {
        headers: ['i?year|yr|modelyear|modelyr|yearmodel|my|annee|ano|yearof(?:make|manufacture)'],
      },
      make: {
        headers: ['make|mk|manufacturer|mfr|mfg|brand|marque|marca', 'holmfr'],
        fits: hasLetter,
      },
      model: {
        headers: ['model|mdl|modele|modelo', 'make(?:and)?model|model(?:group|detail)|holmodel'],
        fits: hasLetter,
      },
      vehicle: {
        headers: ['year(?:make)?(?:and)?model|ymm|vehicle|car', 'title|description|name'],
        fits: (value) => /^'?(?:\d\d){1,2}\b/.test(value),
      },
      trim: { headers: ['trim(?:level)?|submodel|series'] },
      color: {
        headers: ['(?:ext|exterior|body|paint|primary)?colou?r|clr|couleur', 'paint|exterior'],
      },
      vin: { headers: ['vin|vincode|fullvin|(?:vehicle)?identification|niv', 'serial|chassis'] },
      stock: {
        headers: [
          '(?:stock|stk)(?:id|code|tag)?|no(?:de)?stock',
          '(?:inventory|inv|tag|ticket)(?:id|number|num|no)|tag|barcode(?:id)?',
          '(?:vehicle|car|unit)(?:id|number|no)|ref(?:erence)?',
        ],
      },
      added: {
        headers: [
          `${WHEN}${IN_YARD}|${IN_YARD}(?:${WHEN}|since)|(?:set|placed|added|arrived)(?:in|on|to)(?:the)?(?:yard|row|lot)|(?:in|on)yard`,
          `(?:yard)?(?:${WHEN}(?:of)?)?${ARRIVED}${WHEN}{0,2}|${WHEN}in|in${WHEN}|darrivee|datedarrivee`,
          `${WHEN}?(?:available|entered|entry|listed|acquired|intake|checkin|firstseen|inventory|stock|instock)${WHEN}|${WHEN}(?:available|entered|listed|acquired|instock)|available|entered|firstseen`,
          VAGUE_DATE_HEADER,
        ],
        fits: isDate,
      },
      section: { headers: ['(?:yard)?(?:section|sect|area|zone)'] },
      row: {
        headers: [
          '(?:yard|lot)?row(?:id|location|loc)?|row(?:and)?(?:space|spot|slot)|(?:grid|section|location)row|aisle|rangee|fila',
          '(?:yard|lot)?(?:location|loc|position)',
        ],
      },
      space: { headers: ['(?:yard|row)?(?:space|spot|slot|stall)'] },
      engine: { headers: ['engine|motor|moteur', 'engine(?:size|type)'] },
      transmission: { headers: ['transmission|trans', 'trans(?:mission)?type|gearbox'] },
      photo: {
        headers: [
          '(?:main|primary)?(?:image|img|photo|picture|pic)s?(?:url|link|src)?s?1?',
          'thumb(?:nail)?(?:url)?',
        ],
        fits: (value) => value.startsWith('https:'),
      },
      status: { headers: ['(?:inventory|stock|yard|i)?status|availability|disposition|statut'] },
      available: {
        headers: ['available|active|instock|(?:in|on)yard'],
        fits: (value) => yesOrNo(value) !== undefined,
      },
      removed: { headers: [`${WHEN}?${LEFT}${WHEN}?|crush${WHEN}`] },
    },
  };
}
