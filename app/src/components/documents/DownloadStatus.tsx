import type { BuildingDocument } from '@lintel/core/contract/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadProgress, useOfflineCopy } from '../../services/documents/offline-copies';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Stack';

/** The progress of a download, or the state of the offline copy; nothing if there is neither. */
export function DownloadStatus({ document }: { document: BuildingDocument }): ReactNode {
  const { t } = useTranslation();
  const { id, title, fileUrl } = document;
  const copy = useOfflineCopy(id);
  const progress = useDownloadProgress(id);

  if (progress !== undefined) {
    return <ProgressBar value={progress} label={t('documents.copy.downloading', { title })} />;
  }
  if (!copy) return null;
  return (
    <Row>
      {copy.fileUrl === fileUrl ? (
        <Pill tone="success" label={t('documents.copy.savedStatus')} />
      ) : (
        <Pill tone="warning" label={t('documents.copy.outdatedStatus')} />
      )}
    </Row>
  );
}
