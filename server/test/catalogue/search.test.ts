import { describe, expect, it } from 'vitest';
import { AliasError, loadCatalogue } from '../../src/catalogue';

const catalogue = loadCatalogue();

function found(listed, query, using = catalogue) {
  const [make, model, year] = listed.split('|');
  const stored = using.resolveListing({ make, model, year: Number(year) });
  return using.matcher(...query.split('|'))(stored.make, stored.model);
}

describe('a search', () => {
  it.each([
    ['GMC|SIERRA 2500 HD|2004', 'GMC|Sierra', 'exact'],
    ['GMC|SIERRA 2500 HD|2004', 'gmc|sierra 2500', 'exact'],
    ['GMC|SIERRA|2004', 'GMC|Sierra 2500', 'family'],
    ['GMC|SIERRA 1500|2004', 'GMC|Sierra 2500', null],
    ['BMW|5 SERIES|2003', 'BMW|530i', 'family'],
    ['BMW|525XI|2006', 'bmw|5-series', 'exact'],
    ['MERCEDES|E55 AMG|2003', 'Mercedes|E320', null],
    ['MAZDA|MX5|1993', 'Mazda|Miata', 'exact'],
    ['CHEVROLET|TAHOE|2003', 'chevy|taho', 'exact'],
    ['HONDA|CIVIC|1998', '|civic', 'exact'],
    ['HONDA|CIVIC|1998', '', 'exact'],
    ['DODGE|RAM 2500|2004', 'Ram|2500', 'exact'],
    ['RAM|2500|2014', 'Dodge|Ram', 'exact'],
    ['GEO|METRO|1994', 'Chevrolet|Metro', 'exact'],
    ['DATSUN|240Z|1972', 'Nissan|240Z', 'exact'],
    ['|S10/S15/SONOMA|1995', 'GMC|Sonoma', 'family'],
    ['|S10/S15/SONOMA|1995', 'Chevrolet|S-10', 'family'],
    ['CHEVROLET|SILVERADO|1995', 'Chevrolet|C/K 1500', 'family'],
    ['CHEVROLET|SILVERADO|1995', 'Chevrolet|Silverado', 'family'],
    ['TOYOTA|Hi Ace|2000', 'toyota|HIACE', 'exact'],
    ['NISSAN|Van / Vanette|1988', 'Nissan|Van / Vanette', 'exact'],
    ['TOYOTA|HIACE|2000', 'Honda|HIACE', null],
    ['POLARIS|RANGER|2010', 'polaris|ranger', 'exact'],
    ['POLARIS|RANGER|2010', 'Ford|Ranger', null],
    ['FORD||2000', 'Ford|Unknown', 'exact'],
    ['FORD||2000', 'Ford|Taurus', null],
  ])('finds %s by %s: %s', (listed, query, match) => {
    expect(found(listed, query)).toBe(match);
  });

  it.each([
    ['RAM|1500|2014', 'Dodge', 'exact'],
    ['DODGE|RAM 1500|2004', 'Ram', 'exact'],
    ['DODGE|NEON|2001', 'Ram', null],
    ['DODGE|NEON|2001', 'Chrysler', null],
    ['DATSUN|510|1972', 'Nissan', 'exact'],
    ['NISSAN|MAXIMA|2005', 'Datsun', null],
    ['VOLKSWAGEN|PHANTASM|2005', 'vw', 'exact'],
    ['||2005', 'Unknown', 'exact'],
    ['FORD|FOCUS|2005', 'Unknown', null],
  ])('finds %s by the make %s: %s', (listed, query, match) => {
    expect(found(listed, query)).toBe(match);
  });

  it.each([
    ['Jeep', 'Cherokee', 'Grand Cherokee'],
    ['Jeep', 'Wagoneer', 'Grand Wagoneer'],
    ['Dodge', 'Ram', 'Rampage'],
    ['Dodge', 'Ram', 'Ram Van'],
    ['Dodge', 'Ram', 'Ram 50'],
    ['Dodge', 'Charger', 'Ramcharger'],
    ['Chevrolet', 'Blazer', 'TrailBlazer'],
    ['Chevrolet', 'S-10', 'S-10 Blazer'],
    ['Ford', 'Transit', 'Transit Connect'],
    ['Ford', 'Taurus', 'Taurus X'],
    ['Ford', 'Bronco', 'Bronco II'],
    ['Ford', 'F-150', 'E-150'],
    ['Land Rover', 'Range Rover', 'Range Rover Sport'],
    ['Mazda', 'CX-3', 'CX-30'],
    ['Saab', '900', '9000'],
    ['Toyota', 'Prius', 'Prius c'],
  ])('keeps the %s %s and %s apart', (make, one, other) => {
    expect(catalogue.matcher(make, one)(make, one)).toBe('exact');
    expect(catalogue.matcher(make, one)(make, other)).toBeNull();
    expect(catalogue.matcher(make, other)(make, one)).toBeNull();
  });

  it.each([
    ['vw', 'bug', { make: 'Volkswagen', model: 'Beetle', recognised: true }],
    ['chevy', null, { make: 'Chevrolet', model: null, recognised: true }],
    ['Toyota', 'Hiace', { make: 'Toyota', model: 'Hiace', recognised: false }],
    ['Polaris', null, { make: 'Polaris', model: null, recognised: false }],
  ])('names %s %s', (make, model, names) => {
    expect(catalogue.resolveSearch(make, model)).toEqual(names);
  });
});

describe('the pickers', () => {
  const inventory = [
    { make: 'Dodge', model: 'Ram 1500', count: 4 },
    { make: 'Dodge', model: 'Ram', count: 2 },
    { make: 'Ram', model: '2500', count: 1 },
    { make: 'Dodge / Plymouth', model: 'Neon', count: 8 },
    { make: 'Dodge', model: 'ZEO', count: 16 },
    { make: 'Dodge', model: 'Zeo', count: 32 },
    { make: 'POLARIS', model: 'RANGER', count: 64 },
  ];
  const asText = (names) => names.map(({ name, count }) => `${name} ${count}`);

  it('count each make as a search for it does, with names as listed last', () => {
    expect(asText(catalogue.countMakes(inventory))).toEqual([
      'Dodge 63',
      'Plymouth 8',
      'Ram 7',
      'POLARIS 64',
    ]);
  });

  it("count a variant with its family's cars, and one name once", () => {
    expect(asText(catalogue.countModels('dodge', inventory))).toEqual([
      'Neon 8',
      'Ram 7',
      'Ram 1500 6',
      'Ram 2500 3',
      'ZEO 48',
    ]);
  });

  it('offer what no yard lists only when asked', () => {
    expect(asText(catalogue.countMakes(inventory, true))).toContain('Saab 0');
    expect(asText(catalogue.countModels('Dodge', inventory, true))).toContain('Viper 0');
  });

  it("mark the names that are in a yard's own words, and give the others their aliases", () => {
    const makes = catalogue.countMakes(inventory, true);
    expect(makes.filter(({ in_catalogue }) => !in_catalogue)).toEqual([
      { name: 'POLARIS', count: 64, in_catalogue: false, aliases: [] },
    ]);
    expect(makes.find(({ aliases }) => aliases.includes('Chevy')).name).toBe('Chevrolet');
    expect(makes.find(({ aliases }) => aliases.includes('VW')).name).toBe('Volkswagen');
    const hondas = catalogue.countModels(
      'Honda',
      [{ make: 'Honda', model: '626', count: 1 }],
      true,
    );
    expect(hondas.at(-1)).toMatchObject({ name: '626', in_catalogue: false });
  });
});

describe("an operator's alias", () => {
  const alias = (listedMake, listedModel, make, model) => ({
    listedMake,
    listedModel,
    make,
    model,
  });
  const taught = loadCatalogue([
    alias('CHEVY', 'BIG RIG', 'Chevrolet', 'Silverado 3500'),
    alias('', 'COP CAR', 'Ford', 'Crown Victoria'),
    alias('BOWTIE', '', 'Chevrolet', ''),
    alias('FORD', 'EXP', 'Ford', 'Explorer'),
  ]);

  it.each([
    ['CHEVROLET|big-rig|2005', 'Chevrolet|Silverado 3500'],
    ['|CHEVY BIG RIG|2005', 'Chevrolet|Silverado 3500'],
    ['BOWTIE|BIG RIG|2005', 'Chevrolet|Silverado 3500'],
    ['BOWTIE|TAHOE|2005', 'Chevrolet|Tahoe'],
    ['FORD|COP CAR|2005', 'Ford|Crown Victoria'],
    ['FORD|EXP|2005', 'Ford|Explorer'],
    ['FORD|CROWN VICTORIA|2005', 'Ford|cop car'],
  ])('lets %s be found by %s', (listed, query) => {
    expect(found(listed, query)).toBeNull();
    expect(found(listed, query, taught)).toBe('exact');
  });

  it('leaves other makes alone', () => {
    expect(taught.resolveListing({ make: 'FORD', model: 'BIG RIG' }).recognised).toBe(false);
  });

  it("is stored with the catalogue's names", () => {
    expect(catalogue.checkAlias(alias('', 'X1', 'chevy', 's10'))).toEqual(
      alias('', 'X1', 'Chevrolet', 'S-10'),
    );
  });

  it.each([
    [alias('', 'X', 'Acme', 'Rocket'), 'no make "Acme"'],
    [alias('', 'X', 'Ford', 'Rocket'), 'no Ford model "Rocket"'],
    [alias('', 'X', 'Ford', ''), 'both'],
    [alias('', '', 'Ford', ''), 'as the yard lists it'],
  ])('is refused with the reason: %j', (bad, reason) => {
    expect(() => catalogue.checkAlias(bad)).toThrow(AliasError);
    expect(() => catalogue.checkAlias(bad)).toThrow(reason);
  });
});
