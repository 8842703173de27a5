import {
  documentFieldsSchema,
  type BuildingDocument,
  type DocumentFolder,
} from '@lintel/core/contract/documents';
import { hasErrorCode } from '@lintel/core/contract/errors';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PickedFile } from '../services/file-picker';
import { createDocument, updateDocument } from '../services/documents/records';
import { deleteLocalFile } from '../services/files';
import { uploadFile } from '../services/media';
import { useBuilding } from '../stores/building';
import { showToast } from '../stores/toast';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

const documentFormSchema = documentFieldsSchema
  .omit({ fileUrl: true })
  .extend({ file: z.custom<PickedFile | null>() });
type DocumentFormValues = z.infer<typeof documentFormSchema>;

export interface DocumentFormOptions {
  /** The document to edit; without it, the form uploads one into `defaultFolder`. */
  document?: BuildingDocument;
  defaultFolder?: DocumentFolder;
  onClose(): void;
}

export interface DocumentForm extends SchemaForm<DocumentFormValues, DocumentFormValues> {
  /** From 0 to 1 while a file is being sent; otherwise undefined. */
  uploadProgress: number | undefined;
}

/** Submitting again after a failure repeats only the step that failed. */
export function useDocumentForm({
  document,
  defaultFolder = 'plans',
  onClose,
}: DocumentFormOptions): DocumentForm {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const [newDocumentId] = useState(() => randomUUID());
  const [progress, setProgress] = useState(0);
  const uploadRef = useRef<{ signal?: AbortSignal; url?: string }>({});

  async function uploadOnce(file: PickedFile): Promise<string> {
    const upload = uploadRef.current;
    if (upload.url) return upload.url;
    setProgress(0);
    const options = { signal: upload.signal, onProgress: setProgress };
    upload.url = (await uploadFile(file, 'document', options)).url;
    return upload.url;
  }

  async function saveDocument({ file, ...fields }: DocumentFormValues): Promise<void> {
    const fileUrl = file ? await uploadOnce(file) : undefined;
    if (document) await updateDocument({ ...fields, buildingId, documentId: document.id, fileUrl });
    else if (fileUrl) await createDocument({ ...fields, buildingId, id: newDocumentId, fileUrl });
    showToast(t(`documents.form.${document ? 'saved' : 'uploaded'}`, { title: fields.title }));
    onClose();
  }

  const form = useSchemaForm({
    schema: documentFormSchema.refine(({ file }) => document !== undefined || file !== null, {
      path: ['file'],
      message: t('documents.form.fileRequired'),
    }),
    defaultValues: {
      title: document?.title ?? '',
      folder: document?.folder ?? defaultFolder,
      file: null,
    },
    fieldErrors: {
      unsupported_type: { field: 'file', message: t('documents.form.unreadable') },
      too_large: { field: 'file', message: t('documents.form.tooManyPixels') },
    },
    onSubmit: (values) =>
      saveDocument(values).catch((error: unknown) => {
        if (hasErrorCode(error, 'media_unavailable')) uploadRef.current.url = undefined;
        throw error;
      }),
  });

  // Choosing another file or closing the form aborts the upload and deletes the local copy.
  const { path, mimeType } = useWatch({ control: form.control, name: 'file' }) ?? {};
  useEffect(() => {
    if (!path || !mimeType) return undefined;
    const controller = new AbortController();
    uploadRef.current = { signal: controller.signal };
    return () => {
      controller.abort();
      void deleteLocalFile({ path, mimeType });
    };
  }, [path, mimeType]);

  return { ...form, uploadProgress: form.isSubmitting && path ? progress : undefined };
}
