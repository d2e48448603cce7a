import { button, heading, openTab, shown } from '../support/actions';
import type { Tours } from './stage';

export const LOCATION_TOURS: Tours = {
  async 'the location'({ page, server, scene }) {
    const field = page.getByLabel('City, ZIP or postal code');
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
    await scene('not found, with damaged storage', shown(page, /could be opened/));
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
