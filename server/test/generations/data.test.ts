import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { generationsOf } from '../../src/generations';
import { readHistories } from '../../src/generations/histories';

const catalogue = loadCatalogue();
const histories = readHistories();
const nameOf = ({ make, model }) => `${make} ${model}`;
const yearsIn = ({ year_from, year_to }) =>
  Array.from({ length: year_to - year_from + 1 }, (_, index) => year_from + index);

const successions = histories.flatMap((history) =>
  history.eras.slice(1).map((era, index) => ({
    name: `${nameOf(history)} ${era.years.year_from}`,
    before: history.eras[index].years,
    after: era.years,
    revived: era.revived !== undefined,
  })),
);
const namesWhere = (test) => successions.filter(test).map(({ name }) => name);

describe('the generations files', () => {
  it('describe each model once', () => {
    expect(histories.length).toBeGreaterThan(450);
    expect(new Set(histories.map(nameOf)).size).toBe(histories.length);
  });

  it("use the catalogue's own names", () => {
    const unknown = histories.filter(
      ({ make, model }) =>
        !catalogue.makes().includes(make) ||
        !catalogue.models(make).some(({ name }) => name === model),
    );
    expect(unknown.map(nameOf)).toEqual([]);
  });

  it('list generations oldest first', () => {
    expect(
      namesWhere(
        ({ before, after }) =>
          after.year_from <= before.year_from || after.year_to <= before.year_to,
      ),
    ).toEqual([]);
  });

  it('skip years exactly where a generation is marked as revived', () => {
    expect(
      namesWhere(({ before, after, revived }) => after.year_from > before.year_to + 1 !== revived),
    ).toEqual([]);
  });

  it('overlap by more than a changeover year only where the old car stayed on sale', () => {
    expect(namesWhere(({ before, after }) => after.year_from < before.year_to)).toEqual([
      'BMW 3 Series 2012',
      'Chevrolet Impala 2014',
      'Dodge Ram 1500 2019',
      'Toyota Land Cruiser 1981',
    ]);
  });

  it("tell a model's generations apart by label", () => {
    const repeating = histories.filter(
      ({ eras }) => new Set(eras.map(({ label }) => label)).size < eras.length,
    );
    expect(repeating.map(nameOf)).toEqual([]);
  });

  it('hold only years in which the catalogue says the car was sold, under any badge', () => {
    const allModels = catalogue
      .makes()
      .flatMap((make) => catalogue.models(make).map((model) => ({ make, ...model })));
    const unsold = histories.flatMap((history) => {
      const finds = catalogue.matcher(history.make, history.model);
      const sold = allModels
        .filter(({ make, name }) => finds(make, name) === 'exact')
        .flatMap(({ years }) => years);
      return history.eras
        .flatMap(({ years }) => yearsIn(years))
        .filter((year) => !sold.some(({ from, to }) => from <= year && year <= to))
        .map((year) => `${year} ${nameOf(history)}`);
    });
    expect(unsold).toEqual([]);
  });

  it('keep each facelift inside its generation, and mark as leading only one with a code', () => {
    const wrong = histories.filter(({ eras }) =>
      eras.some(
        ({ years, facelifts, codes, leads }) =>
          Object.values(facelifts).some(
            (span) => span.year_from < years.year_from || span.year_to > years.year_to,
          ) ||
          (leads && codes.length + Object.keys(facelifts).length === 0),
      ),
    );
    expect(wrong.map(nameOf)).toEqual([]);
  });

  it('name no platform that relates a generation to nothing, as a misspelt one would', () => {
    const lonely = histories.flatMap((history) =>
      history.eras
        .filter(({ platform }) => platform)
        .filter(({ years }) =>
          generationsOf(history.make, history.model).every(
            ({ year_from, related }) => year_from !== years.year_from || related.length === 0,
          ),
        )
        .map(({ platform }) => `${nameOf(history)}: ${platform}`),
    );
    expect(lonely).toEqual([]);
  });
});

describe('related vehicles, over the whole catalogue', () => {
  const pairs = catalogue
    .makes()
    .flatMap((make) => catalogue.models(make).map(({ name }) => ({ make, model: name })))
    .flatMap((subject) =>
      generationsOf(subject.make, subject.model).flatMap((generation) =>
        generation.related.map((relative) => ({ subject, generation, relative })),
      ),
    );
  const describePair = ({ subject, relative }) =>
    `${nameOf(subject)} to ${nameOf(relative)} ${relative.year_from}`;

  it('stay inside their generation', () => {
    expect(pairs.length).toBeGreaterThan(1000);
    const outside = pairs.filter(
      ({ generation, relative }) =>
        relative.year_from < generation.year_from || relative.year_to > generation.year_to,
    );
    expect(outside.map(describePair)).toEqual([]);
  });

  it('are never cars that the plain search finds already', () => {
    const repeated = pairs.filter(
      ({ subject, relative }) =>
        catalogue.matcher(subject.make, subject.model)(relative.make, relative.model) === 'exact',
    );
    expect(repeated.map(describePair)).toEqual([]);
  });

  it('lead back to the first car, in every shared year in which it was sold', () => {
    const oneWay = pairs.filter(({ subject, relative }) => {
      const { years: sold } = catalogue
        .models(subject.make)
        .find(({ name }) => name === subject.model);
      const back = generationsOf(relative.make, relative.model)
        .flatMap(({ related }) => related)
        .filter(({ make, model }) => catalogue.matcher(make, model)(subject.make, subject.model));
      return yearsIn(relative)
        .filter((year) => sold.some(({ from, to }) => from <= year && year <= to))
        .some((year) => !back.some((span) => span.year_from <= year && year <= span.year_to));
    });
    expect(oneWay.map(describePair)).toEqual([]);
  });
});

describe('a mistake in a file', () => {
  const civic = (entry) => `Honda:\n  Civic:\n    - { ${entry} }`;

  it.each([
    [civic('years: 96-00, label: Sixth'), /honda\.yaml.*two model years.*Honda\.Civic\[0\]/s],
    [civic('years: 2000-1996, label: Sixth'), /must not end before it starts/],
    [civic('years: 1996-2000, label: Sixth, platfrom: ek'), /platfrom/],
    [civic('years: 1996-2000'), /Civic\[0\]\.label/],
    ['Honda:\n  Civic: [\n', /honda\.yaml.*line 3/s],
  ])('is named: %j', (text, message) => {
    const folder = mkdtempSync(join(tmpdir(), 'generations-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'honda.yaml'), text);
    expect(() => readHistories(folder)).toThrow(message);
  });
});
