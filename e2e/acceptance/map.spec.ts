import type { Page } from '@playwright/test';
import { button, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { header, openMapAt, pin, settled, slider } from '../support/map';

/** The circle's radius in miles, measured on screen against a pin due north or south of the user. */
async function circleMiles(page: Page, pinName: string, pinMiles: number) {
  const dot = await page.getByTestId('origin-dot').boundingBox();
  const { y, height } = await pin(page, pinName).boundingBox();
  const circle = await page.getByTestId('radius-circle').boundingBox();
  return (pinMiles * circle.height) / 2 / Math.abs(y + height - dot.y - dot.height / 2);
}

test.describe('Acceptance checks', () => {
  test('8. A drag from 25 to 100 mi moves the circle and both counts, with no request', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 750, height: 1300 });
    await openMapAt(page, 'Sacramento, CA', 25);
    await expect(header(page)).toContainText('2 yards · 130 matching vehicles in range');
    expect((await circleMiles(page, 'Oak Hollow', 20)) / 25).toBeCloseTo(1, 1);

    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));
    const track = await slider(page).boundingBox();
    const stopAt = (stop: number) => track.x + 10 + ((track.width - 20) * stop) / 32;
    const y = track.y + track.height / 2;
    await page.mouse.move(stopAt(12), y);
    await page.mouse.down();
    await page.mouse.move(stopAt(23), y, { steps: 20 });

    // All of this holds before the finger lifts.
    await expect(slider(page)).toHaveAttribute('aria-valuetext', '100 miles');
    await expect(header(page)).toContainText('4 yards · 136 matching vehicles in range');
    await expect(pin(page, '2 yards, 6 matches$')).toBeVisible();
    await settled(page);
    expect((await circleMiles(page, '2 yards, 6 matches', 60)) / 100).toBeCloseTo(1, 1);
    await expect(page.getByTestId('radius-circle')).toBeInViewport({ ratio: 1 });
    await page.mouse.up();
    expect(requests).toEqual([]);

    await page.reload();
    await expect(slider(page)).toHaveAttribute('aria-valuetext', '100 miles');
  });

  test("9. A pin's View inventory lists only that yard's cars, newest first", async ({ page }) => {
    await openMapAt(page, 'Sacramento, CA', 25);
    await pin(page, 'Oak Hollow').click();
    await expect(button(page, 'View inventory')).toContainText('Uses 1 search · 5 left');
    await button(page, 'View inventory').click();
    await expect(page.getByTestId('vehicle-card')).toHaveText([
      /1997 Honda Civic/,
      /2005 GMC Sierra/,
      /1999 Honda Civic/,
      /1992 Mazda/,
    ]);
    await page.goBack();
    await expect(button(page, 'Reopen inventory')).toContainText('Free');
    await openTab(page, 'Search');
    await expect(page.getByText('Searches left today: 4/5')).toBeVisible();
  });
});
