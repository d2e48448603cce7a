import {
  button,
  cards,
  heading,
  openFully,
  openTab,
  searchFor,
  swipeLeft,
} from './support/actions';
import { CIVIC, CIVIC_AT_A, CIVIC_LINK, runCheck, YARD_A } from './support/alerts';
import { expect, test } from './support/fixtures';

async function saveCivicAlert(page) {
  await page.goto(CIVIC_LINK);
  await button(page, 'Save alert').click();
  await openTab(page, 'Alerts');
  await expect(button(page, /^1996–2000 Honda Civic, All yards/)).toBeVisible();
}

test('a swipe removes an alert, and Undo brings it back', async ({ page }) => {
  await saveCivicAlert(page);
  await swipeLeft(page, button(page, /^1996–2000 Honda Civic/));
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('switch')).toBeChecked();
});

test("the browser's Back and reload ask before they drop typed text", async ({ page }) => {
  await page.goto('/alerts');
  await button(page, 'New alert').click();
  const name = page.getByLabel('Name (optional)');
  await name.pressSequentially('Project car');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Project car');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expect(page).toHaveURL(/\/alerts$/);
});

test('a notification opens its car', async ({ page, server }) => {
  await saveCivicAlert(page);
  const [id] = await server.addVehicles(YARD_A, [CIVIC]);
  await runCheck(page);
  await expect(page.getByText(CIVIC_AT_A)).toBeVisible();
  await button(page, 'View').click();
  await expect(page).toHaveURL(new RegExp(`/vehicle/${id}`));
});

test('the cars of missed notifications are listed from Alerts', async ({ page, server }) => {
  await saveCivicAlert(page);
  await expect(button(page, /recent match/)).toHaveCount(0);
  for (const year of [1997, 1999]) {
    await server.addVehicles(YARD_A, [{ ...CIVIC, year }]);
    await runCheck(page);
  }
  await page.reload();
  await button(page, 'Show 2 recent matches').click();
  await expect(cards(page)).toHaveText([/1999 Honda Civic/, /1997 Honda Civic/]);

  await openFully(page, '/alerts');
  await swipeLeft(page, button(page, /^1996–2000 Honda Civic/));
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expect(button(page, 'Show 2 recent matches')).toBeVisible();
});

test('results that an alert already covers lead to that alert', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, '90-97 miata');
  await button(page, 'Create alert for this').click();
  await button(page, 'Save alert').click();
  await button(page, 'Edit your alert for this').click();
  await expect(heading(page, 'Edit alert')).toBeVisible();
  await expect(button(page, 'Model: MX-5 Miata')).toBeVisible();
});
