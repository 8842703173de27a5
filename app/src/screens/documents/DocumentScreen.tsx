import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentFormSheet } from '../../components/documents/DocumentFormSheet';
import { DocumentViewer } from '../../components/documents/DocumentViewer';
import { DownloadButton } from '../../components/documents/DownloadButton';
import { DownloadStatus } from '../../components/documents/DownloadStatus';
import { QueuedDocuments } from '../../components/documents/QueuedDocuments';
import { QueryPlaceholder } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { useOfflineCopy } from '../../services/documents/offline-copies';
import { listCachedDocuments, useDocument } from '../../services/documents/records';
import { goBack, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { formatFileDetails, formatUploadDate } from '../../utils/document-text';
import { joinDetails } from '../../utils/text';

function DocumentPage({ document }: { document: BuildingDocument }): ReactNode {
  const { t } = useTranslation();
  const { role, timezone } = useBuilding();
  const { isCompact } = useLayout();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen
      title={document.title}
      subtitle={joinDetails(formatFileDetails(document), formatUploadDate(document, timezone))}
      parent="Documents"
      offlineMessage={t('documents.offline')}
      actions={
        <>
          {!isCompact && <DownloadStatus document={document} />}
          {!isCompact && <DownloadButton document={document} />}
          {role === 'manager' && (
            <IconButton
              icon="create-outline"
              label={t('documents.form.editTitle')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </>
      }
    >
      {isCompact && (
        <Row wraps>
          <DownloadButton document={document} />
          <Column style={{ flexGrow: 1 }}>
            <DownloadStatus document={document} />
          </Column>
        </Row>
      )}
      <QueuedDocuments documentId={document.id} />
      <DocumentViewer document={document} />
      {isEditing && <DocumentFormSheet document={document} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { id: buildingId } = useBuilding();
  const query = useDocument(buildingId, documentId);
  const copy = useOfflineCopy(documentId);
  const listedDocument = listCachedDocuments(buildingId).find(({ id }) => id === documentId);
  const cachedDocument = query.data === undefined ? listedDocument : query.data;
  // An offline copy's record is kept current, whereas a cached response can be older.
  const document =
    query.isFetchedAfterMount && query.isSuccess ? query.data : (copy?.document ?? cachedDocument);

  if (document) return <DocumentPage key={document.id} document={document} />;
  return (
    <Screen
      title={t('documents.viewer.title')}
      parent="Documents"
      offlineMessage={t('documents.offline')}
    >
      {document === null ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('documents.viewer.missing.title')}
          message={t('documents.viewer.missing.message')}
          action={{ label: t('documents.all'), onPress: () => goBack('Documents') }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
