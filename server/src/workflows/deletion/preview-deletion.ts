import type { HandlerResult } from '@lintel/core/contract/api';
import type { Succession } from '@lintel/core/contract/deletion';
import { getErasureTime } from '@lintel/core/rules/deletion-rules';
import type { ServerContext } from '../../context';
import {
  findSuccessor,
  listBuildingsWithoutOtherManager,
} from '../../domains/deletion/queries/buildings';
import { countPersonalData } from '../../personal-data/personal-rows';
import { getDataSubject } from './subject-transaction';

export async function previewDeletion(
  context: ServerContext,
  userId: string,
): Promise<HandlerResult<'previewDeletion'>> {
  const { db, clock } = context;
  const successions: Succession[] = [];
  for (const { buildingId, buildingName } of await listBuildingsWithoutOtherManager(db, userId)) {
    const successor = await findSuccessor(db, { buildingId, userId });
    successions.push({ buildingId, buildingName, successor });
  }
  const erasedBuildingIds = successions
    .filter(({ successor }) => !successor)
    .map(({ buildingId }) => buildingId);
  return {
    eraseAt: getErasureTime(clock.now()),
    counts: await countPersonalData(context, await getDataSubject(db, userId), erasedBuildingIds),
    successions,
  };
}
