import { button, cards, openTab, searchFor, shown, swipeLeft } from './support/actions';
import { expect, test } from './support/fixtures';
import { holdClock, SAAB, saveSaabs } from './support/saved';

test('cars are bookmarked from their results, without opening them', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, '96-00 civic');
  for (const year of [1998, 1997, 2000]) {
    await button(page, `Bookmark ${year} Honda Civic`).first().click();
  }
  await button(page, 'Remove the bookmark of 1997 Honda Civic').click();
  await expect(page).toHaveURL(/\/results\//);
  await button(page, 'Back').click();
  await openTab(page, 'Saved');
  await expect(cards(page)).toHaveText([/2000 Honda/, /1998 Honda/]);
});

test('one Undo takes back several quick swipes, in their order', async ({ page, server }) => {
  await page.clock.install();
  await saveSaabs(page, server, [1995, 1996, 1997]);
  await holdClock(page);
  for (const left of [2, 1, 0]) {
    await swipeLeft(page, cards(page).first());
    await page.clock.runFor(500);
    await expect(cards(page)).toHaveCount(left);
  }
  await expect(shown(page, '3 bookmarks removed')).toBeVisible();
  await button(page, 'Undo').click();
  await page.clock.resume();
  await expect(cards(page)).toHaveText([/1997/, /1996/, /1995/]);
  await expect(page).toHaveURL(/\/saved$/);
});

test('a short swipe neither removes nor opens a car, and a tap opens it', async ({
  page,
  server,
}) => {
  await saveSaabs(page, server, [1997]);
  const { x, y } = await cards(page).boundingBox();
  await page.mouse.move(x + 200, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 40, { steps: 8 });
  await page.mouse.move(x + 175, y + 40, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await cards(page).boundingBox({ timeout: 1000 })).x).toBe(x);
  await expect(page).toHaveURL(/\/saved$/);
  await cards(page).click();
  await expect(page).toHaveURL(/\/vehicle\//);
});

test('a car that left its yard stays, marked as no longer listed', async ({ page, server }) => {
  const [gone] = await saveSaabs(page, server, [1996, 1997]);
  const fetched = page.waitForResponse(new RegExp(`ids=${gone}$`));
  await cards(page).last().click();
  await fetched;
  await server.removeVehicle(gone);
  await button(page, 'Back').click();
  await expect(cards(page).filter({ hasText: 'No longer listed' })).toHaveText([/1996 Saab/]);
  // With no signal, the record fetched before it left must not bring it back.
  await page.context().setOffline(true);
  await cards(page).last().click();
  await expect(shown(page, /These are its last known details/)).toBeVisible();
});

test('with no signal, a saved car still gives its row, VIN and address', async ({
  page,
  context,
  server,
}) => {
  await saveSaabs(page, server, [1997]);
  await context.setOffline(true);
  await expect(cards(page)).toContainText('Row 77');
  await cards(page).click();
  for (const fact of [/^(Row )?77$/, SAAB.vin, '12 Mill Road, Fargo, ND', "You're offline"]) {
    await expect(shown(page, fact).first()).toBeVisible();
  }
  await expect(shown(page, 'No longer listed')).toHaveCount(0);
});

test('a car that is saved from a closed yard is marked as gone with no signal', async ({
  page,
  server,
}) => {
  const yard = { name: 'Far Field', lat: 46.87, lng: -96.79 };
  await server.addYard(yard);
  const [id] = await server.addVehicles(yard.name, [{ ...SAAB, year: 1997 }]);
  await server.addYard({ ...yard, active: false });
  await page.goto(`/vehicle/${id}`);
  await expect(shown(page, yard.name).first()).toBeVisible();
  await button(page, 'Bookmark this car').click();
  await server.setSwitches({ failure: '500' });
  await page.goto('/saved');
  await expect(cards(page)).toHaveText([/No longer listed/]);
});
