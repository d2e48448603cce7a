import { expect, type Page } from '@playwright/test';
import { button, pick } from './actions';

export const YARD_A = 'River Bend Auto Salvage';
export const CIVIC = { year: 1998, make: 'HONDA', model: 'CIVIC' };
export const CIVIC_AT_A = `1998 Honda Civic at ${YARD_A}`;
export const CIVIC_LINK = '/alert/new?make=Honda&model=Civic&year_from=1996&year_to=2000';

export async function createCivicAlertAtYardA(page: Page) {
  await page.goto('/alerts');
  await button(page, 'New alert').click();
  await pick(page, 'Make', 'Honda');
  await pick(page, 'Model', 'Civic');
  await pick(page, 'From year', '1996');
  await pick(page, 'To year', '2000');
  await pick(page, 'Yards', YARD_A);
  await button(page, 'Save alert').click();
  await expect(page.getByRole('switch', { name: /^1996–2000 Honda Civic/ })).toBeChecked();
}

function readStoredAlerts(page: Page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('alerts')).data);
}

/** Opens the app afresh, and waits until the check that this starts has sent all it found. */
export async function runCheck(page: Page) {
  const before = (await readStoredAlerts(page)).alerts[0].last_checked_at;
  await page.reload();
  await expect(async () => {
    const { alerts, outbox } = await readStoredAlerts(page);
    expect(alerts[0].last_checked_at).not.toBe(before);
    expect(outbox).toEqual([]);
  }).toPass({ intervals: [100] });
}

/** Gives a list that takes in the text of each toast with a View button, across reloads. */
export async function recordNotifications(page: Page) {
  const shown: string[] = [];
  await page.exposeFunction('noteNotification', (text: string) => shown.push(text));
  await page.addInitScript(() => {
    let last = '';
    new MutationObserver(() => {
      const toasts = [...document.querySelectorAll('[role="status"]')];
      const text = toasts.find((toast) => toast.textContent.endsWith('View'))?.textContent ?? '';
      if (text && text !== last) window['noteNotification'](text.replace(/View$/, ''));
      last = text;
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  return shown;
}
