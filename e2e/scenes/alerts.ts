import { button, heading, cards, openTab, radio, shown } from '../support/actions';
import { CIVIC, CIVIC_LINK, runCheck, YARD_A } from '../support/alerts';
import { holdAnswers, skeleton, type Tours } from './stage';

export const ALERT_TOURS: Tours = {
  async 'the alert editor'({ page, scene }) {
    await page.goto('/alert/unknown');
    await scene('alert, not found', button(page, 'Go to Alerts'));
    await button(page, 'Go to Alerts').click();
    await scene('alerts, empty', heading(page, 'No alerts yet'));
    await button(page, 'New alert').click();
    await page.getByLabel('Name (optional)').fill('Project car');
    await button(page, 'Save alert').click();
    await scene('alert editor, refused', shown(page, 'Not saved. Choose a make.'));
    await button(page, 'Back').click();
    await scene('alert editor, discard dialog', button(page, 'Keep editing'));
  },

  async 'an alert and its matches'({ page, server, scene }) {
    await page.goto(`${CIVIC_LINK}&body=Coupe`);
    await scene('alert editor', radio(page, /^1996–2000/));
    await button(page, 'Save alert').click();
    await openTab(page, 'Alerts');
    await server.addVehicles(YARD_A, [...Array(4).fill(CIVIC), { ...CIVIC, body: 'Coupe' }]);
    await runCheck(page);
    await scene('alerts, with a notification', button(page, 'View'));
    const fail = await holdAnswers(page, '/vehicles');
    await button(page, 'View').click();
    await scene('matches, loading', skeleton(page));
    await fail();
    await scene('matches, offline', heading(page, "You're offline"));
    await button(page, 'Retry').click();
    await scene('matches', cards(page).first());
    await button(page, 'Back').click();
    await button(page, 'New alert').click();
    await scene('paywall, alert limit', button(page, /^Buy for/));
    await page.goto(CIVIC_LINK);
    await scene('alert editor, limit reached', shown(page, /needs Premium/));
  },

  async 'alerts after Premium ends'({ page, scene }) {
    await page.goto('/paywall');
    await button(page, /^Buy for/).click();
    await scene('paywall, premium', shown(page, 'Thank you'));
    for (const make of ['Mazda', 'Mercedes-Benz']) {
      await page.goto(`/alert/new?make=${make}`);
      await button(page, 'Save alert').click();
      await openTab(page, 'Settings');
    }
    await scene('settings, premium', shown(page, /^Premium active until/));
    await page.context().clearCookies();
    await page.goto('/alerts');
    await button(page, /^Mercedes-Benz, Premium/).click();
    await scene('alert editor, held', shown(page, 'This alert is off'));
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await scene('alerts, locked and offline', shown(page, "You're offline"));
  },
};
