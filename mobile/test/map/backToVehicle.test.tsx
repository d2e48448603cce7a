import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { openResults } from '../support/search';
import { CIVICS } from '../support/seed';
import { withStandIn } from '../support/server';
import { layOut } from './openMap';

withStandIn();

test("from a car, the map shows its yard's matches and leads back", async () => {
  await openResults(CIVICS);
  await press(/^1998 Honda Civic, New, Red/);
  await press('Show on map');
  await layOut('map-page', 700);
  await layOut('map-header', 70);
  await press('Show 3 matches');
  expect(await screen.findByText('3 vehicles')).toBeOnTheScreen();
  await press('Back');
  await press('Back to car');
  expect(await screen.findByRole('heading', { name: '1998 Honda Civic' })).toBeOnTheScreen();
});
