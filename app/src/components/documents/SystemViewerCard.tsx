import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { openInSystemViewer, type ViewableFile } from '../../services/documents/viewing';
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
      action={{ label: t('documents.viewer.openPdf'), icon: 'open-outline', onPress: open.run }}
    />
  );
}
