import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadProgress, type OutboxItem } from '../../services/outbox/queue';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { DiscardItemButton } from './DiscardItemButton';
import { OutboxStatus } from './OutboxStatus';

/** `OutboxStatus` for an item that is a file: adds a progress bar, and Discard while it is sent. */
export function UploadStatus({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const progress = useUploadProgress(item.id) ?? item.fileUrls.length / item.files.length;

  if (item.refusal) return <OutboxStatus item={item} />;
  return (
    <Row>
      <Column gap="xs" fills>
        <OutboxStatus item={item} />
        <ProgressBar value={progress} label={t('media.uploading')} />
      </Column>
      <DiscardItemButton itemId={item.id} />
    </Row>
  );
}
