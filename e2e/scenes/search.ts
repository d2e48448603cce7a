import {
  button,
  heading,
  openTab,
  pick,
  radio,
  searchFor,
  shown,
  typedField,
} from '../support/actions';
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

  async 'the location'({ page, server, scene }) {
    const field = page.getByLabel('City or postcode');
    await page.goto('/');
    await button(page, /^Set your location/).click();
    await scene('location, none', button(page, 'Use my location'));
    await button(page, 'Use my location').click();
    await scene('location, blocked', shown(page, 'Location is blocked'));
    await field.fill('qqzzxx');
    await scene('location, not found', heading(page, 'Place not found'));
    await server.setSwitches({ failure: '500', path: '/geocode' });
    await field.fill('sacra');
    await scene('location, offline', shown(page, "You're offline"));
    await server.setSwitches({});
    await button(page, 'Retry').click();
    await scene('location, places', button(page, 'Sacramento, CA'));
    await button(page, 'Sacramento, CA').click();
    await scene('location, radius', page.getByRole('slider'));
    await button(page, 'Done').click();
    await button(page, /^Yards:/).click();
    await button(page, /^All within my radius/).click();
    await scene('picker, yards', page.getByRole('checkbox', { name: /^River/, checked: true }));
    await button(page, 'Done').click();
    await button(page, /^Change location/).click();
    await field.fill('denver, co');
    await field.press('Enter');
    await scene('location, no yard in range', shown(page, /^No yard in range/));
  },

  async 'faults of the app itself'({ page, scene }) {
    await page.addInitScript(() => localStorage.setItem('alerts', '{"version":1,"da'));
    await page.goto('/no/such/page');
    await scene('not found, with damaged storage', shown(page, /could not be opened/));
    await button(page, 'Dismiss').click();
    await button(page, 'Go to Search').click();
    await openTab(page, 'Search');
    await page.evaluate(() => {
      Date.prototype.getFullYear = () => {
        throw new Error('A fault in drawing');
      };
    });
    await button(page, /^From year:/).click();
    await scene('recovery', button(page, 'Start again'));
  },
};
