import type { Make, Model } from './entries';
import { joinTokens, tokenize } from './tokens';

/** One way to write a model. */
export interface Spelling {
  model: Model;
  words: string[];
  key: string;
  origin: Origin;
}

/** Where a spelling comes from, best first. */
export const Origin = { name: 0, familyName: 1, nickname: 2 } as const;
export type Origin = (typeof Origin)[keyof typeof Origin];

type Written = readonly [text: string, origin: Origin];

function listedForms(model: Model): Written[] {
  return [[model.name, Origin.name], ...model.also.map((text): Written => [text, Origin.nickname])];
}

/** A variant is also written after its family, whole or by number: GOLF GTI, ECONOLINE 150. */
function formsWithFamily(variant: Model, family: Model): Written[] {
  const number = /\d{2,}/.exec(variant.name)?.[0];
  const endings = [variant.name, ...variant.also].filter((text) => !text.includes(family.name));
  if (number) endings.push(number);
  return listedForms(family)
    .filter(([start]) => tokenize(start).some(({ kind }) => kind !== 'body'))
    .flatMap(([start, origin]) =>
      endings.map((end): Written => [
        `${start} ${end}`,
        origin === Origin.name ? Origin.familyName : Origin.nickname,
      ]),
    );
}

function spell(model: Model): Spelling[] {
  const forms = listedForms(model);
  if (model.family) forms.push(...formsWithFamily(model, model.family));
  const byKey = new Map<string, Spelling>();
  for (const [text, origin] of forms) {
    const tokens = tokenize(text);
    const key = joinTokens(tokens);
    if (!byKey.has(key)) byKey.set(key, { model, words: tokens.map((t) => t.text), key, origin });
  }
  return [...byKey.values()];
}

const spellingsByMake = new WeakMap<Make, Spelling[]>();

export function spellingsOf(make: Make): readonly Spelling[] {
  const spellings = spellingsByMake.get(make) ?? make.models.flatMap(spell);
  spellingsByMake.set(make, spellings);
  return spellings;
}
