import type { Locator, Page } from '@playwright/test';
import { createBuilding, createUser } from '../support/factories';
import { DESKTOP, expect, signIn, test } from './support/fixtures';

let page: Page;

// These tests pause the page's clock, so the page must not return to the pool.
test.afterEach(() => page.close());

function getButton(name: string | RegExp) {
  return page.getByRole('button', { name });
}

/**
 * Clicks `control` with the page's timers paused, so that the host's speed does not matter.
 * Returns the point, 250 ms of the page's time after `waitForChange` has resolved.
 */
async function clickOnce(control: Locator, waitForChange: () => Promise<unknown>) {
  await control.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const { x, y, width, height } = (await control.boundingBox())!;
  const point = [x + width / 2, y + height / 2] as const;
  await page.mouse.click(...point);
  await waitForChange();
  await page.clock.runFor(250);
  return point;
}

/** A tap at `point` must miss now, and hit a control once a double tap is over. */
async function expectBrieflyBlocked(point: readonly [number, number]) {
  const isControlAtPoint = () =>
    page.evaluate(
      ([x, y]) => document.elementFromPoint(x, y)!.closest('button, [role="radio"]') !== null,
      point,
    );
  expect(await isControlAtPoint()).toBe(false);
  await page.clock.runFor(500);
  await expect.poll(isControlAtPoint).toBe(true);
}

test('a second tap misses the button of a sheet that has opened', async ({ server, openApp }) => {
  const user = await createUser(server);
  await user.call('requestDeletion', {});
  page = await openApp();
  await signIn(page, user);

  const point = await clickOnce(getButton('Erase now'), () =>
    getButton('Erase for good').waitFor(),
  );

  await expectBrieflyBlocked(point);
});

test('a second tap misses what a closed sheet had covered', async ({ server, openAppAs }) => {
  page = await openAppAs((await createBuilding(server)).manager, 'admin/resources');
  await getButton('Add a room').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Birch');
  await getButton('Close').click();

  const point = await clickOnce(getButton('Keep editing'), () =>
    expect(getButton('Keep editing')).toBeHidden(),
  );

  await expectBrieflyBlocked(point);
});

test('a second tap misses the controls of the next screen', async ({ server, openAppAs }) => {
  page = await openAppAs((await createBuilding(server)).manager, 'more');

  const point = await clickOnce(getButton(/^Admin/), () =>
    page.getByRole('heading', { name: 'Admin', level: 1 }).waitFor(),
  );

  await expectBrieflyBlocked(point);
});

test('a second tap misses the Approve button of the next applicant', async ({
  server,
  openAppAs,
}) => {
  const { manager, addApplicant } = await createBuilding(server);
  await Promise.all([addApplicant(), addApplicant()]);
  page = await openAppAs(manager, 'admin/members?status=pending');
  const approveButtons = getButton(/^Approve/);

  // The query cache notifies the screen from a timer without a delay.
  const point = await clickOnce(approveButtons.first(), () =>
    expect.poll(() => page.clock.runFor(1).then(() => approveButtons.count())).toBe(1),
  );

  await expectBrieflyBlocked(point);
});

test("a double click leaves the focus in a dialog's first field", async ({ server, openAppAs }) => {
  page = await openAppAs((await createBuilding(server)).manager, 'admin/resources', DESKTOP);
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  const point = await clickOnce(getButton('Add a room'), () => nameField.waitFor());

  await page.mouse.click(...point);

  await expect(nameField).toBeFocused();
});
