import { button, cards, heading, openTab, radio, searchFor, shown } from '../support/actions';
import { openMapAt } from '../support/map';
import { holdAnswers, skeleton, type Tours } from './stage';

export const MAP_TOURS: Tours = {
  async 'the map with no location'({ page, scene }) {
    const fail = await holdAnswers(page, '/vehicles/counts');
    await page.goto('/map');
    await scene('map, loading', skeleton(page));
    await fail();
    await scene('map, offline', heading(page, "You're offline"));
    await button(page, 'Retry').click();
    await scene('map, no location', button(page, /^Pin: /).first());
  },

  async 'a server with no yards'({ page, scene }) {
    await page.route('**/yards*', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), items: [] } });
    });
    await page.goto('/map');
    await scene('map, no yards', heading(page, 'No yards yet'));
  },

  async 'the map and a yard'({ page, scene }) {
    await openMapAt(page, 'Modesto, CA', 25);
    await scene('map, none in range', button(page, 'Widen to 30 mi'));
    await page.getByRole('slider').press('End');
    await scene('map', shown(page, /^5 yards/));
    await button(page, /^Twin Gates Trucks/).click();
    await scene('map, yard card', button(page, 'View inventory').first());
    await button(page, 'View inventory').first().click();
    await scene('inventory', button(page, 'Choose a make'));
    await button(page, 'Choose a make').click();
    await scene('inventory, makes', radio(page, /^Ford/));
    await radio(page, /, 1 car$/)
      .first()
      .click();
    await scene('inventory, one make', button(page, 'Choose a model'));
  },

  async 'the map of a search'({ page, scene }) {
    await openMapAt(page, 'Sacramento, CA');
    await openTab(page, 'Search');
    await searchFor(page, '96-00 civic');
    await cards(page).first().click();
    await button(page, 'Show on map').click();
    await button(page, 'Back to car').waitFor();
    await scene('map, yard card with matches', button(page, 'Show 3 matches'));
    await button(page, 'Back to the list of yards').click();
    await page.context().setOffline(true);
    await scene('map, connection lost', shown(page, "You're offline"));
  },
};
