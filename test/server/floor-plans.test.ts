import { expect, test } from 'vitest';
import { createBuilding } from '../support/factories';
import { addFloorPlan, uploadPlanImage } from '../support/floor-plans';
import { createPdf, downloadMedia, uploadFile } from '../support/media';
import { setUpServer } from '../support/set-up-server';

const server = setUpServer();

test('rejects a PDF and stores no plan', async () => {
  const { buildingId, manager } = await createBuilding(server);
  const { url: imageUrl } = await uploadFile(manager, 'document', createPdf());

  await expect(
    manager.call('saveFloorPlan', { buildingId, floor: '2', imageUrl }),
  ).rejects.toMatchObject({ code: 'unsupported_type' });

  expect((await manager.call('listFloorPlans', { buildingId })).items).toEqual([]);
});

test('rejects a replacement that is too small and keeps the current image', async () => {
  const { buildingId, manager } = await createBuilding(server);
  const plan = await addFloorPlan({ buildingId, manager });
  const imageUrl = await uploadPlanImage(manager, { width: 800, height: 299 });

  await expect(
    manager.call('saveFloorPlan', { buildingId, floor: plan.floor, imageUrl }),
  ).rejects.toMatchObject({ code: 'image_too_small' });

  expect((await downloadMedia(manager, plan.imageUrl)).status).toBe(200);
});

test('concurrent uploads for one floor, in different case, make one plan', async () => {
  const { buildingId, manager } = await createBuilding(server);

  await Promise.all(
    ['Ground', 'GROUND'].map((floor) => addFloorPlan({ buildingId, manager }, floor)),
  );

  expect((await manager.call('listFloorPlans', { buildingId })).items).toHaveLength(1);
});

test('deleting a plan deletes its image', async () => {
  const { buildingId, manager } = await createBuilding(server);
  const plan = await addFloorPlan({ buildingId, manager });

  await manager.call('deleteFloorPlan', { buildingId, planId: plan.id });

  expect((await downloadMedia(manager, plan.imageUrl)).status).toBe(404);
});
