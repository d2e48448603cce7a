import { suggestedVehicles, suggestionSchema } from '@junkyard/contract';
import { describe, expect, it } from 'vitest';
import { asAnswer, misreadPhrases, suggest } from './suggester';

/** Each row: the text, its first suggestion, and the words that it does not use. */
const reads = (rows) =>
  it.each(rows)('reads %j as %s', (text, answer, unused = '') => {
    const [first] = suggest(text);
    expect(asAnswer(first)).toBe(answer);
    expect(first.unused.join(' ')).toBe(unused);
  });

it.each(['phrases.txt', 'more-phrases.txt'])('reads the ads and posts of %s', (file) => {
  expect(misreadPhrases(file)).toEqual([]);
});

describe('a model that is spelled out', () => {
  reads([
    ['2004 tahoe ls 2wd', '2004 Chevrolet Tahoe drive=2WD', 'ls'],
    ['2001 odyssey ex 4 door', '2001 Honda Odyssey doors=4', 'ex'],
    ['2010 corolla s', '2010 Toyota Corolla', 's'],
    ['super duty f350 2006', '2006 Ford F-350'],
    ['2003 ranger edge', '2003 Ford Ranger', 'edge'],
    ['cavalier z24', 'Chevrolet Cavalier', 'z24'],
    ['camry 17 in wheels', 'Toyota Camry', '17 in wheels'],
    ['tahoe 20s', 'Chevrolet Tahoe', '20s'],
    ['camaro 10 bolt', 'Chevrolet Camaro', '10 bolt'],
    ['civic 98 valve cover', '1998 Honda Civic', 'valve cover'],
    ['door for a 90 accord', '1990 Honda Accord', 'door for a'],
    ['tacoma 6.5 bed', 'Toyota Tacoma', '6.5 bed'],
    ['f150 pilot bearing', 'Ford F-150', 'pilot bearing'],
    ['k1500', 'Chevrolet C/K 1500'],
    ['gl450', 'Mercedes-Benz GL-Class'],
    ['2001 330ci', '2001 BMW 330i'],
    ['1996 dodge 3/4 ton', '1996 Dodge Ram 2500'],
    ['2005 2500hd silverado', '2005 Chevrolet Silverado 2500', 'hd'],
  ]);

  it('is not offered first for a year in which it was not sold', () => {
    const [first, second] = suggest('1980 miata');
    expect(first).toMatchObject({ model: 'MX-5 Miata', year_from: null, unused: ['1980'] });
    expect(first.notes).toEqual(['No 1980 Mazda MX-5 Miata is known to have been sold.']);
    expect(second).toMatchObject({ model: 'MX-5 Miata', year_from: 1980 });
  });
});

describe('attributes', () => {
  reads([
    ['gray or silver accord coupe', 'Honda Accord color=Grey,Silver body=Coupe'],
    ['accord tan leather', 'Honda Accord', 'tan leather'],
    ['05 ram 4x4 2500', '2005 Dodge Ram 2500 drive=4WD'],
    ['5.3v8 tahoe', 'Chevrolet Tahoe engine_liters=5.3 cylinders=8'],
    ['caravan van', 'Dodge Caravan body=Minivan'],
    ['explorer hatch', 'Ford Explorer', 'hatch'],
    ['f150 crew cab', 'Ford F-150', 'crew cab'],
    ['f250 not diesel', 'Ford F-250', 'not diesel'],
    ['cx-5 door', 'Mazda CX-5', 'door'],
    ['any honda', 'Honda'],
    ['any 5.3', 'engine_liters=5.3'],
    ['any diesel truck', 'body=Pickup fuel=Diesel'],
    ['need a 4 door', 'doors=4', 'need a'],
  ]);

  it('says that yards do not list the transmission', () => {
    const notesOf = (text) => suggest(text)[0].notes;
    expect(notesOf('5 speed ranger')).toEqual(['Yards do not list the transmission.']);
    expect(notesOf('ranger manual')).toEqual(['Yards do not list the transmission.']);
    expect(notesOf('ranger manual mirror')).toEqual([]);
  });

  it('warns of an engine that the model never had, and offers the model without it', () => {
    const found = suggest('7.3 camry');
    expect(found.map(asAnswer)).toEqual(['Toyota Camry engine_liters=7.3', 'Toyota Camry']);
    expect(found[0].notes).toEqual(['No Toyota Camry is known to match "7.3".']);
  });
});

describe('engines', () => {
  reads([
    ['lq4', 'engine_code=LQ4'],
    ['1mzfe', 'engine_code=1MZ-FE'],
    ['honda d16', 'Honda engine_code=D16'],
    ['4.8 ls', 'engine_liters=4.8 cylinders=8'],
    ['6.0 ls', 'engine_liters=6 cylinders=8 fuel=Gasoline'],
    ['6.0 power stroke', 'Ford engine_liters=6 fuel=Diesel'],
    ['duramax', 'Chevrolet fuel=Diesel + GMC fuel=Diesel'],
    ['durango 5.7 hemi', 'Dodge Durango engine_liters=5.7 cylinders=8'],
    ['ford 302', 'Ford engine_liters=5 cylinders=8'],
    [
      '350 engine',
      'Chevrolet engine_liters=5.7 cylinders=8 + GMC engine_liters=5.7 cylinders=8',
      'engine',
    ],
    ['ford 350', 'Ford F-350'],
    ['chevy k20', 'Chevrolet C/K 20'],
  ]);
});

describe('generations', () => {
  reads([
    ['e39', '1997-2003 BMW 5 Series'],
    ['e46 m3', '1999-2006 BMW M3'],
    ['mkiv jetta', '1999-2005 Volkswagen Jetta'],
    ['tj', '1997-2006 Jeep Wrangler'],
    ['jeep xj', '1984-2001 Jeep Cherokee'],
    ['jaguar xj', 'Jaguar XJ'],
    ['gmt800 yukon', '2000-2006 GMC Yukon'],
    ['obs ford', '1992-1997 Ford F-Series'],
    ['panther town car', '1981-2011 Lincoln Town Car'],
    ['new edge', '1999-2004 Ford Mustang'],
    ['2002 e46', '2002 BMW 3 Series'],
    ['third gen camaro', '1982-1992 Chevrolet Camaro'],
    ['3rd gen camar', '1982-1992 Chevrolet Camaro'],
    ['gen 3 camry', '1992-1996 Toyota Camry'],
    ['3rd gen cummins', '2002-2009 Dodge Ram fuel=Diesel'],
    ['accord cd player', 'Honda Accord', 'cd player'],
  ]);

  it('offers each vehicle that a bare code may mean', () => {
    expect(suggest('xj').slice(0, 2).map(asAnswer)).toEqual([
      '1984-2001 Jeep Cherokee',
      'Jaguar XJ',
    ]);
  });
});

describe('several vehicles', () => {
  reads([
    ['02 accord; 96-00 civic', '2002 Honda Accord + 1996-2000 Honda Civic'],
    ['red civic and 2003 accord coupe', 'Honda Civic color=Red + 2003 Honda Accord body=Coupe'],
    ['2003 tahoe or yukon', '2003 Chevrolet Tahoe + 2003 GMC Yukon'],
    ['98 civic, miata', '1998 Honda Civic + Mazda MX-5 Miata'],
    ['98 civic 03 camry', '1998 Honda Civic + 2003 Toyota Camry'],
    ['f150/250', 'Ford F-150 + Ford F-250'],
    ['chevy/gmc 1500 01-06', '2001-2006 Chevrolet Silverado 1500 + 2001-2006 GMC Sierra 1500'],
    ['mk4 or mk5 jetta', '1999-2005 Volkswagen Jetta + 2005-2010 Volkswagen Jetta'],
    ['98 civic, any 5.3', '1998 Honda Civic + engine_liters=5.3'],
    ['powerstroke or cummins', 'Ford fuel=Diesel + Dodge fuel=Diesel'],
    ['2006 ram, cummins', '2006 Dodge Ram fuel=Diesel'],
    ['5.3 tahoe, 98 civic', 'Chevrolet Tahoe engine_liters=5.3 + 1998 Honda Civic'],
    ['5.3 tahoe or 98 civic', 'Chevrolet Tahoe engine_liters=5.3 + 1998 Honda Civic'],
    ['red tahoe, civic', 'Chevrolet Tahoe color=Red + Honda Civic'],
    ['civic or fit', 'Honda Civic + Honda Fit'],
    ['honda, civic, 2004, silver', '2004 Honda Civic color=Silver'],
    ['camry le or se', 'Toyota Camry', 'le or se'],
    ['door and fender, town and country', 'Chrysler Town & Country', 'door and fender'],
  ]);

  it('repeats the first and what all share, for an app that knows only one', () => {
    const first = suggestionSchema.parse(suggest('5.3 tahoe or yukon')[0]);
    expect(first).toMatchObject({ make: 'Chevrolet', model: 'Tahoe', engine_liters: '5.3' });
    expect(suggestedVehicles(first)).toMatchObject([
      { model: 'Tahoe', year_from: null, attributes: { engine_liters: [5.3] } },
      { model: 'Yukon', year_from: null, attributes: { engine_liters: [5.3] } },
    ]);
  });

  it('says so when there are more than five', () => {
    const [first] = suggest('civic, accord, camry, corolla, altima, sentra');
    expect(first.any_of).toHaveLength(5);
    expect(first).toMatchObject({
      unused: ['sentra'],
      notes: ['A search holds up to 5 vehicles.'],
    });
  });
});

describe('confidence', () => {
  const isConfident = (text) => suggest(text)[0].confident;

  it.each(['98 civic door', 'hnda acord', '5.3', 'honda', 'neon', 'ram', 'zj', '2014 spark'])(
    'is there for %j',
    (text) => expect(isConfident(text)).toBe(true),
  );

  it.each([
    'xj',
    'ex',
    'cam',
    'olds 98',
    'chevy 2500',
    '2004 2500',
    'honda camry',
    'honda xyzzy',
    'civic accord',
    '98 or 03 civic',
    '1980 miata',
    'civic 2jz',
    '7.3 camry',
    '9th gen miata',
    '98 civic, xj',
    '98 z71 ext cab',
    '2005 lariat 4x4',
  ])('is lacking for %j', (text) => expect(isConfident(text)).toBe(false));
});
