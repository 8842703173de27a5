import type { BuildingDocument } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDocument } from '../../services/documents/records';
import { showToast } from '../../stores/toast';
import { ConfirmButton } from '../layout/ConfirmButton';

interface DeleteDocumentButtonProps {
  document: BuildingDocument;
  onDeleted(): void;
}

export function DeleteDocumentButton({
  document,
  onDeleted,
}: DeleteDocumentButtonProps): ReactNode {
  const { t } = useTranslation();
  const { title } = document;

  async function confirmDeletion(): Promise<void> {
    await deleteDocument(document);
    showToast(t('documents.delete.done', { title }));
    onDeleted();
  }

  return (
    <ConfirmButton
      variant="dangerOutline"
      label={t('documents.delete.action')}
      confirmation={{
        title: t('documents.delete.title'),
        message: t('documents.delete.message', { title }),
        confirmLabel: t('documents.delete.confirm'),
      }}
      onConfirm={confirmDeletion}
    />
  );
}
