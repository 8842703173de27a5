import type { Page } from '@playwright/test';
import { listMessageTexts, openDirectScope } from '../support/chat';
import { sendMessage } from '../support/chat-server';
import { runErasure } from '../support/deletion';
import { createBuilding } from '../support/factories';
import { createJpeg } from '../support/media';
import { insertTestMember } from '../support/stored-users';
import type { TestServer } from '../support/test-server';
import { DESKTOP, expect, expectNoAxeViolations, test } from './support/fixtures';

async function createDirectChat(server: TestServer) {
  const { buildingId, manager: tomas, addEmployee } = await createBuilding(server);
  const mira = await addEmployee();
  const direct = await openDirectScope(mira, buildingId, tomas);
  return { tomas, mira, direct, path: `chat/${direct.conversationId}` };
}

function getThread(page: Page) {
  return page.getByRole('region', { name: 'Messages' });
}

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.keyboard.press('Enter');
}

/** Top to bottom. The list recycles its rows, so their order in the DOM is arbitrary. */
function listRenderedNumbers(page: Page) {
  return getThread(page)
    .getByText(/^Update \d+$/)
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => Number(element.textContent!.split(' ')[1])),
    );
}

test('acceptance check 9: queue chat messages offline', async ({ server, openAppAs }) => {
  const { tomas, mira, path } = await createDirectChat(server);
  const sender = await openAppAs(mira, path);
  const reader = await openAppAs(tomas, path, DESKTOP);
  await expect(sender.getByText('No messages yet')).toBeVisible();

  await sender.context().setOffline(true);
  await sendText(sender, 'On my way');
  await expect(getThread(sender).getByText('Sending…')).toBeVisible();
  await expectNoAxeViolations(sender);
  await expect(reader.getByText('On my way')).toHaveCount(0);
  await sender.context().setOffline(false);

  await expect(getThread(reader).getByText('On my way')).toBeVisible();
  await expect(sender.getByText('Sending…')).toHaveCount(0);
  await expectNoAxeViolations(reader);
});

test('acceptance check 9: the queue of two tabs survives reopening offline', async ({
  server,
  openAppAs,
}) => {
  const { tomas, mira, direct, path } = await createDirectChat(server);
  const reader = await openAppAs(tomas, path);
  const firstTab = await openAppAs(mira, path, { serviceWorkers: 'allow' });
  const context = firstTab.context();
  await firstTab.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const secondTab = await context.newPage();
  await secondTab.goto(path);
  await expect(secondTab.getByText('No messages yet')).toBeVisible();
  await secondTab.waitForFunction(() => JSON.stringify(localStorage).includes('Tomas Okafor'));
  await context.setOffline(true);

  await firstTab.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = firstTab.waitForEvent('filechooser');
  await firstTab.getByRole('button', { name: 'Choose from library' }).click();
  const photo = { name: 'lift.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await (await fileChooser).setFiles(photo);
  await expect(firstTab.getByRole('dialog')).toHaveCount(0);
  await sendText(firstTab, 'First');
  await expect(getThread(secondTab).getByText('First')).toBeVisible();
  await sendText(secondTab, 'Second');
  await expect(getThread(firstTab).getByText('Second')).toBeVisible();
  await Promise.all([firstTab.close(), secondTab.close()]);

  const reopenedTab = await context.newPage();
  await reopenedTab.goto(path);
  await expect(getThread(reopenedTab).getByText('Sending…')).toHaveCount(2);
  await context.setOffline(false);

  await expect(getThread(reader).getByText('Second')).toBeVisible();
  await expect(reader.getByLabel('Photo from Mira Holt').locator('img')).toBeVisible();
  expect(await listMessageTexts(tomas, direct)).toEqual(['First', 'Second']);
});

test('shows 120 missed messages once each, in order', async ({ server, openAppAs }) => {
  const { tomas, mira, direct, path } = await createDirectChat(server);
  const page = await openAppAs(mira, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  const expectedNumbers = Array.from({ length: 120 }, (_, index) => index + 1);

  // Chromium's offline mode can leave a WebSocket open, so the page's own is closed as well.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.context().setOffline(true);
  for (const number of expectedNumbers) {
    await sendMessage(server, tomas, direct, { text: `Update ${number}` });
  }
  await page.context().setOffline(false);

  await expect(getThread(page).getByText('Update 120')).toBeInViewport();
  for (let endIndex = expectedNumbers.length; endIndex > 0; endIndex -= 10) {
    await page
      .getByText(`Update ${endIndex}`, { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'end' }));
    const expectedRun = expectedNumbers.slice(endIndex - 10, endIndex);
    await expect
      .poll(async () =>
        (await listRenderedNumbers(page)).filter((number) => expectedRun.includes(number)),
      )
      .toEqual(expectedRun);
  }
  // The WebSocket route cannot be removed, so no later test may get this page.
  await page.close();
});

test('a manager deletes a reported direct message and mutes its sender', async ({
  server,
  openAppAs,
}) => {
  const { buildingId, manager, addEmployee } = await createBuilding(server);
  const mira = await addEmployee();
  const ines = await insertTestMember(server, buildingId, { displayName: 'Inês Carvalho' });
  const page = await openAppAs(mira, 'chat');
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill('INES');
  await expect(page.getByRole('button', { name: 'Tomas Okafor' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Inês Carvalho' }).click();
  const direct = await openDirectScope(ines, buildingId, mira);
  await sendMessage(server, ines, direct, { text: 'Cheap tickets' });

  await page.getByRole('button', { name: 'Message options' }).click();
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  const managerPage = await openAppAs(manager, 'admin', DESKTOP);
  await managerPage.getByRole('button', { name: 'Reported messages' }).click();
  await expect(managerPage.getByText('Cheap tickets')).toBeVisible();
  await expectNoAxeViolations(managerPage);
  for (const name of ['Mute', 'Delete message']) {
    await managerPage.getByRole('button', { name }).click();
    await managerPage.getByRole('dialog').getByRole('button', { name }).click();
  }

  await expect(getThread(page).getByText('Message deleted')).toBeVisible();
  await managerPage.getByRole('radio', { name: 'Muted' }).click();
  await expect(managerPage.getByRole('button', { name: 'Unmute Inês Carvalho' })).toBeVisible();
});

test('two erased partners leave two readable threads', async ({ server, openAppAs }) => {
  const { buildingId, addEmployee } = await createBuilding(server);
  const mira = await addEmployee();
  const texts = ['See you on Monday', 'Thanks for the lift'];
  for (const text of texts) {
    const partner = await insertTestMember(server, buildingId, { displayName: 'Ravi Menon' });
    await sendMessage(server, partner, await openDirectScope(partner, buildingId, mira), { text });
    await partner.call('requestDeletion', {});
  }
  await runErasure(server);
  const page = await openAppAs(mira, 'chat');
  await expect(page.getByRole('link', { name: 'Chat, 2 new' })).toBeVisible();

  for (const text of texts) {
    await page.getByRole('button', { name: `Deleted user · 1 unread · ${text}` }).click();
    await expect(getThread(page)).toContainText(new RegExp(`Deleted user.*${text}`));
    await expect(page.getByRole('textbox')).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await expect(page.getByRole('link', { name: 'Chat', exact: true })).toBeVisible();
});

test('an open thread drops the name of a sender who asks for deletion', async ({
  server,
  openAppAs,
}) => {
  const { tomas, mira, direct, path } = await createDirectChat(server);
  await sendMessage(server, mira, direct);
  const page = await openAppAs(tomas, path);
  await expect(getThread(page)).toContainText('Mira Holt');

  await mira.call('requestDeletion', {});

  await expect(getThread(page)).toContainText('Deleted user');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Mira');
});
