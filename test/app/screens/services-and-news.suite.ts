import { expect, test } from '@jest/globals';
import { getMediaId } from '@lintel/core/contract/media';
import { act, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../fakes/backend';
import { dropResponse } from '../../fakes/network';
import { createBuilding } from '../../support/factories';
import { POST_FIELDS, publishPost } from '../../support/news';
import { addService } from '../../support/services';
import { advanceTime, fillField, openTab, pressButton, setOnline } from '../support/actions';
import { listDeviceFiles, mockPhotoPicker } from '../support/photos';
import { renderAppAs, restartApp } from '../support/render-app';

async function renderManagerApp() {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  return { building, device: await renderAppAs(backend, building.manager) };
}

async function openNews() {
  await openTab('More');
  await pressButton(/^News/);
}

async function writeDraftWithPhoto() {
  mockPhotoPicker();
  await openNews();
  await pressButton('New post');
  await fillField('Title', POST_FIELDS.title);
  await fillField('Text', POST_FIELDS.body);
  await pressButton(/Add.* photo/);
  await pressButton('Choose from library');
}

test('a request that fails offline keeps its text and can be sent afterwards', async () => {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  await addService(building);
  const device = await renderAppAs(backend, await building.addEmployee());
  await openTab('Services');
  await pressButton('Request from Concierge');
  await fillField('What do you need?', 'A taxi at five');
  await setOnline(device, false);
  await pressButton('Send request');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  await setOnline(device, true);
  await pressButton('Send request');

  expect(await screen.findByText('1 open request')).toBeOnTheScreen();
});

test('a draft and its photo survive a restart', async () => {
  const { building, device } = await renderManagerApp();
  await writeDraftWithPhoto();

  await restartApp(device);
  await openNews();
  await pressButton('New post');
  await pressButton('Publish');

  const { items } = await building.manager.call('listNewsPosts', { buildingId: building.id });
  expect(items).toMatchObject([{ ...POST_FIELDS, imageUrl: expect.any(String) }]);
});

test('publishing again after a lost response gives one post', async () => {
  const { building, device } = await renderManagerApp();
  await writeDraftWithPhoto();
  const stopIntercepting = device.network.interceptCalls('createNewsPost', dropResponse);
  await pressButton('Publish');
  stopIntercepting();

  await pressButton('Publish');

  const { items } = await building.manager.call('listNewsPosts', { buildingId: building.id });
  expect(device.network.listCalls('createNewsPost')).toHaveLength(2);
  expect(items).toHaveLength(1);
});

test("a deleted post's picture leaves the device", async () => {
  const { building } = await renderManagerApp();
  const { buildingId, manager } = building;
  await writeDraftWithPhoto();
  await pressButton('Publish');
  const [post] = (await manager.call('listNewsPosts', { buildingId })).items;
  const imageFile = expect.objectContaining({
    uri: expect.stringContaining(getMediaId(post.imageUrl!)),
  });
  expect(await listDeviceFiles()).toContainEqual(imageFile);

  await act(() => manager.call('deleteNewsPost', { buildingId, postId: post.id }));
  await advanceTime();

  expect(await listDeviceFiles()).not.toContainEqual(imageFile);
});

test('a post that was never opened is readable after an offline restart', async () => {
  const backend = createFakeBackend();
  const building = await createBuilding(backend);
  await publishPost(building);
  const device = await renderAppAs(backend, await building.addEmployee());
  await openNews();
  await advanceTime(2000);
  await setOnline(device, false);

  await restartApp(device);
  await openNews();
  await pressButton(/^Fire drill/);

  expect(await screen.findByRole('heading', { name: POST_FIELDS.title })).toBeOnTheScreen();
});

test("a post's time names the building's zone on a device in another one", async () => {
  const backend = createFakeBackend();
  const building = await createBuilding(backend, { timezone: 'Asia/Tokyo' });
  await publishPost(building);

  await renderAppAs(backend, building.manager);

  expect(await screen.findByText('Today, 14:00 (Tokyo)')).toBeOnTheScreen();
});
