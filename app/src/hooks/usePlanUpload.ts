import { ApiError, hasErrorCode } from '@lintel/core/contract/errors';
import { MAX_UPLOAD_BYTES } from '@lintel/core/contract/media';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { pickFile } from '../services/file-picker';
import { deleteLocalFile } from '../services/files';
import { uploadFloorPlan } from '../services/floor-plans';
import { useBuilding } from '../stores/building';
import { showToast } from '../stores/toast';
import { describeError, reportUnexpectedError } from '../utils/errors';

export const MAX_PLAN_MEGABYTES = MAX_UPLOAD_BYTES.document / 1024 ** 2;
const PLAN_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

interface PlanUpload {
  /** From 0 to 1; null unless an upload is running. */
  progress: number | null;
  errorMessage: string | undefined;
  pickImage(): void;
}

function describeUploadError(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_type')) return t('floorPlans.image.errors.unsupported_type');
  if (hasErrorCode(error, 'too_large')) {
    return t('floorPlans.image.errors.too_large', { megabytes: MAX_PLAN_MEGABYTES });
  }
  return describeError(error);
}

export function usePlanUpload(floor: string): PlanUpload {
  const { id: buildingId } = useBuilding();
  const [progress, setProgress] = useState<number | null>(null);

  const { mutate, error } = useMutation({
    mutationFn: async () => {
      const result = await pickFile(buildingId, PLAN_MIME_TYPES);
      if (!result) return;
      if ('rejection' in result) {
        const code = result.rejection === 'too_large' ? 'too_large' : 'unsupported_type';
        throw new ApiError(code, `pickFile rejected the file as ${result.rejection}`);
      }
      const { file } = result;
      setProgress(0);
      try {
        await uploadFloorPlan({ buildingId, floor }, file, { onProgress: setProgress });
        showToast(t('floorPlans.image.saved'));
      } finally {
        setProgress(null);
        await deleteLocalFile(file);
      }
    },
    onError: reportUnexpectedError,
  });

  return {
    progress,
    errorMessage: error ? describeUploadError(error) : undefined,
    pickImage: mutate,
  };
}
