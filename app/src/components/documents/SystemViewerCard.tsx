import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { openInSystemViewer, type ViewableFile } from '../../services/documents/viewing';
import { subjectTones } from '../../theme/colors';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export interface ViewerProps extends ViewableFile {
  title: string;
}

export function SystemViewerCard({ title, file }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const open = useAction(() => openInSystemViewer(file));
  return (
    <EmptyState
      icon="document-text-outline"
      tone={subjectTones.documents}
      title={title}
      message={t('documents.viewer.systemViewer')}
    >
      <Button icon="open-outline" label={t('documents.viewer.openPdf')} onPress={open.run} />
    </EmptyState>
  );
}
