import type { Make, Model } from '../data/entries';
import { isNumber, joinTokens, tokenize } from './tokens';

/** Where a spelling comes from, best first. */
export const Origin = { name: 0, familyName: 1, nickname: 2 } as const;
type Origin = (typeof Origin)[keyof typeof Origin];

/** One way to write a model. */
export interface Spelling {
  model: Model;
  words: string[];
  key: string;
  origin: Origin;
  /** Set when the spelling is also the car's trim: Trans Am. */
  edition: string | null;
}

interface Form {
  text: string;
  origin: Origin;
  edition?: string;
}

function listedForms({ name, also, editions }: Model): Form[] {
  const bare = name.replace(/[ -](Series|Class)$/, '');
  return [
    { text: name, origin: Origin.name },
    ...[bare, ...also].map((text) => ({ text, origin: Origin.nickname })),
    ...editions.map((text) => ({ text, origin: Origin.nickname, edition: text })),
  ];
}

/** A variant is also written after its family, whole or by number: GOLF GTI, ECONOLINE 150. */
function formsWithFamily(variant: Model, family: Model): Form[] {
  const endings = [variant.name, ...variant.also].filter((text) => !text.includes(family.name));
  endings.push(...(/\d{2,}/.exec(variant.name) ?? []));
  return listedForms(family).flatMap((start) => {
    const origin = start.origin === Origin.name ? Origin.familyName : Origin.nickname;
    // A letter or a body takes only a number: E 150 and PICKUP 1500.
    const isSlight =
      start.text.length === 1 || tokenize(start.text).every(({ kind }) => kind === 'body');
    const fitting = isSlight ? endings.filter(isNumber) : endings;
    return fitting.map((end) => ({ ...start, text: `${start.text} ${end}`, origin }));
  });
}

function spell(model: Model): Spelling[] {
  const forms = listedForms(model);
  if (model.family) forms.push(...formsWithFamily(model, model.family));
  const byKey = new Map<string, Spelling>();
  for (const { text, origin, edition = null } of forms) {
    const tokens = tokenize(text);
    const key = joinTokens(tokens);
    const words = tokens.map((token) => token.text);
    if (!byKey.has(key)) byKey.set(key, { model, words, key, origin, edition });
  }
  return [...byKey.values()];
}

const spellingsByMake = new WeakMap<Make, Spelling[]>();

export function spellingsOf(make: Make): readonly Spelling[] {
  const spellings = spellingsByMake.get(make) ?? make.models.flatMap(spell);
  spellingsByMake.set(make, spellings);
  return spellings;
}
