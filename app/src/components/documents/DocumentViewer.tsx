import type { BuildingDocument } from '@lintel/core/contract/documents';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewableFile } from '../../services/documents/viewing';
import { formatFileDetails, isPdf } from '../../utils/document-text';
import { QueryPlaceholder } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';
import { subjectIcons } from '../ui/subject-icons';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';

export function DocumentViewer({ document }: { document: BuildingDocument }): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(0);
  const query = useViewableFile(document, setProgress);

  if (query.error) return <QueryPlaceholder query={query} />;
  if (!query.data) {
    return (
      <Column>
        <EmptyState
          icon="cloud-download-outline"
          tone={subjectIcons.documents.tone}
          title={t('documents.viewer.opening')}
          message={formatFileDetails(document)}
        />
        <ProgressBar value={progress} label={t('common.loading')} />
      </Column>
    );
  }

  const Viewer = isPdf(query.data.file) ? PdfViewer : ImageViewer;
  return (
    <>
      {query.data.fileUrl !== document.fileUrl && (
        <Banner text={t('documents.viewer.showsOldVersion')} />
      )}
      <Viewer title={document.title} {...query.data} />
    </>
  );
}
