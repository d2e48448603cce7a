import { LRUCache } from 'lru-cache';
import type { Model } from '../../catalogue/data/entries';
import { offeredAttributes } from '../../vin';
import type { TypedYears } from '../text/years';
import type { Term } from './terms';

type Offered = ReturnType<typeof offeredAttributes>;

/** The VIN table has too many gaps in doors and engine codes to say that one never was. */
const CHECKED = ['body', 'engine_liters', 'cylinders', 'fuel', 'drive'] as const;

const remembered = new LRUCache<string, Offered>({ max: 2000 });

function offeredFor(model: Model, years: TypedYears): Offered {
  const key = `${model.make.name} ${model.name} ${years.year_from} ${years.year_to}`;
  let offered = remembered.get(key);
  if (!offered) {
    const kin = [model, model.family ?? model, ...model.variants].flatMap(({ same }) => [...same]);
    offered = offeredAttributes(
      (make, name) => kin.some((each) => each.name === name && each.make.name === make),
      years,
    );
    remembered.set(key, offered);
  }
  return offered;
}

function isOffered({ filters, defaults }: Term, offered: Offered): boolean {
  return CHECKED.every((name) => {
    const known: readonly unknown[] = offered[name];
    const wanted = filters[name] ?? defaults?.[name];
    return !wanted || !known.length || wanted.some((value) => known.includes(value));
  });
}

export interface CheckedTerms {
  kept: Term[];
  /** Those of the kept that the model is not known to have come with. */
  unlikely: Term[];
}

/** People name bodies loosely: a Caravan is a van to them, and an Outback a wagon. */
export function checkTerms(terms: Term[], model: Model | null, years: TypedYears): CheckedTerms {
  if (!model || !terms.length) return { kept: terms, unlikely: [] };
  const offered = offeredFor(model, years);
  const kept = terms.flatMap((term): Term[] => {
    const [body] = term.filters.body ?? [];
    if (isOffered(term, offered)) return [term];
    if (body === 'Van' && offered.body.includes('Minivan')) {
      return [{ ...term, filters: { body: ['Minivan'] } }];
    }
    return term.isDoubtful || (body && offered.body.length === 1) ? [] : [term];
  });
  return { kept, unlikely: kept.filter((term) => !isOffered(term, offered)) };
}
