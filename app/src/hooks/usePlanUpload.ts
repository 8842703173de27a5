import { ApiError } from '@lintel/core/contract/errors';
import { isSameFloor } from '@lintel/core/rules/floors';
import { useMutation } from '@tanstack/react-query';
import { pickFile } from '../services/file-picker';
import { queueFloorPlan, useQueuedFloorPlans } from '../services/floor-plans';
import { removeOutboxItem, type OutboxItem } from '../services/outbox/queue';
import { useBuilding } from '../stores/building';
import { describePlanError } from '../utils/plan-text';

const PLAN_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

interface PlanUpload {
  queuedItem: OutboxItem | undefined;
  /** Why the picked file was not queued. */
  errorMessage: string | undefined;
  /** The picked image replaces `queuedItem`. */
  pickImage(): void;
}

export function usePlanUpload(floor: string): PlanUpload {
  const { id: buildingId } = useBuilding();
  const queuedItem = useQueuedFloorPlans(buildingId).find(({ payload }) =>
    isSameFloor(payload.floor, floor),
  );

  const { mutate, error } = useMutation({
    mutationFn: async () => {
      const result = await pickFile(buildingId, PLAN_MIME_TYPES);
      if (!result) return;
      if ('rejection' in result) {
        // Its refusal would show beside this file's.
        if (queuedItem?.refusal) removeOutboxItem(queuedItem.id);
        const code = result.rejection === 'too_large' ? 'too_large' : 'unsupported_type';
        throw new ApiError(code, `pickFile rejected the file as ${result.rejection}`);
      }
      if (queuedItem) removeOutboxItem(queuedItem.id);
      await queueFloorPlan({ buildingId, floor }, result.file);
    },
  });

  return {
    queuedItem,
    errorMessage: error ? describePlanError(error) : undefined,
    pickImage: mutate,
  };
}
