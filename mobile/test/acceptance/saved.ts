import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { launchApp, setOnline } from '../support/app';
import { phone } from '../support/fakes/phone';
import { YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';

const card = (year: number) => screen.getByLabelText(new RegExp(`^${year} Honda Civic`));
const listedYears = () =>
  screen.queryAllByTestId('vehicle-card').map(({ props }) => parseInt(props.accessibilityLabel));

/** The gesture is measured natively, so this starts where the library reports a full swipe. */
const swipeLeft = (year: number) =>
  act(async () => fireEvent(card(year), 'swipeableWillOpen', 'left'));

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export function savedChecks() {
  const server = withStandIn();
  afterEach(() => jest.useRealTimers());

  /** Bookmarks a Civic of each year from its details, then opens Saved in a new process. */
  async function bookmark(...years: number[]) {
    const cars = years.map((year) => ({ year, make: 'Honda', model: 'Civic', row_label: '77' }));
    const ids = await server.addVehicles(YARD_A, cars);
    for (const id of ids) {
      await launchApp(`/vehicle/${id}`);
      await screen.findAllByText(YARD_A);
      await press('Bookmark this car');
      await screen.findByRole('button', { name: 'Remove bookmark' });
    }
    await launchApp('/saved');
    await screen.findAllByTestId('vehicle-card');
    return ids;
  }

  test('7. a swipe removes a bookmark, and Undo restores it within 5 s but no later', async () => {
    await bookmark(1991);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
    await swipeLeft(1991);
    expect(listedYears()).toEqual([]);
    await wait(4_999);
    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
    expect(listedYears()).toEqual([1991]);

    await swipeLeft(1991);
    await wait(5_000);
    expect(screen.queryAllByText('Undo')).toHaveLength(0);
    expect(listedYears()).toEqual([]);
  });

  test('one Undo takes back several quick swipes, each to its place', async () => {
    await bookmark(1991, 1992, 1993);
    await swipeLeft(1993);
    await swipeLeft(1991);
    expect(listedYears()).toEqual([1992]);
    expect(screen.getByText('2 bookmarks removed')).toBeOnTheScreen();
    await press('Undo');
    expect(listedYears()).toEqual([1993, 1992, 1991]);
  });

  test('a car that left its yard stays saved, as "No longer listed"', async () => {
    const [gone] = await bookmark(1991, 1992);
    await server.removeVehicle(gone);
    await launchApp('/saved');
    await screen.findByText('No longer listed in that row');
    expect(card(1991)).toHaveTextContent(/No longer listed/);
    expect(card(1992)).not.toHaveTextContent(/No longer listed/);
  });

  test('a launch with a signal is enough to keep Saved current for when there is none', async () => {
    const [gone] = await bookmark(1991);
    await server.removeVehicle(gone);
    await launchApp('/');
    await waitFor(() => expect(phone.storage.get('saved')).toContain('"listed":false'));
    await setOnline(false);
    await launchApp('/saved');
    expect(await screen.findByText(/^No longer listed/)).toBeOnTheScreen();
  });

  test("a saved car's details open with no signal", async () => {
    await bookmark(1991);
    await setOnline(false);
    await launchApp('/saved');
    await press(/^1991 Honda Civic/);
    await screen.findByRole('button', { name: 'Remove bookmark' });
    expect(screen.getByText('Row 77')).toBeOnTheScreen();
    expect(screen.queryAllByText('No longer listed')).toHaveLength(0);
  });
}
