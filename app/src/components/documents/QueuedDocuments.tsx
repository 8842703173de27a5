import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedDocuments, type QueuedDocument } from '../../services/documents/records';
import { useBuilding } from '../../stores/building';
import { formatFileDetails } from '../../utils/document-text';
import { joinDetails } from '../../utils/text';
import { UploadStatus } from '../outbox/UploadStatus';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { DocumentIcon } from './DocumentIcon';

function QueuedDocumentCard({ item }: { item: QueuedDocument }): ReactNode {
  const { t } = useTranslation();
  const { payload } = item;
  return (
    <Card>
      <ItemSummary
        leading={<DocumentIcon document={payload} />}
        title={payload.title}
        detail={joinDetails(t(`documents.views.${payload.folder}`), formatFileDetails(payload))}
      />
      <UploadStatus item={item} />
    </Card>
  );
}

/** The uploads in the outbox: all of them, or those that replace the file of `documentId`. */
export function QueuedDocuments({ documentId }: { documentId?: string }): ReactNode {
  return useQueuedDocuments(useBuilding().id)
    .filter(({ payload }) => !documentId || payload.documentId === documentId)
    .map((item) => <QueuedDocumentCard key={item.id} item={item} />);
}
