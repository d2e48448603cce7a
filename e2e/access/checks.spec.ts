import { expect, test } from '@playwright/test';
import { axeFaults } from './axe';
import { focusFault } from './keys';
import { layoutFaults } from './layout';

// Each check is shown the fault that it is there to find.

test('the layout check finds each kind of fault', async ({ page }) => {
  for (const [html, fault] of [
    ['<button style="width:60px;height:43px">Go</button>', '"Go" is only 60 by 43 px'],
    ['<p style="margin-left:370px;width:90px">Beyond</p>', '"Beyond" is cut off'],
    ['<p style="width:20px;overflow:hidden">Cropped</p>', '"Cropped" is cut off'],
    ['<p style="height:8px;overflow:hidden">Low</p>', '"Low" is cut off'],
    ['<p style="width:20px">Spilled</p>', '"Spilled" spills out of its box'],
    ['<p style="width:30px;overflow-wrap:break-word">Broken</p>', '"Broken" is split'],
    [
      '<div id="a" style="height:9px;overflow:hidden"><hr size="30"></div><script>a.scrollTop=5</script>',
      '"" is out of place',
    ],
    [
      '<div style="height:30px;overflow-y:auto"><p>a<br>b<br>c</p></div>',
      '"abc" scrolls in only 30 px',
    ],
  ]) {
    await page.setContent(html);
    expect(await layoutFaults(page)).toEqual([fault]);
  }
});

test('the focus check finds each kind of fault', async ({ page }) => {
  for (const [html, fault] of [
    ['<button style="outline:none">Go</button>', '"Go" has no ring'],
    ['<button>Go</button><p style="position:fixed;inset:0;margin:0"></p>', '"Go" is out of sight'],
    ['<button>Go</button><div aria-modal="true"></div>', '"Go" is outside the sheet'],
  ]) {
    await page.setContent(html);
    await page.getByRole('button').focus();
    expect(await focusFault(page)).toBe(fault);
  }
});

test('axe finds a nameless button and pale text', async ({ page }) => {
  await page.setContent('<button></button><p style="color:silver">Pale words</p>');
  expect((await axeFaults(page)).join()).toMatch(/button-name.*color-contrast/s);
});
