import { fireEvent, screen } from '@testing-library/react-native';
import { labelPattern } from '../../../e2e/support/labels';

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(
    await screen.findByRole(role, { name: typeof name === 'string' ? labelPattern(name) : name }),
  );
}

export const openTab = (name: string) => press(name, 'tab');

/** Opens the picker with this label, and takes the option with exactly this name. */
export async function pick(field: string, option: string) {
  await press(new RegExp(`^${field}: `));
  fireEvent.changeText(await screen.findByPlaceholderText('Type to find'), option);
  await press(new RegExp(`^${option}(,|$)`), field === 'Yards' ? 'checkbox' : 'radio');
  if (field === 'Yards') await press('Done');
}
