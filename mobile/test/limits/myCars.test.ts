import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';
import { SACRAMENTO, storeLocation } from '../map/openMap';
import { openTab, press } from '../support/actions';
import { launchApp, returnToForeground } from '../support/app';
import { startProcess, withWorld } from './world';

const world = withWorld();

test('with no search left, no screen asks about My cars, and searching them opens the Paywall', async () => {
  const app = await startProcess();
  await app.searches(5);
  for (const [kept_at, make] of ['Mazda', 'Toyota'].entries()) {
    const car = { id: make, name: '', choice: { ...ANY_VEHICLE, make }, kept_at };
    require('@/store/myCars/myCarStore').saveMyCar(car);
  }
  await app.settle();

  storeLocation(SACRAMENTO);
  await launchApp();
  await press('Both cars');
  await returnToForeground();
  await openTab('Map');
  await waitFor(async () =>
    expect((await world.server.requests()).map(({ path }) => path)).toContain('/vehicles/counts'),
  );
  act(() => router.push('/my-cars/Mazda'));
  await screen.findByLabelText('Save car');
  await press('Back');
  await openTab('Search');
  await press('Search');
  await screen.findByText("You've used today's 5 searches");

  const asked = (await world.server.requests()).filter(({ path }) => path.startsWith('/vehicles'));
  expect(JSON.stringify(asked.map(({ query }) => query))).not.toMatch(/Mazda|Toyota/);
});
