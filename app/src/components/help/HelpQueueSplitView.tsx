import type { HelpRequest } from '@lintel/core/contract/help';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services/client/pagination';
import { useHelpRequest } from '../../services/help';
import { useBuilding } from '../../stores/building';
import { spacing } from '../../theme/metrics';
import { QueryContent } from '../layout/QueryContent';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { useRefreshControl } from '../layout/useRefreshControl';
import { useScreenStyles } from '../layout/useScreenStyles';
import { Column, Row } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';
import { EmptyHelpQueue } from './EmptyHelpQueue';
import { HelpQueueFilters, type HelpQueueFilterProps } from './HelpQueueFilters';
import { HelpRequestCard } from './HelpRequestCard';
import { HelpRequestDetail } from './HelpRequestDetail';

interface HelpQueueSplitViewProps extends HelpQueueFilterProps {
  header: ScreenHeaderProps;
  query: PagedQuery<HelpRequest>;
  selectedId: string | undefined;
  onSelect(requestId: string): void;
}

/** Loaded by id, so that it stays open when a change takes it out of the filtered list. */
function SelectedRequest({
  requestId,
  listedRequest,
}: {
  requestId: string;
  listedRequest: HelpRequest | undefined;
}): ReactNode {
  const query = useHelpRequest(useBuilding(), requestId);
  return (
    <QueryContent query={{ ...query, data: query.data ?? listedRequest }}>
      {(request) => <HelpRequestDetail request={request} />}
    </QueryContent>
  );
}

/** The queue beside the selected request, for wide screens. */
export function HelpQueueSplitView({
  header,
  query,
  selectedId,
  onSelect,
  ...filterProps
}: HelpQueueSplitViewProps): ReactNode {
  const { t } = useTranslation();
  const screenStyles = useScreenStyles();
  const refreshControl = useRefreshControl();
  const firstId = query.data?.[0]?.id;
  const isEmpty = query.data?.length === 0 && selectedId === undefined;

  // The selection is stored, so that a new request does not replace the one being read.
  useEffect(() => {
    if (!selectedId && firstId) onSelect(firstId);
  }, [selectedId, firstId, onSelect]);

  return (
    <View style={screenStyles.container}>
      <Column fills style={[screenStyles.content, styles.content]}>
        <ScreenHeader {...header} />
        <Row gap="xl" align="stretch" fills>
          <Column
            role="region"
            aria-label={t('help.queue.requests')}
            style={isEmpty ? styles.fullList : styles.list}
          >
            <HelpQueueFilters {...filterProps} />
            <QueryContent query={query}>
              {(requests) => (
                <VirtualList
                  data={requests}
                  keyExtractor={(request) => request.id}
                  maintainVisibleContentPosition={{ disabled: true }}
                  refreshControl={refreshControl}
                  onEndReached={() =>
                    query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
                  }
                  renderItem={({ item }) => (
                    <View style={styles.cell}>
                      <HelpRequestCard
                        request={item}
                        isSelected={item.id === selectedId}
                        onPress={() => onSelect(item.id)}
                      />
                    </View>
                  )}
                  ListEmptyComponent={<EmptyHelpQueue {...filterProps} />}
                />
              )}
            </QueryContent>
          </Column>
          {selectedId !== undefined && (
            <ScrollView
              key={selectedId}
              role="region"
              aria-label={t('help.queue.selectedRequest')}
              keyboardShouldPersistTaps="handled"
              style={styles.detail}
              contentContainerStyle={styles.detailContent}
            >
              <SelectedRequest
                requestId={selectedId}
                listedRequest={query.data?.find(({ id }) => id === selectedId)}
              />
            </ScrollView>
          )}
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  list: { width: '45%' },
  fullList: { flex: 1 },
  cell: { paddingBottom: spacing.md },
  detail: { flex: 1 },
  detailContent: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
