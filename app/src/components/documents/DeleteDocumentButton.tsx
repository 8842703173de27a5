import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { deleteDocument } from '../../services/documents/records';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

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
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    await deleteDocument(document);
    showToast(t('documents.delete.done', { title }));
    onDeleted();
  });

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('documents.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('documents.delete.title')}
          message={t('documents.delete.message', { title })}
          confirmLabel={t('documents.delete.confirm')}
          isBusy={deletion.isPending}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
