import { newsFieldsSchema, type NewsPost } from '@lintel/core/contract/news';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { ImageSource } from '../services/media';
import {
  createNewsDraft,
  discardNewsDraft,
  getNewsDraftChanges,
  publishNewsDraft,
  saveNewsDraftChanges,
  type NewsDraft,
} from '../services/news/drafts';
import { useBuilding } from '../stores/building';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

const draftSchema = newsFieldsSchema
  .pick({ title: true, body: true })
  .extend({ image: z.custom<ImageSource | null>(), notify: z.boolean() });

export interface NewsEditor {
  form: SchemaForm<NewsDraft, NewsDraft>;
  draft: NewsDraft;
  isNewPost: boolean;
  hasChanges: boolean;
  /** From 0 to 1. */
  uploadProgress: number;
  discardChanges(): void;
}

function pickChanges(draft: NewsDraft, original: NewsDraft): Partial<NewsDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => value !== original[field as keyof NewsDraft]),
  );
}

/** The form for `post`, or for a new one. Every change is stored on the device as a draft. */
export function useNewsEditor(
  post: NewsPost | undefined,
  onPublished: (post: NewsPost) => void,
): NewsEditor {
  const buildingId = useBuilding().id;
  const postId = post?.id;
  const scope = { buildingId, postId };
  const [original] = useState(() => createNewsDraft(post));
  const [uploadProgress, setUploadProgress] = useState(0);

  const form = useSchemaForm<NewsDraft, NewsDraft>({
    schema: draftSchema,
    defaultValues: { ...original, ...getNewsDraftChanges(scope) },
    onSubmit: async () => {
      setUploadProgress(0);
      onPublished(await publishNewsDraft(scope, { onProgress: setUploadProgress }));
    },
  });
  const [title, body, image, notify] = useWatch({
    control: form.control,
    name: ['title', 'body', 'image', 'notify'],
  });
  const draft = { title, body, image, notify };

  useEffect(() => {
    saveNewsDraftChanges(
      { buildingId, postId },
      pickChanges({ title, body, image, notify }, original),
    );
  }, [buildingId, postId, original, title, body, image, notify]);

  return {
    form,
    draft,
    isNewPost: !post,
    hasChanges: Object.keys(pickChanges(draft, original)).length > 0,
    uploadProgress,
    discardChanges: () => {
      discardNewsDraft(scope);
      form.reset(original);
    },
  };
}
