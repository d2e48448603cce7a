import { fireEvent, screen } from '@testing-library/react-native';

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const openTab = (name: string) => press(name, 'tab');

/** Opens the picker with this label, and takes the option with exactly this name. */
export async function pick(label: string, option: string) {
  await press(new RegExp(`^${label}:`));
  fireEvent.changeText(await screen.findByPlaceholderText('Type to find'), option);
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${option}(,|$)`)));
  if (label === 'Yards') await press('Done');
}

/** Fills in the Search form from text such as "96-00 civic". */
export async function typeSearch(text: string) {
  const field = await screen.findByLabelText('Type a car or paste a VIN');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
  await screen.findByRole('button', { name: 'Clear' });
}

/** Runs a search from the Search tab, and waits for its cards. */
export async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Type a car or paste a VIN'), text);
  await press('Search');
  return screen.findAllByTestId('vehicle-card');
}
