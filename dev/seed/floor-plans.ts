import { FLOOR_LAYOUTS } from './plan-layouts';
import { drawPlan, PLAN_HEIGHT, PLAN_WIDTH } from './plan-shapes';
import {
  callHandler,
  getResourceId,
  listSeedResources,
  renderSvg,
  uploadFile,
  type SeedContext,
} from './seed-context';

export async function seedFloorPlans(seed: SeedContext): Promise<void> {
  const { server, logins, buildingId } = seed;
  const manager = logins.tomas;
  const allResources = await listSeedResources(seed);

  for (const { floor, shapes, resources } of FLOOR_LAYOUTS) {
    const svg = drawPlan([...shapes, ...resources.map(({ shape }) => shape)]);
    const imageUrl = await uploadFile(server, manager, 'document', await renderSvg(svg));
    const plan = await callHandler(server, manager, 'saveFloorPlan', {
      buildingId,
      floor,
      imageUrl,
    });

    for (const { name, x, y } of resources) {
      await callHandler(server, manager, 'savePin', {
        buildingId,
        planId: plan.id,
        resourceId: getResourceId(allResources, name),
        x: x / PLAN_WIDTH,
        y: y / PLAN_HEIGHT,
      });
    }
  }
}
