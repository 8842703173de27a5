import { Readable } from 'node:stream';
import sharp from 'sharp';
import { FLOOR_LAYOUTS } from './plan-layouts';
import { drawPlan, PLAN_HEIGHT, PLAN_WIDTH } from './plan-shapes';
import { callHandler, type SeedContext } from './seed-context';

export async function seedFloorPlans({ server, logins, buildingId }: SeedContext): Promise<void> {
  const manager = logins.tomas;
  const { items } = await callHandler(server, manager, 'listResources', { buildingId });

  for (const { floor, shapes, resources } of FLOOR_LAYOUTS) {
    const svg = drawPlan([...shapes, ...resources.map(({ shape }) => shape)]);
    const file = Readable.from([await sharp(Buffer.from(svg)).png().toBuffer()]);
    const { url } = await callHandler(server, manager, 'uploadMedia', {
      purpose: 'document',
      file,
    });
    const plan = await callHandler(server, manager, 'saveFloorPlan', {
      buildingId,
      floor,
      imageUrl: url,
    });

    for (const { name, x, y } of resources) {
      await callHandler(server, manager, 'savePin', {
        buildingId,
        planId: plan.id,
        resourceId: items.find((resource) => resource.name === name)?.id ?? '',
        x: x / PLAN_WIDTH,
        y: y / PLAN_HEIGHT,
      });
    }
  }
}
