import {
  documentFieldsSchema,
  type BuildingDocument,
  type DocumentFolder,
} from '@lintel/core/contract/documents';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PickedFile } from '../services/file-picker';
import { queueDocument, updateDocument } from '../services/documents/records';
import { deleteLocalFile } from '../services/files';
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

export type DocumentForm = SchemaForm<DocumentFormValues, DocumentFormValues>;

/** A new title or folder is saved at once, and a file goes to the outbox. */
export function useDocumentForm({
  document,
  defaultFolder = 'plans',
  onClose,
}: DocumentFormOptions): DocumentForm {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();

  async function saveDocument({ file, title, folder }: DocumentFormValues): Promise<void> {
    if (document && (title !== document.title || folder !== document.folder)) {
      await updateDocument({ buildingId, documentId: document.id, title, folder });
    }
    if (file) await queueDocument({ buildingId, documentId: document?.id, title, folder }, file);
    else showToast(t('documents.form.saved', { title }));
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
    onSubmit: saveDocument,
  });

  // Choosing another file or closing the form deletes the picked one.
  const { path, mimeType } = useWatch({ control: form.control, name: 'file' }) ?? {};
  useEffect(() => {
    if (!path || !mimeType) return undefined;
    return () => void deleteLocalFile({ path, mimeType });
  }, [path, mimeType]);

  return form;
}
