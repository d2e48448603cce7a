import { button, heading, typedField } from '../support/actions';
import { keepCar } from '../support/myCars';
import type { Tours } from './stage';

export const MY_CAR_TOURS: Tours = {
  async 'My cars'({ page, scene }) {
    await page.goto('/my-cars');
    await scene('my cars, none', heading(page, 'No cars kept'));
    await button(page, 'Add a car').click();
    await button(page, 'Save car').click();
    await scene('my cars, editor', page.getByRole('alert'));
    await page.goto('/');
    await keepCar(page, 'silver 04 civic coupe', 'Daily');
    await keepCar(page, '99-06 silverado 4x4');
    await button(page, 'Both cars').click();
    await scene('search, my cars', button(page, /^Daily: /));
    await button(page, 'Search').click();
    await button(page, 'By yard').click();
    await page.waitForFunction(() => JSON.parse(localStorage.getItem('searches')).data.yard_view);
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await scene('search, offline with a list by yard', button(page, 'Open your last list by yard'));
    await page.context().setOffline(false);
    await button(page, 'Add another vehicle').click();
    await scene('search, another vehicle', button(page, 'Another vehicle'));
    await button(page, 'Edit My cars').click();
    await scene('my cars, list', button(page, 'Remove Daily'));
    await button(page, 'Back').click();
    await button(page, 'Clear').click();
    for (const model of ['miata', 'tacoma', 'outback', 'prius', 'f150']) await keepCar(page, model);
    await typedField(page).fill('civic, accord, camry, altima, taurus');
    await typedField(page).press('Enter');
    await scene('search, seven cars and five vehicles', button(page, 'Ford Taurus'));
  },
};
