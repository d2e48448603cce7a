import {
  button,
  heading,
  cards,
  openTab,
  radio,
  searchFor,
  setLocation,
  shown,
} from '../support/actions';
import { checkbox, searchForSeveral } from '../support/results';
import { CIVIC, YARD_A } from '../support/alerts';
import { holdAnswers, skeleton, type Tours } from './stage';

export const RESULT_TOURS: Tours = {
  async results({ page, server, scene }) {
    await page.goto('/');
    await searchFor(page, '96-00 civic');
    await scene('results, no location', shown(page, '4 new'));
    await button(page, 'Filters').click();
    await scene('filters, no location', shown(page, /need a location/));
    await setLocation(page, 'Sacramento, CA');
    await checkbox(page, /^Red/).click();
    await radio(page, 'Nearest first').click();
    await scene('filters', button(page, 'Show 2 vehicles'));
    await button(page, 'Show 2 vehicles').click();
    await scene('results, filtered', button(page, 'Remove filter: Red'));
    await button(page, 'Date added').click();
    await scene('added within', radio(page, /^1 day/));
    const fail = await holdAnswers(page, '/vehicles');
    await radio(page, /^1 day/).click();
    await scene('results, loading', skeleton(page));
    await fail();
    await scene('results, offline', heading(page, "You're offline"));
    await server.setSwitches({ failure: 'malformed', path: '/vehicles' });
    await button(page, 'Retry').click();
    await scene('results, error', heading(page, 'Something went wrong'));
    await server.setSwitches({});
    await button(page, 'Retry').click();
    await cards(page).first().waitFor();
    await server.addVehicles(YARD_A, [{ ...CIVIC, color: 'Red' }]);
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await scene('results, changed', button(page, 'Update'));
    await button(page, 'Back').click();
    await button(page, 'Search').click();
    await scene('results, repeated', shown(page, /1 since your last search/));
  },

  async 'a part hunt'({ page, scene }) {
    await page.goto('/');
    await searchFor(page, '96-00 civic');
    await button(page, 'Filters').click();
    await checkbox(page, /^Coupe/).click();
    await scene('filters, attributes', button(page, 'Show 6 vehicles'));
    await button(page, 'Show 6 vehicles').click();
    await scene('results, unknown included', button(page, 'Hide them'));
    await cards(page).filter({ hasText: 'Body not known' }).filter({ hasText: 'Row 15' }).click();
    await scene('detail, unknown and leaving', shown(page, /^Day 30/));
    await button(page, 'Back').click();
    await button(page, 'Hide them').click();
    await scene('results, unknown left out', button(page, 'Show them'));
  },

  async 'several cars and their yards'({ page, scene }) {
    await page.goto('/');
    await setLocation(page, 'Sacramento, CA');
    await searchForSeveral(page);
    await scene('results, several', checkbox(page, /^Civic · /));
    await button(page, 'Create alert').click();
    await scene('which alert', shown(page, /Which one/));
    await button(page, 'Done').click();
    await button(page, 'By yard').click();
    await scene('by yard', heading(page, YARD_A));
    await page.route(/\/vehicles\?/, (route) => route.abort());
    await page.reload();
    await scene('by yard, offline', shown(page, /These cars are as of/));
  },

  async 'a long list and a photo'({ page, server, scene }) {
    const photo = 'https://127.0.0.1/car.svg';
    await page.route(photo, (route) => route.fulfill({ path: 'mobile/assets/mark.svg' }));
    await server.addVehicles(YARD_A, [{ ...CIVIC, image_url: photo }]);
    await page.goto('/');
    await button(page, 'Search').click();
    await cards(page).first().click();
    await scene('detail, photo', page.getByRole('img', { name: /^Photo of the 1998/ }).last());
    await button(page, 'Back').click();
    const fail = await holdAnswers(page, '/vehicles');
    const asked = page.waitForRequest(/[?&]page=/);
    let hasAsked = false;
    void asked.then(() => (hasAsked = true));
    while (!hasAsked) await shown(page, 'Loading more…').scrollIntoViewIfNeeded();
    await scene('results, loading more', shown(page, 'Loading more…'));
    await fail();
    await scene('results, later page failed', button(page, 'Retry'));
  },

  async 'a dead end and related cars'({ page, scene }) {
    await page.goto('/');
    await setLocation(page, 'Reno, NV');
    await searchFor(page, '05 silverado');
    await scene('results, none', heading(page, 'Start a wider search'));
    await button(page, /^Generation and related/).click();
    await scene('results, none in range', button(page, /^Show any distance/));
    await button(page, /^Show any distance/).click();
    await scene('results, related', button(page, /^Hide related/));
    await cards(page).filter({ hasText: '2003 GMC Sierra' }).click();
    await scene('detail, related', heading(page, 'Other matches at this yard'));
  },

  async 'one year of a generation'({ page, scene }) {
    await page.goto('/');
    await searchFor(page, '03 silverado');
    await scene('results, wider searches', button(page, /^Generation and related/));
    await setLocation(page, 'Boise, ID');
    await button(page, 'Create alert').click();
    await scene('alert with no distance', shown(page, /will have no distance limit/));
  },

  async 'a car and its bookmark'({ page, server, scene }) {
    await page.goto('/saved');
    await scene('saved, empty', button(page, 'Find a car'));
    await button(page, 'Find a car').click();
    await searchFor(page, '96-00 civic');
    await cards(page).filter({ hasText: 'High Desert' }).click();
    await button(page, 'Bookmark this car').click();
    await scene('detail, stale list', shown(page, 'The car may be gone'));
    await button(page, 'Back').click();
    await cards(page).first().click();
    await button(page, 'Bookmark this car').click();
    await scene('detail', button(page, 'Copy VIN'));
    await server.removeVehicle(/vehicle\/([\w-]+)/.exec(page.url())[1]);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openTab(page, 'Saved');
    await scene('saved', shown(page, 'No longer listed'));
    await page.context().setOffline(true);
    await cards(page).first().click();
    await scene('detail, gone and offline', shown(page, 'This car is as last seen'));
    await button(page, 'Back').click();
    await button(page, 'Remove 1998 Honda Civic').click();
    await scene('saved, offline with undo', button(page, 'Undo'));
  },

  async 'links that lead to nothing'({ page, scene }) {
    const fail = await holdAnswers(page, '/vehicles');
    await page.goto('/vehicle/00000000-0000-4000-8000-000000000000');
    await scene('detail, loading', skeleton(page));
    await fail();
    await scene('detail, offline', heading(page, "You're offline"));
    await button(page, 'Retry').click();
    await scene('detail, not found', heading(page, 'Vehicle not found'));
    await page.goto('/matches/unknown');
    await scene('matches, not found', button(page, 'Go to Alerts'));
    await page.goto('/matches');
    await scene('matches, none', heading(page, 'No matches to show'));
    await page.goto('/results/unknown');
    await scene('results, expired', heading(page, 'This search has expired'));
  },
};
