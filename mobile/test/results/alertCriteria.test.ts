import { criteriaFor } from '@/utils/search/criteria';
import { NO_FILTERS } from '@/utils/results/filters';
import { alertCriteria } from '@/utils/results/alertCriteria';

const silverado = criteriaFor({ make: 'Chevrolet', model: 'Silverado', related: true });
const home = { lat: 45, lng: -93 };
const yards = [
  { id: 'far', lat: 47, lng: -93 },
  { id: 'near', lat: 45.1, lng: -93 },
];

test('an alert from a list watches the yards in its range', () => {
  const filters = { ...NO_FILTERS, max_distance: 80 };
  expect(alertCriteria(silverado, filters, home, yards)).toEqual({
    ...silverado,
    yard_ids: ['near'],
  });
});

test('an alert from a list that hides related cars does not watch them', () => {
  const filters = { ...NO_FILTERS, hide_related: true };
  expect(alertCriteria(silverado, filters, null, yards).vehicles[0].related).toBe(false);
});
