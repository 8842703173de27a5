import type { Page } from '@playwright/test';
import { bookResource } from '../support/booking-scenario';
import { createBuilding } from '../support/factories';
import { addFloorPlan, addPinnedRoom } from '../support/floor-plans';
import { createJpeg, createPdf } from '../support/media';
import { getParisRange } from '../support/time';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

const DEVICES = { desktop: DESKTOP, phone: { hasTouch: true } };

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

function getPlan(page: Page) {
  return page.getByRole('group', { name: 'Plan of Floor 2' });
}

function getPin(page: Page, name: string | RegExp) {
  return getPlan(page).getByRole('button', { name });
}

/** The page coordinates of a point that is given in fractions of the plan's image. */
async function getPagePoint(page: Page, x: number, y: number): Promise<[number, number]> {
  const box = (await getPlan(page).locator('img').boundingBox())!;
  return [box.x + box.width * x, box.y + box.height * y];
}

/** Ends with one long move, as a quick hand does. */
async function dragMouse(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move((from[0] + to[0]) / 2, (from[1] + to[1]) / 2, { steps: 10 });
  await page.mouse.move(...to);
  await page.mouse.up();
}

/** Drags one finger per path, all at the same time. */
async function dragFingers(page: Page, ...paths: { from: number[]; to: number[] }[]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: from[0]! + ((to[0]! - from[0]!) * step) / stepCount,
      y: from[1]! + ((to[1]! - from[1]!) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function chooseFile(page: Page, buttonName: string, buffer: Buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'plan', mimeType, buffer });
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`a resource is placed on a new plan and booked there, on a ${deviceName}`, async ({
    server,
    openAppAs,
  }) => {
    const { manager, addEmployee, addRoom } = await createBuilding(server);
    await addRoom('Birch');
    await addRoom('Linden');
    const managerPage = await openAppAs(manager, 'admin/floor-plans', device);
    await chooseFile(
      managerPage,
      'Upload a picture',
      await createJpeg({ width: 800, height: 600 }),
    );
    const pressPoint = (point: [number, number]) =>
      device.hasTouch ? managerPage.touchscreen.tap(...point) : managerPage.mouse.click(...point);
    await pressPoint(await getPagePoint(managerPage, 0.3, 0.6));
    await expect(getPin(managerPage, 'Birch, 30% from the left, 60% from the top')).toBeVisible();
    await pressPoint(await getPagePoint(managerPage, 0.7, 0.2));
    await expect(getPin(managerPage, 'Linden, 70% from the left, 20% from the top')).toBeVisible();
    await expectNoAxeViolations(managerPage);

    const page = await openAppAs(await addEmployee(), 'book', device);
    await page.getByText('Show on plan').click();
    await managerPage.goto('book?view=plan');
    await expect(getPin(managerPage, 'Birch, Free')).toBeVisible();
    await page.setViewportSize({ ...page.viewportSize()!, height: 640 });
    await getPin(page, 'Birch, Free')[device.hasTouch ? 'tap' : 'click']();
    await expect(getButton(page, 'Book Birch')).toBeInViewport({ ratio: 1 });
    await expectNoAxeViolations(page);
    await getButton(page, 'Book Birch').click();
    await getButton(page, 'Confirm').click();

    await expect(getPin(page, 'Birch, Yours')).toBeVisible();
    await expect(getPin(managerPage, /^Birch, Taken until/)).toBeVisible();
  });
}

test('a selected pin stays where it was pressed', async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  await addPinnedRoom(building);
  const viewport = { width: 390, height: 640 };
  const page = await openAppAs(building.manager, 'book?view=plan', { viewport });
  await expect(page.getByText(/^Choose a pin/)).toBeInViewport({ ratio: 1 });
  const pin = getPin(page, 'Birch, Free');
  const expectedBox = await pin.boundingBox();

  await pin.click();

  await expect(getButton(page, 'Book Birch')).toBeInViewport({ ratio: 1 });
  expect(await pin.boundingBox()).toEqual(expectedBox);
});

test('a wrong picture is refused with the reason, and a replacement keeps the pins', async ({
  server,
  openAppAs,
}) => {
  const building = await createBuilding(server);
  await addPinnedRoom(building);
  const page = await openAppAs(building.manager, 'admin/floor-plans');

  const tooSmallMessage = page.getByRole('main').getByText('That picture is too small');

  await chooseFile(page, 'Replace picture', await createJpeg({ width: 64, height: 48 }));
  await expect(tooSmallMessage).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
  await chooseFile(page, 'Replace picture', createPdf(), 'application/pdf');
  await expect(page.getByText("That file isn't a picture")).toBeVisible();
  await expect(tooSmallMessage).toBeHidden();
  await chooseFile(page, 'Replace picture', Buffer.alloc(20 * 1024 * 1024 + 1));
  await expect(page.getByText('That picture is too large')).toBeVisible();
  await chooseFile(page, 'Replace picture', await createJpeg({ width: 600, height: 900 }));

  await expect(page.getByText('The picture was saved')).toBeVisible();
  await expect(getPin(page, 'Birch, 25% from the left, 75% from the top')).toBeVisible();
});

test('a pin moves by mouse and by arrow keys', async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  const { buildingId, manager } = building;
  await addPinnedRoom(building);
  const page = await openAppAs(manager, 'admin/floor-plans', DESKTOP);

  await dragMouse(page, await getPagePoint(page, 0.25, 0.75), await getPagePoint(page, 0.6, 0.4));
  await getPin(page, 'Birch, 60% from the left, 40% from the top').press('ArrowRight');
  await page.keyboard.press('Shift+ArrowUp');

  await expect
    .poll(async () => (await manager.call('listFloorPlans', { buildingId })).items[0]!.pins)
    .toMatchObject([{ x: expect.closeTo(0.61), y: expect.closeTo(0.35) }]);
});

test('a finger drags a pin only once it is selected', async ({ server, openAppAs }) => {
  const building = await createBuilding(server);
  await addPinnedRoom(building);
  const page = await openAppAs(building.manager, 'admin/floor-plans', DEVICES.phone);
  const getPathFromPin = async (x: number, y: number) => ({
    from: await getPagePoint(page, 0.25, 0.75),
    to: await getPagePoint(page, x, y),
  });

  const secondFinger = {
    from: await getPagePoint(page, 0.45, 0.6),
    to: await getPagePoint(page, 0.7, 0.4),
  };
  await dragFingers(page, await getPathFromPin(0.1, 0.85), secondFinger);
  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await getPin(page, 'Birch, 25% from the left, 75% from the top').tap();
  await expect(getButton(page, 'Take off the plan')).toBeVisible();
  await dragFingers(page, await getPathFromPin(0.4, 0.6));

  await expect(getPin(page, 'Birch, 40% from the left, 60% from the top')).toBeVisible();
});

test('a plan with 200 named pins zooms and pans', async ({ server, openAppAs }) => {
  const { buildingId, manager, addRoom } = await createBuilding(server);
  const { id: planId } = await addFloorPlan({ buildingId, manager });
  for (let index = 0; index < 200; index++) {
    const { id: resourceId } = await addRoom(`Desk ${index}`, { type: 'office' });
    const point = { x: ((index % 20) + 0.5) / 20, y: (Math.floor(index / 20) + 0.5) / 10 };
    await manager.call('savePin', { buildingId, planId, resourceId, ...point });
  }
  const page = await openAppAs(manager, 'book?type=office&view=plan', DESKTOP);
  await expect(getPin(page, /^Desk \d+, Free$/)).toHaveCount(200);

  const [x, y] = await getPagePoint(page, 0.5, 0.4);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300);
  await expect(getPin(page, 'Desk 0,')).not.toBeInViewport();
  await dragMouse(page, [x, y], [x + 340, y + 240]);

  await expect(getPin(page, 'Desk 0,')).toBeInViewport();
});

test('each usage chart has a text equivalent', async ({ server, openAppAs }) => {
  const { manager, addRoom } = await createBuilding(server);
  await addRoom('Linden');
  await bookResource(manager, await addRoom('Birch'), getParisRange('09:00', '11:00'));

  const page = await openAppAs(manager, 'admin/usage?days=7', DESKTOP);

  await expect(page.getByRole('img', { name: 'Tue: 09:00 50%, 10:00 50%' })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Share booked' }).getByRole('listitem')).toHaveText([
    /^Birch.*20%$/,
    /^Linden.*0%$/,
  ]);
  await expectNoAxeViolations(page);
});
