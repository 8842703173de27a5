import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceScreen } from '../../services/navigation';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';

export function MissingPost(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...subjectIcons.news}
      title={t('news.missing.title')}
      message={t('news.missing.message')}
      action={{ label: t('news.missing.action'), onPress: () => replaceScreen('NewsList') }}
    />
  );
}
