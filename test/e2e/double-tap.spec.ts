import type { Locator, Page } from '@playwright/test';
import { createBuilding } from '../support/factories';
import { expect, test } from './support/fixtures';

/** The accessible name of the control that a tap at `point` would press. */
function getControlNameAt(page: Page, { x, y }: { x: number; y: number }) {
  return page.evaluate(
    ([x, y]) => document.elementFromPoint(x, y)?.closest('button')?.ariaLabel ?? null,
    [x, y],
  );
}

async function getCenter(control: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Stops the page's timers, so that the host's speed does not decide the interval between taps. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

test('the second tap of a double tap does not confirm the sheet that the first opened', async ({
  server,
  openAppAs,
}) => {
  const { manager } = await createBuilding(server);
  const page = await openAppAs(manager, 'more');
  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  await signOutButton.click({ trial: true });
  await pauseClock(page);

  await signOutButton.click();
  await page.clock.runFor(300);
  const point = await getCenter(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));

  expect(await getControlNameAt(page, point)).toBeNull();
  await page.clock.runFor(300);
  await expect.poll(() => getControlNameAt(page, point)).toBe('Sign out');
  // The clock of a pooled page must keep running.
  await page.close();
});
