import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { catalogueData } from '../../src/catalogue/data/loaded';
import { yearsOff } from '../../src/catalogue/data/entries';
import { readMakeFiles } from '../../src/catalogue/data/makeFiles';

const catalogue = loadCatalogue();
const models = catalogueData().makes.flatMap((make) => make.models);

function read(text) {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'acme.yaml'), text);
  return readMakeFiles(folder);
}

describe('the shipped catalogue', () => {
  it('gives every name back as it is', () => {
    const changed = models.filter(({ make, name }) => {
      const names = catalogue.resolveSearch(make.name, name);
      return names.make !== make.name || names.model !== name;
    });
    expect(models.length).toBeGreaterThan(1500);
    expect(changed.map(({ name }) => name)).toEqual([]);
  });

  it('finds a model listed under each of its spellings, in some year of its own', () => {
    const lost = models.flatMap(({ make, name, also, editions, years }) =>
      [name, ...also, ...editions]
        .filter((model) =>
          years
            .flatMap(({ from, to }) => [from, to])
            .every((year) => {
              const stored = catalogue.resolveListing({ make: make.name, model, year });
              return !catalogue.matcher(make.name, name)(stored.make, stored.model);
            }),
        )
        .map((spelling) => `${make.name} ${name}: ${spelling}`),
    );
    expect(lost).toEqual([]);
  });

  const lastYear = ({ years }) => years.at(-1).to;
  const isFound = ({ make, name }, listing) => {
    const stored = catalogue.resolveListing(listing);
    return catalogue.matcher(make.name, name)(stored.make, stored.model) !== null;
  };

  it('finds a model whose whole name is under the make, with a code as the model', () => {
    const lost = models.filter((model) => {
      const make = `${model.make.name} ${model.name}`;
      const code = model.name.replace(/[^a-z\d]/gi, '').slice(0, 9);
      return !isFound(model, { make, model: code, year: lastYear(model) });
    });
    expect(lost.map(({ name }) => name)).toEqual([]);
  });

  it('finds both of two variants whose numbers share a name', () => {
    const lost = models.flatMap(({ make, variants }) =>
      variants.slice(1).flatMap((second, index) => {
        const first = variants[index];
        const [, stem, number] = /^(\D+)(\d+)$/.exec(second.name) ?? [];
        const year = Math.min(lastYear(first), lastYear(second));
        const isPair = [first, second].every(
          (each) => each.name.replace(/\d+$/, '') === stem && yearsOff(each, year) === 0,
        );
        const listing = { make: make.name, model: `${first.name}/${number}`, year };
        return isPair && !(isFound(first, listing) && isFound(second, listing)) ? listing : [];
      }),
    );
    expect(lost).toEqual([]);
  });

  it("takes no model's name for a make's when another model stands beside it", () => {
    const taken = models
      .filter(({ make, name }) => /^[a-z]{5,}$/i.test(name) && !make.name.startsWith(name))
      .filter((model) =>
        isFound(model, { make: model.name, model: 'Zyxo', year: lastYear(model) }),
      );
    expect(taken.map(({ name }) => name)).toEqual([]);
  });

  it("lists a make's models with their family and years", () => {
    expect(catalogue.models('chevy')).toContainEqual({
      name: 'S-10 Blazer',
      family: 'Blazer',
      years: [{ from: 1983, to: 2005 }],
    });
  });
});

describe('a make file', () => {
  it("takes numbers as names, and gives a family its variants' years", () => {
    const [acme] = read('Acme:\n  models:\n    R: { variants: { 10: 1990-1995, 20: 1996 } }').makes;
    expect(acme.models.map(({ name }) => name)).toEqual(['R', '10', '20']);
    expect(acme.models[0].years).toEqual([{ from: 1990, to: 1996 }]);
  });

  it.each([
    ['{ Rocket: 90-95 }', /acme\.yaml[^]*write years as[^]*Rocket/],
    ['{ Rocket: 1995-1990 }', /first year is after the last/],
    ['{ Rocket: { years: 1990, alias: [R] } }', /alias/],
    ['{ Rocket: { also: [R] } }', /give years or variants/],
    ['{ Rocket: { years: 1990, sameAs: Acme Sled } }', /refers to Acme Sled/],
    ['{ Rocket: { variants: { Rocket: 1990 } } }', /lists Acme Rocket twice/],
    ['{ Rocket: [', /acme\.yaml/],
  ])('with the models %s is refused with the cause', (text, cause) => {
    expect(() => read(`Acme:\n  models: ${text}`)).toThrow(cause);
  });
});
