import { yesOrNo } from '../files/cells';
import type { Layout } from '../files/columns';
import { parseDay } from '../files/dates';

export type VehicleField =
  | 'yard'
  | 'year'
  | 'make'
  | 'model'
  | 'vehicle'
  | 'trim'
  | 'color'
  | 'body'
  | 'doors'
  | 'cylinders'
  | 'fuel'
  | 'drive'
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

export const YARD = '(?:current|home)?(?:yard|store|branch|facility|site|junkyard|salvageyard)';
const WHEN = '(?:date|dt|dttm|datetime|time|timestamp|on|at|utc)';
const ARRIVED = '(?:added|add|arrived|arrival|received|rcvd|recd|recvd|set|placed|stocked|yarded)';
const IN_YARD = '(?:(?:set|placed|added|arrived)?(?:in|on|to)?(?:the)?(?:yard|row|lot)(?:in|on)?)';
/** Where a vehicle stands, or else its yard. */
const SPOT = '(?:yard|lot|grid)?(?:location|loc|place|grid)(?!name)(?:code)?';
const LEFT = '(?:removed|crushed|sold|scrapped|deleted)';

const hasLetter = (value: string): boolean => /\p{L}/u.test(value);
const isDate = (value: string): boolean =>
  Boolean(parseDay(value, 'utc') ?? parseDay(value, 'utc', 'dmy'));

/** "V6, 3.5L", "2.4L", "4 cyl". */
export const describesEngine = (value: string): boolean =>
  /(?<![\w.])(?:\d{1,2}\.\d ?(?:l(?:it(?:er|re))?\b|v\d)|\d ?l$|\d{3,4} ?cc$|[vlihw]-?(?:[34568]|1[02])(?:$|[, ])|\d{1,2}[ -]?cyl|(?:diesel|hemi|hybrid|electric)$|^\d\.\d$)/i.test(
    value,
  );

type Agreement = (values: readonly string[]) => boolean;

const atLeast =
  (share: number, fits: (value: string) => boolean): Agreement =>
  (values) =>
    values.length > 0 && values.filter(fits).length >= values.length * share;
const most = (pattern: RegExp): Agreement => atLeast(0.5, (value) => pattern.test(value));

/** One word with a digit, that few rows share. */
const areStockNumbers: Agreement = (values) =>
  atLeast(
    0.9,
    (value) =>
      /^\S*\d\S*$|^\w{1,4} \d+$/.test(value) &&
      !describesEngine(value) &&
      !/^\d\d?\/\d\d?\/\d+$/.test(value),
  )(values) && new Set(values).size >= values.length / 2;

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
          '(?:current)?loc(?:ation)?(?:code|id|short)?',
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
      body: {
        headers: ['body(?:style|type|class)?|carrosserie'],
        doubtful: {
          headers: 'style|type|class|category',
          agree: most(
            /sedan|coupe|hatch|wagon|convertible|suv|sport utility|pick-?up|van\b|\d ?dr\b/i,
          ),
        },
      },
      doors: { headers: ['(?:num|no|number)?(?:of)?doors|door(?:s)?count|door|portes'] },
      cylinders: { headers: ['(?:engine|num|no|number)?(?:of)?(?:cylinders?|cyls?)(?:count)?'] },
      fuel: { headers: ['fuel(?:type)?(?:primary)?|carburant'] },
      drive: {
        headers: ['drive(?:train|type|line|wheels?)|wheeldrive'],
        // "Drives" may say whether it does.
        doubtful: {
          headers: 'drives?|traction',
          agree: most(/[24afr]wd|4x[24]|wheel|front|rear/i),
        },
      },
      vin: {
        headers: ['vin|vincode|fullvin|(?:vehicle)?identification|niv'],
        doubtful: { headers: 'serial|chassis', agree: most(/^(?=.*\d)[a-z\d -]{8,21}$/i) },
      },
      stock: {
        headers: [
          '(?:stock|stk)(?:id|code|tag)?|no(?:de)?stock',
          '(?:inventory|inv|tag|ticket)(?:id|number|num|no)|barcode(?:id)?',
        ],
        doubtful: {
          headers: '(?:vehicle|car|unit)(?:id|number|no)|ref(?:erence)?|tag',
          agree: areStockNumbers,
        },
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
        ],
        doubtful: { headers: `${SPOT}|(?:yard|lot)?position`, agree: most(/\d|^.{1,3}$/) },
      },
      space: {
        headers: ['(?:yard|row)?(?:space|spot|slot|stall|position|bay)(?:id|code)?'],
        doubtful: { headers: SPOT, agree: most(/^\w{1,4}(?:[-/. ]\w{1,4}){1,3}$/) },
      },
      engine: {
        headers: ['engine|motor|moteur', 'engine(?:size|type)|(?:engine)?displacement'],
        doubtful: {
          headers: 'ref(?:erence)?|notes?|comments?|remarks?|description|details',
          agree: (values) => values.some(describesEngine),
        },
      },
      transmission: { headers: ['transmission|trans', 'trans(?:mission)?type|gearbox'] },
      photo: {
        headers: [
          '(?:main|primary|preview)?(?:image|img|photo|picture|pic|gallery)s?(?:url|link|src|path|image)?s?1?',
          'thumb(?:nail)?(?:url)?',
        ],
        fits: (value) => /^https:|^\/|<img/i.test(value),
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
