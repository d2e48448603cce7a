import { expect, it } from 'vitest';
import { codedGenerations } from '../../src/generations';
import { catalogue, suggest } from './suggester';

it("reads every generation's code beside its make and model", () => {
  const missed = codedGenerations().flatMap(({ code, make, model, years }) => {
    const text = `${make} ${model} ${code}`;
    const isFound = suggest(text).some(
      (each) =>
        each.year_to === years.year_to &&
        each.model !== null &&
        catalogue.matcher(make, model)(each.make, each.model) === 'exact',
    );
    return isFound ? [] : `${text}: ${suggest(text)[0]?.label}`;
  });
  expect(missed).toEqual([]);
});
