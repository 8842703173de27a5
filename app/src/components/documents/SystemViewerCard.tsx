import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { openInSystemViewer, type ViewableFile } from '../../services/documents/viewing';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';

export interface ViewerProps extends ViewableFile {
  title: string;
}

export function SystemViewerCard({ title, file }: ViewerProps): ReactNode {
  const { t } = useTranslation();
  const open = useAction(() => openInSystemViewer(file));
  return (
    <EmptyState
      icon="document-text-outline"
      tone={subjectIcons.documents.tone}
      title={title}
      message={t('documents.viewer.systemViewer')}
    >
      <Button icon="open-outline" label={t('documents.viewer.openPdf')} onPress={open.run} />
    </EmptyState>
  );
}
