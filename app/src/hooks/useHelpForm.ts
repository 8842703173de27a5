import { helpRequestFieldsSchema } from '@lintel/core/contract/help';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../services/files';
import { queueHelpRequest } from '../services/help';
import {
  discardHelpDraft,
  findHelpDraft,
  setHelpDraft,
  type HelpDraft,
} from '../services/help-drafts';
import { useBuilding } from '../stores/building';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

const helpFormSchema = helpRequestFieldsSchema.extend({ photos: z.custom<LocalFile[]>() });

interface HelpForm {
  form: SchemaForm<HelpDraft, z.output<typeof helpFormSchema>>;
  photos: LocalFile[];
  /** The form shows a draft from before the app was last closed. */
  isRestored: boolean;
  hasUnsentChanges: boolean;
  isQueued: boolean;
  discardChanges(): void;
}

/** Stores every change on the device. A stored draft takes the place of `prefilledFields`. */
export function useHelpForm(prefilledFields: Partial<Omit<HelpDraft, 'photos'>> = {}): HelpForm {
  const { id: buildingId } = useBuilding();
  const [original] = useState<HelpDraft>({
    category: prefilledFields.category ?? '',
    location: prefilledFields.location ?? '',
    description: prefilledFields.description ?? '',
    photos: [],
  });
  const [restoredDraft, setRestoredDraft] = useState(() => findHelpDraft(buildingId));
  const [isQueued, setIsQueued] = useState(false);

  const form = useSchemaForm({
    schema: helpFormSchema,
    defaultValues: restoredDraft ?? original,
    onSubmit: async ({ photos, ...fields }) => {
      if (isQueued) return;
      queueHelpRequest(buildingId, fields, photos);
      setIsQueued(true);
    },
  });
  const [category, location, description, photos] = useWatch({
    control: form.control,
    name: ['category', 'location', 'description', 'photos'],
  });
  const isEdited =
    category !== original.category ||
    location !== original.location ||
    description !== original.description ||
    photos.length > 0;
  const hasUnsentChanges = isEdited && !isQueued;

  useEffect(() => {
    setHelpDraft(buildingId, hasUnsentChanges ? { category, location, description, photos } : null);
  }, [buildingId, hasUnsentChanges, category, location, description, photos]);

  return {
    form,
    photos,
    isRestored: restoredDraft !== undefined,
    hasUnsentChanges,
    isQueued,
    discardChanges: () => {
      discardHelpDraft(buildingId);
      setRestoredDraft(undefined);
      form.reset(original);
    },
  };
}
