import {
  assigneeFilterSchema,
  helpCategorySchema,
  helpStatusSchema,
} from '@lintel/core/contract/help';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyHelpQueue } from '../../components/help/EmptyHelpQueue';
import {
  HelpQueueFilters,
  type HelpQueueFilterProps,
} from '../../components/help/HelpQueueFilters';
import { HelpQueueSplitView } from '../../components/help/HelpQueueSplitView';
import { HelpRequestCard } from '../../components/help/HelpRequestCard';
import { ListScreen } from '../../components/layout/ListScreen';
import type { ScreenHeaderProps } from '../../components/layout/ScreenHeader';
import { useHelpQueue, type HelpQueueFilter } from '../../services/help';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { sizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

function parseFilter(params: ScreenParams['HelpQueue']): HelpQueueFilter {
  return {
    status: helpStatusSchema.safeParse(params?.status).data ?? 'open',
    category: helpCategorySchema.safeParse(params?.category).data,
    assignee: assigneeFilterSchema.safeParse(params?.assignee).data,
  };
}

export function HelpQueueScreen({ route, navigation }: ScreenProps<'HelpQueue'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { contentWidth } = useLayout();
  const filter = parseFilter(route.params);
  const query = useHelpQueue(building.id, filter);

  const header: ScreenHeaderProps = {
    title: t('help.queue.title'),
    subtitle: building.name,
    parent: 'Admin',
  };
  const filterProps: HelpQueueFilterProps = {
    filter,
    onChange: (changes) => navigation.setParams({ ...changes, requestId: undefined }),
  };

  if (contentWidth > sizes.narrowContent) {
    return (
      <HelpQueueSplitView
        {...filterProps}
        header={header}
        query={query}
        selectedId={route.params?.requestId}
        onSelect={(requestId) => navigation.setParams({ requestId })}
      />
    );
  }
  return (
    <ListScreen
      {...header}
      controls={<HelpQueueFilters {...filterProps} />}
      query={query}
      items={query.data}
      getKey={(request) => request.id}
      renderCard={(request) => <HelpRequestCard request={request} />}
      emptyState={<EmptyHelpQueue {...filterProps} />}
    />
  );
}
