import { generationSchema, relatedWithin } from '@junkyard/contract';
import { describe, expect, it } from 'vitest';
import { loadCatalogue } from '../../src/catalogue';
import { generationsOf } from '../../src/generations';

const span = ({ year_from, year_to }) => `${year_from}-${year_to}`;
const inYear = (make, model, year) =>
  generationsOf(make, model).filter((one) => one.year_from <= year && year <= one.year_to);
const related = (make, model, from, to = from) => [
  ...new Set(
    relatedWithin(generationsOf(make, model), from, to).map((one) => `${one.make} ${one.model}`),
  ),
];

describe('generations', () => {
  it('gives a 1998 Civic the sixth', () => {
    expect(inYear('Honda', 'Civic', 1998).map((one) => generationSchema.parse(one))).toEqual([
      {
        label: '6th generation',
        codes: expect.arrayContaining(['EK']),
        year_from: 1996,
        year_to: 2000,
        related: [],
      },
    ]);
  });

  it.each([
    ['mazda', 'miata', 1991, ['1990-1997']],
    ['CHEVY', 'SILVERADO 1500 PICKUP', 2003, ['1999-2007']],
    ['Ford', 'f150', 2001, ['1997-2004']],
    ['BMW', '325i', 2003, ['1999-2006']],
    ['Dodge', 'Grand Caravan', 2003, ['2001-2007']],
    ['Ram', '1500', 2012, ['2009-2024']],
    ['Chevrolet', 'Prizm', 1995, ['1993-1997']],
    ['Chevrolet', 'Silverado 2500', 2014, ['2007-2014']],
    ['Chevrolet', 'Silverado 1500', 2014, ['2014-2019']],
    ['GMC', 'Yukon XL', 2000, ['2000-2006']],
    ['Mazda', 'MX-5 Miata', 1998, []],
  ])('of %s %s in %i are %j', (make, model, year, spans) => {
    expect(inYear(make, model, year).map(span)).toEqual(spans);
  });

  it.each([
    ['Chevrolet', 'Silverado', 2007, ['1999-2007', '2007-2013']],
    ['Ford', 'F-150', 2004, ['1997-2004', '2004-2008']],
    ['Volkswagen', 'Jetta', 2005, ['1999-2005', '2005-2010']],
  ])('of %s %s in the changeover year %i are both', (make, model, year, spans) => {
    expect(inYear(make, model, year).map(span)).toEqual(spans);
  });

  it('of a variant leave out those in which it was never sold', () => {
    expect(generationsOf('Lexus', 'ES 330').map(span)).toEqual(['2002-2006']);
  });

  it('of a family of unlike cars say which car each is', () => {
    expect(inYear('Chevrolet', 'Blazer', 1990).map(({ label }) => label)).toEqual([
      'K5 Blazer, 2nd generation',
      'S-10 Blazer, 1st generation',
    ]);
  });

  it.each([
    ['Honda', undefined],
    ['Honda', ''],
    ['Honda', 'Gigglemobile'],
    ['Yugo', 'GV'],
    ['constructor', '__proto__'],
  ])('of %s %s are not known', (make, model) => {
    expect(generationsOf(make, model)).toEqual([]);
  });
});

describe('related vehicles', () => {
  it('take a 2003 Silverado, widened to its generation, to a 2005 Sierra', () => {
    const [generation] = inYear('Chevrolet', 'Silverado', 2003);
    const catalogue = loadCatalogue();
    const sierra = catalogue.resolveListing({ model: 'SIERRA 1500 PICKUP', year: 2005 });
    const finding = relatedWithin([generation], generation.year_from, generation.year_to).filter(
      (one) => catalogue.matcher(one.make, one.model)(sierra.make, sierra.model),
    );
    expect(finding).toEqual([{ make: 'GMC', model: 'Sierra', year_from: 1999, year_to: 2007 }]);
  });

  it.each([
    ['Chevrolet', 'Silverado 1500', 2003, ['GMC Sierra 1500']],
    ['GMC', 'Sierra 2500', 2014, ['Chevrolet Silverado 2500', 'GMC Sierra 3500']],
    ['GMC', 'Sierra 1500', 1995, ['Chevrolet C/K 1500']],
    ['Ford', 'Crown Victoria', 2001, ['Lincoln Town Car', 'Mercury Grand Marquis']],
    ['Pontiac', 'Vibe', 2005, ['Toyota Corolla', 'Toyota Matrix']],
    ['Ford', 'Escape', 2005, ['Mazda Tribute', 'Mercury Mariner']],
    ['Ford', 'Escape', 2003, ['Mazda Tribute']],
    ['Ford', 'Escape', 2014, []],
    ['Oldsmobile', 'Bravada', 1993, ['Chevrolet S-10 Blazer', 'GMC S-15 Jimmy']],
    ['Honda', 'Accord', 2003, []],
  ])('of %s %s in %i are %j', (make, model, year, names) => {
    expect(related(make, model, year)).toEqual(names);
  });

  it('of a Tahoe include the Yukon and the Escalade', () => {
    expect(related('Chevrolet', 'Tahoe', 2003)).toEqual(
      expect.arrayContaining(['GMC Yukon', 'Cadillac Escalade']),
    );
  });

  it('keep a changeover year in which the twins changed together', () => {
    expect(related('Chevrolet', 'Silverado', 2007)).toEqual(['GMC Sierra']);
  });

  it('leave out a changeover year in which only one of them changed', () => {
    // The 2000 Escalade is still the old truck, which no 2001 to 2006 Tahoe is.
    const escalades = relatedWithin(generationsOf('Chevrolet', 'Tahoe'), 2000, 2006).filter(
      ({ model }) => model === 'Escalade',
    );
    expect(escalades.map(span)).toEqual(['2002-2006']);
    // A 2017 Compass may be the new one, which shares nothing with the Patriot.
    expect(related('Jeep', 'Patriot', 2016)).toEqual(['Jeep Compass']);
    expect(related('Jeep', 'Patriot', 2017)).toEqual([]);
    expect(related('Jeep', 'Compass', 2017, 2025)).toEqual([]);
  });
});
