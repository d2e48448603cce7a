import { button, heading, pick, radio, searchFor, shown, typedField } from '../support/actions';
import { YARD_A } from '../support/alerts';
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

  async 'the depth of the form'({ page, server, scene }) {
    await page.goto('/');
    await button(page, 'Engine, body, drive, color').click();
    await button(page, /^Engine code:/).click();
    await page.getByPlaceholder('Type to find').fill('d1');
    await scene('picker, engine codes', shown(page, 'Every code that starts with D1'));
    await button(page, 'Done').click();
    await typedField(page).fill('manual silver 2004 civic coupe door');
    await typedField(page).press('Enter');
    await page.getByRole('checkbox', { name: 'Coupe', checked: true }).scrollIntoViewIfNeeded();
    await scene('search, attributes', page.getByRole('checkbox', { name: 'Coupe' }));
    await button(page, /^Engine, body/).click();
    await typedField(page).fill('f150 tailgate');
    await button(page, 'Search').click();
    await scene('search, which did you mean', shown(page, 'Which did you mean?'));
    await server.setSwitches({ failure: '500', path: '/generations' });
    await button(page, /^Ford F-150/)
      .first()
      .click();
    await scene('search, no generations and no such body', shown(page, /not known to come in/));
    await button(page, 'Clear').click();
    await server.setSwitches({ failure: '500', path: '/attributes' });
    await page.reload();
    await typedField(page).fill('1HGEM2');
    await typedField(page).press('Enter');
    await button(page, /^Engine, body/).click();
    await scene('search, a VIN and no attributes', shown(page, "You're offline"));
  },

  async 'the pickers'({ page, server, scene }) {
    await server.addVehicles(YARD_A, [{ year: 2004, make: 'TRAILER', model: 'UTILITY' }]);
    const fail = await holdAnswers(page, '/makes');
    await page.goto('/');
    await button(page, /^Make:/).click();
    await scene('picker, loading', skeleton(page));
    await fail();
    await scene('picker, offline', shown(page, "You're offline"));
    await button(page, 'Retry').click();
    await scene('picker, makes', radio(page, /^Honda/));
    await page.getByPlaceholder('Type to find').fill('t');
    await scene('picker, other makes', shown(page, 'Other, as listed'));
    await page.getByPlaceholder('Type to find').fill('qqzzxx');
    await scene('picker, nothing found', heading(page, 'Nothing found'));
    await button(page, 'Done').click();
    await button(page, /^From year:/).click();
    await scene('picker, years', radio(page, 'Any year'));
  },
};
