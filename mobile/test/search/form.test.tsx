import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pick, press } from '../support/actions';
import { launchApp } from '../support/app';
import { YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();
const type = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Type a car or paste a VIN'), text);
const field = (name: string) => screen.findByRole('button', { name });
const requestsTo = async (route: string) =>
  (await server.requests()).filter(({ path }) => path === route);

beforeEach(() => launchApp());

test('the pickers find only the cars asked for, and a recent search fills them again', async () => {
  await pick('Make', 'Honda');
  await pick('Model', 'Civic');
  await pick('From year', '1998');
  await pick('To year', '2000');
  await pick('Yards', YARD_A);
  await press('Search');
  const cards = await screen.findAllByTestId('vehicle-card');
  expect(cards.map(({ props }) => parseInt(props.accessibilityLabel))).toEqual([1998, 2000]);
  await press('Back');
  await pick('Make', 'Ford');
  await field('Model: Any model');
  await press(/^1998–2000 Honda Civic/);
  expect(await field('Model: Civic')).toBeOnTheScreen();
});

test('years out of order are refused beside the fields, and nothing is sent', async () => {
  await pick('From year', '2004');
  await pick('To year', '1999');
  await screen.findByText('The first year (2004) is after the last year (1999).');
  await press('Search');
  expect(await requestsTo('/vehicles')).toEqual([]);
});

test('text left in the field is what is searched for', async () => {
  await pick('Make', 'Ford');
  type('92 miata');
  await press('Search');
  expect(await screen.findByTestId('vehicle-card')).toHaveTextContent(/1992 Mazda/);
});

test('Search shows that it waits for typed text, and drops it if the text is changed', async () => {
  await server.setSwitches({ path: '/suggest', delayMs: 1000 });
  type('92 miata');
  await press('Search');
  expect(await field('Search')).toBeBusy();
  type('98 civic');
  await screen.findByRole('button', { name: /^(1998 )?Honda Civic/ });
  await waitFor(async () => expect(await field('Search')).not.toBeBusy());
  expect(screen.getByDisplayValue('98 civic')).toBeOnTheScreen();
  expect(await requestsTo('/vehicles')).toEqual([]);
});

test('a chosen yard that has closed leaves the form, so no search is spent on it', async () => {
  const yard = { name: 'Cedar Flats', lat: 39, lng: -121 };
  await server.addYard(yard);
  await launchApp();
  await pick('Yards', yard.name);
  await server.addYard({ ...yard, active: false });
  await launchApp();
  await field('Yards: All yards');
  await press('Search');
  expect(await screen.findByText('143 vehicles')).toBeOnTheScreen();
});
