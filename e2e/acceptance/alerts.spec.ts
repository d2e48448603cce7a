import { button } from '../support/actions';
import {
  CIVIC,
  CIVIC_AT_A,
  createCivicAlertAtYardA,
  recordNotifications,
  runCheck,
  YARD_A,
} from '../support/alerts';
import { expect, test } from '../support/fixtures';

const SECOND_AT_A = `2000 Honda Civic at ${YARD_A}`;

// To show that nothing fired, each check ends with a car that must: toasts come in order.
test.describe('Acceptance checks', () => {
  test('4. New alert opens the Paywall for a free user with 1 alert, and the editor after a purchase', async ({
    page,
  }) => {
    await createCivicAlertAtYardA(page);
    await button(page, 'New alert').click();
    await expect(page).toHaveURL(/\/paywall/);
    await button(page, /^Buy for/).click();
    await expect(page.getByRole('heading', { name: 'New alert' })).toBeVisible();
  });

  test("5. A matching vehicle at the alert's yard fires one notification, and no duplicate", async ({
    page,
    server,
  }) => {
    const shown = await recordNotifications(page);
    await createCivicAlertAtYardA(page);
    await server.addVehicles(YARD_A, [CIVIC]);
    await runCheck(page);
    await expect.poll(() => shown).toEqual([CIVIC_AT_A]);
    await runCheck(page);
    await server.addVehicles(YARD_A, [{ ...CIVIC, year: 2000 }]);
    await runCheck(page);
    await expect.poll(() => shown).toEqual([CIVIC_AT_A, SECOND_AT_A]);
  });

  test('6. A matching vehicle at another yard fires no notification', async ({ page, server }) => {
    const shown = await recordNotifications(page);
    await createCivicAlertAtYardA(page);
    await server.addVehicles('Oak Hollow Pick-a-Part', [CIVIC]);
    await runCheck(page);
    await expect(page.getByText('No match yet')).toBeVisible();
    await server.addVehicles(YARD_A, [{ ...CIVIC, year: 2000 }]);
    await runCheck(page);
    await expect.poll(() => shown).toEqual([SECOND_AT_A]);
  });
});
