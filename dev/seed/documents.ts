import type { DocumentFolder } from '@lintel/core/contract/documents';
import { FLOOR_PLANS } from './document-files/floor-plans';
import { GUIDES } from './document-files/guides';
import { renderFloorPlan } from './document-files/render-floor-plan';
import { renderGuide } from './document-files/render-guide';
import { callHandler, getSeedInstant, uploadFile, type SeedContext } from './seed-context';

interface SeedDocument {
  folder: DocumentFolder;
  title: string;
  content: Promise<Buffer>;
}

export async function seedDocuments(seed: SeedContext): Promise<void> {
  const { server, clock, logins, buildingId } = seed;
  const documents: SeedDocument[] = [
    ...GUIDES.map((guide) => ({ ...guide, content: renderGuide(guide) })),
    ...FLOOR_PLANS.map((plan): SeedDocument => ({
      folder: 'plans',
      title: plan.title,
      content: renderFloorPlan(plan),
    })),
  ];
  for (const [index, { folder, title, content }] of documents.entries()) {
    clock.set(getSeedInstant(seed, -3 - 11 * index, 10));
    const fileUrl = await uploadFile(server, logins.tomas, 'document', await content);
    await callHandler(server, logins.tomas, 'createDocument', {
      buildingId,
      folder,
      title,
      fileUrl,
    });
  }
}
