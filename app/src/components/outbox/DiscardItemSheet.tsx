import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeOutboxItem } from '../../services/outbox/queue';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DiscardItemSheetProps {
  itemId: string;
  onClose(): void;
}

export function DiscardItemSheet({ itemId, onClose }: DiscardItemSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('outbox.discard.title')}
      message={t('outbox.discard.message')}
      confirmLabel={t('outbox.discard.label')}
      onConfirm={() => {
        removeOutboxItem(itemId);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
