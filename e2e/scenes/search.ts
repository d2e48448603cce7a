import { button, heading, pick, radio, searchFor, shown, typedField } from '../support/actions';
import { holdAnswers, skeleton, type Tours } from './stage';

export const SEARCH_TOURS: Tours = {
  async 'the search form'({ page, server, scene }) {
    await page.goto('/');
    await scene('search, blank', button(page, 'Make: Any make'));
    await typedField(page).fill('qqzzxx');
    await scene('search, unknown name', page.getByRole('alert'));
    await typedField(page).fill('03 silverado');
    await scene('search, suggestions', button(page, /Silverado/).first());
    await typedField(page).press('Enter');
    await page.getByRole('switch').click();
    await scene('search, generations', page.getByRole('switch', { checked: true }));
    await pick(page, 'From year', '2005');
    await scene('search, reversed years', page.getByRole('alert'));
    await button(page, 'Clear').click();
    await searchFor(page, '96-00 civic');
    await button(page, 'Back').click();
    await scene('search, recent searches', heading(page, 'Recent searches'));
    await server.setSwitches({ failure: '500', path: '/vehicles' });
    await button(page, 'Search').click();
    await scene('search, offline', shown(page, "You're offline"));
  },

  async 'the pickers'({ page, scene }) {
    const fail = await holdAnswers(page, '/makes');
    await page.goto('/');
    await button(page, /^Make:/).click();
    await scene('picker, loading', skeleton(page));
    await fail();
    await scene('picker, offline', shown(page, "You're offline"));
    await button(page, 'Retry').click();
    await scene('picker, makes', radio(page, /^Honda/));
    await page.getByPlaceholder('Type to find').fill('qqzzxx');
    await scene('picker, nothing found', heading(page, 'Nothing found'));
    await button(page, 'Done').click();
    await button(page, /^From year:/).click();
    await scene('picker, years', radio(page, 'Any year'));
  },
};
