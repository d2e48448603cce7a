import { execFileSync } from 'node:child_process';
import { startStandIn } from '../server/test/support/standInProcess';
import { button, cards, pick } from './support/actions';
import { expect, test } from './support/fixtures';

test('a file with no make column goes from the command line to a row number', async ({ page }) => {
  const server = await startStandIn({ empty: true });
  const junkyard = (...args: string[]) =>
    execFileSync(process.execPath, ['bin/junkyard.js', ...args, '--server', server.url], {
      env: { ...process.env, JUNKYARD_OPERATOR_TOKEN: server.operatorToken },
    });
  try {
    junkyard('yards', 'e2e/fixtures/yards.csv');
    junkyard('import', 'e2e/fixtures/no-make-column.csv', '--as-of', '2024-02-03');

    await page.goto(server.url);
    await pick(page, 'Make', 'Honda');
    await pick(page, 'Model', 'Civic');
    await pick(page, 'From year', '1996');
    await pick(page, 'To year', '2000');
    await button(page, 'Search').click();

    await expect(cards(page)).toHaveText([
      /1999 Honda Civic/,
      /1998 Honda Civic/,
      /1997 Honda Civic/,
    ]);
    await cards(page).first().click();
    for (const fact of ['Row 207', 'Birch Point', 'January 29, 2024', 'Green']) {
      await expect(
        page.getByText(fact, { exact: true }).filter({ visible: true }).first(),
      ).toBeVisible();
    }
  } finally {
    await server.stop();
  }
});
