import { loadCatalogue } from '../../src/catalogue';
import { createSuggester } from '../../src/suggest';

export const catalogue = loadCatalogue();

/** From counts keyed as "Make|Model". */
export const stockOf = (counts) =>
  Object.entries(counts).map(([name, count]) => {
    const [make, model] = name.split('|');
    return { make, model, count };
  });

export const suggest = createSuggester(
  catalogue,
  stockOf({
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
