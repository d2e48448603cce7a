import { button, cards, pick, shown } from './support/actions';
import { expect, test } from './support/fixtures';
import { keepCar } from './support/myCars';

test('My cars are checked in two taps and one search, edited, removed and restored', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await keepCar(page, '92 miata', 'Track car');
  await keepCar(page, 'tacoma');
  await page.reload();
  await button(page, 'Both cars').click();
  const paths = (await server.requests()).map(({ path }) => path);
  expect(paths.filter((path) => path.startsWith('/vehicles'))).toEqual([]);
  await button(page, 'Search').click();
  await expect(cards(page)).toHaveText([/2002 Toyota Tacoma/, /1992 Mazda/]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Searches left today: 4/5')).toBeVisible();

  await button(page, 'Edit My cars').click();
  await button(page, /^Edit Track car/).click();
  await pick(page, 'To year', '1997');
  await button(page, 'Save car').click();
  await button(page, 'Remove Track car').click();
  await expect(button(page, /^Edit Track car/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Track car/, /Tacoma/]);
  await expect(button(page, 'Track car: 1992–1997 Mazda MX-5 Miata')).toBeVisible();
});
