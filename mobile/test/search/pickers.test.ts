import { generationSchema, nameCountSchema } from '@junkyard/contract';
import { nameOptions, yearOptions } from '@/utils/search/formOptions';
import { describeGeneration, nearestGenerations } from '@/utils/search/generations';
import { filterOptions, type PickerOption } from '@/utils/ui/options';

const found = (options: PickerOption<unknown>[], text: string) =>
  filterOptions(options, text).map(({ label, heading }) =>
    heading ? `${heading}: ${label}` : label,
  );

const makes = nameOptions(
  [
    { name: 'Atv / Motorcycle', in_catalogue: false },
    { name: 'Chevrolet', aliases: ['Chevy'] },
    { name: 'Fiat' },
    { name: 'Volkswagen', aliases: ['VW'] },
  ].map((make) => nameCountSchema.parse({ ...make, count: 1 })),
  null,
  null,
  false,
);

test.each([
  ['', ['Chevrolet', 'Fiat', 'Volkswagen', 'Other, as listed: Atv / Motorcycle']],
  ['at', ['Fiat', 'Other, as listed: Atv / Motorcycle']],
  ['chevy', ['Chevrolet']],
  ['vw', ['Volkswagen']],
])('"%s" among the makes finds %j', (text, labels) => {
  expect(found(makes, text)).toEqual(labels);
});

test.each([
  ['00', '2000'],
  ['04', '2004'],
  ["'98", '1998'],
  ['2020', '2020'],
])('"%s" among the years is %s', (text, year) => {
  expect(found(yearOptions(Date.UTC(2026, 5)), text)[0]).toBe(year);
});

test('generations nearest to the chosen years lead, each with its code said once', () => {
  const generations = [
    { year_from: 1975, year_to: 1983, label: 'E21', codes: ['E21'] },
    { year_from: 1992, year_to: 1998, label: '3rd generation', codes: ['E36'] },
    { year_from: 1999, year_to: 2005, label: '4th generation' },
  ].map((generation) => generationSchema.parse({ ...generation, related: [] }));
  expect(
    nearestGenerations(generations, { year_from: 1999, year_to: 2005 }).map(describeGeneration),
  ).toEqual(['1999–2005 · 4th generation', '1992–1998 · 3rd generation (E36)', '1975–1983 · E21']);
});
