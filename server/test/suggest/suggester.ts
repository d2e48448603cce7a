import { readFileSync } from 'node:fs';
import { ATTRIBUTE_NAMES } from '@junkyard/contract';
import { loadCatalogue } from '../../src/catalogue';
import { createSuggester } from '../../src/suggest';

export const catalogue = loadCatalogue();

/** From counts keyed as "Make|Model". */
export const inventoryOf = (counts) =>
  Object.entries(counts).map(([name, count]) => {
    const [make, model] = name.split('|');
    return { make, model, count };
  });

export const suggest = createSuggester(
  catalogue,
  inventoryOf({
    'Ford|F-150': 70,
    'Ford|Explorer': 40,
    'Ford|Ranger': 20,
    'Toyota|Camry': 55,
    'Honda|Civic': 45,
    'Honda|Accord': 40,
    'Honda|CR-V': 18,
    'Chevrolet|Silverado 1500': 35,
    'Chevrolet|Camaro': 2,
    'Dodge|Ram 1500': 24,
    'Dodge|Neon': 3,
    'Jeep|Grand Cherokee': 40,
    'Jeep|Cherokee': 5,
  }),
);

/** A suggestion as the phrase files write an answer: "2004 Honda Civic body=Coupe + 1999- Mazda". */
export function asAnswer(suggestion) {
  const describe = (entry) => {
    const { year_from: from, year_to: to, make, model } = entry;
    const years = from === to ? from : `${from ?? ''}-${to ?? ''}`;
    const filters = [...ATTRIBUTE_NAMES, 'vin_prefix'].filter((name) => entry[name]);
    const parts = [years, make, model, ...filters.map((name) => `${name}=${entry[name]}`)];
    return parts.filter(Boolean).join(' ');
  };
  return suggestion ? (suggestion.any_of ?? [suggestion]).map(describe).join(' + ') : 'nothing';
}

const inAnyOrder = (answer) =>
  answer
    .split(' + ')
    .map((each) => each.split(' ').sort().join())
    .sort()
    .join(' + ');

/** The lines of a phrase file whose first suggestion is none of their answers. */
export function misreadPhrases(file) {
  const lines = readFileSync(new URL(`fixtures/${file}`, import.meta.url), 'utf8').split('\n');
  return lines
    .filter((line) => /^[^#]/.test(line))
    .flatMap((line) => {
      const [typed, answers] = line.split(' => ');
      const answer = asAnswer(suggest(typed)[0]);
      return answers.split(' | ').map(inAnyOrder).includes(inAnyOrder(answer))
        ? []
        : `${line}, not ${answer}`;
    });
}
