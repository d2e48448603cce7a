import { button, swipeLeft } from './support/actions';
import { CIVIC, CIVIC_AT_A, runCheck, YARD_A } from './support/alerts';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const CIVIC_LINK = '/alert/new?make=Honda&model=Civic&year_from=1996&year_to=2000';

async function saveCivicAlert(page) {
  await page.goto(CIVIC_LINK);
  await button(page, 'Save alert').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(button(page, /^Honda Civic 1996–2000, All yards/)).toBeVisible();
}

test('a swipe removes an alert, and Undo brings it back', async ({ page }) => {
  await saveCivicAlert(page);
  await swipeLeft(page, button(page, /^Honda Civic/));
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

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the alert screens are accessible at 320 px in the ${colorScheme} theme`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width: 320, height: 568 });
    await saveCivicAlert(page);
    await server.addVehicles(YARD_A, Array(5).fill(CIVIC));
    await runCheck(page);
    await button(page, 'View').click();
    await expect(page.getByRole('heading', { name: '5 new matches' })).toBeVisible();
    await expect(page.getByTestId('vehicle-card')).toHaveCount(5);
    await expectAccessible(page);

    await button(page, 'Back').click();
    await expect(page.getByText('Last match just now')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/alert/new');
    await page.getByLabel('Name (optional)').fill('Project car');
    await button(page, 'Save alert').click();
    await expect(page.getByText('Not saved. Choose a make.')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(button(page, 'Keep editing')).toBeVisible();
    await expectAccessible(page);
  });
}
