import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { BoardRow } from '../../utils/board-rows';
import { QueryPlaceholder, StaleDataBanner, type QueryState } from '../layout/QueryContent';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { useRefreshControl } from '../layout/useRefreshControl';
import { useScreenStyles } from '../layout/useScreenStyles';
import { Column } from '../ui/Stack';
import { VirtualList } from '../ui/VirtualList';
import type { BoardAxis } from './board-geometry';
import type { BoardRowProps } from './BoardTrack';
import { TimelineHeader, TimelineRow } from './TimelineRow';

interface TimelineScreenProps extends ScreenHeaderProps {
  query: QueryState;
  items: BoardRow[];
  axis: BoardAxis;
  getRowProps(row: BoardRow): BoardRowProps;
  controls: ReactNode;
  emptyState: ReactElement;
}

const HOURS_ITEM = 'hours';
const STICKY_INDEXES = [0];

/** The board on a wide screen: virtualized rows below hour labels that stay in view. */
export function TimelineScreen({
  query,
  items,
  axis,
  getRowProps,
  controls,
  emptyState,
  ...header
}: TimelineScreenProps): ReactNode {
  const { container, content } = useScreenStyles();
  const refreshControl = useRefreshControl();
  // A sticky item is drawn outside the content container, so each part has its own padding.
  const { paddingLeft: paddingHorizontal, paddingTop, paddingBottom } = content;
  const hasRows = items.length > 0;

  return (
    <View style={container}>
      <VirtualList<BoardRow | typeof HOURS_ITEM>
        data={hasRows ? [HOURS_ITEM, ...items] : []}
        keyExtractor={(item) => (item === HOURS_ITEM ? item : item.resource.id)}
        getItemType={(item) => (item === HOURS_ITEM ? item : 'row')}
        renderItem={({ item, index }) => (
          <View style={{ paddingHorizontal }}>
            {item === HOURS_ITEM ? (
              <TimelineHeader axis={axis} />
            ) : (
              <TimelineRow {...getRowProps(item)} isLast={index === items.length} />
            )}
          </View>
        )}
        stickyHeaderIndices={hasRows ? STICKY_INDEXES : undefined}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Column style={{ paddingHorizontal, paddingTop, paddingBottom: spacing.md }}>
            <ScreenHeader {...header} />
            <StaleDataBanner query={query} />
            {controls}
            {!hasRows &&
              (query.data === undefined ? <QueryPlaceholder query={query} /> : emptyState)}
          </Column>
        }
      />
    </View>
  );
}
