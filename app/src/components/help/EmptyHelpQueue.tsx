import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { subjectIcons } from '../ui/subject-icons';
import type { HelpQueueFilterProps } from './HelpQueueFilters';

export function EmptyHelpQueue({ filter, onChange }: HelpQueueFilterProps): ReactNode {
  const { t } = useTranslation();
  if (!filter.category && !filter.assignee) {
    return (
      <EmptyState
        {...subjectIcons.help}
        title={t(`help.queue.none.${filter.status}.title`)}
        message={t(`help.queue.none.${filter.status}.message`)}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('help.queue.noMatches')}
      action={{
        label: t('common.clearFilters'),
        onPress: () => onChange({ category: undefined, assignee: undefined }),
      }}
    />
  );
}
