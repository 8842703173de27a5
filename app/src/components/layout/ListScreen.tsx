import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockSecondTap } from '../../stores/double-tap';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Skeleton } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { TableHeader, TableRow, type RowAction, type TableColumn } from '../ui/Table';
import { TransitionSafeList } from '../ui/TransitionSafeList';
import { QueryPlaceholder, StaleDataBanner, type QueryState } from './QueryContent';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';
import { useScreenStyles } from './useScreenStyles';

export interface ListColumn<Item> extends TableColumn {
  renderCell(item: Item): ReactNode;
}

export interface ListScreenProps<Item> extends ScreenHeaderProps {
  query: QueryState & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(options: { cancelRefetch: boolean }): unknown;
  };
  items: Item[] | undefined;
  getKey(item: Item): string;
  renderCard(item: Item, index: number): ReactNode;
  /** The number of cards side by side. */
  cardColumnCount?: number;
  /** On wide screens, a table with these columns replaces the cards. */
  tableColumns?: ListColumn<Item>[];
  /** Makes the rows of the table pressable. */
  getRowAction?(item: Item): RowAction;
  /** A button of an item removes it, so a double tap would press that of the next item too. */
  removesItemOnPress?: boolean;
  /** Filters and summaries between the header and the items. */
  controls?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized, paged list with its loading, empty, error and offline states. */
export function ListScreen<Item>({
  query,
  items = [],
  getKey,
  renderCard,
  cardColumnCount = 1,
  tableColumns,
  getRowAction,
  removesItemOnPress,
  controls,
  emptyState,
  ...header
}: ListScreenProps<Item>): ReactNode {
  const screenStyles = useScreenStyles();
  const refreshControl = useRefreshControl();
  const { isCompact, cardGap } = useLayout();
  const columns = isCompact ? undefined : tableColumns;
  const columnCount = columns ? 1 : cardColumnCount;
  const placeholder = query.data === undefined ? <QueryPlaceholder query={query} /> : emptyState;

  useLayoutEffect(() => {
    if (removesItemOnPress) blockSecondTap();
  }, [removesItemOnPress, items.length]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (columns) {
      return (
        <TableRow
          columns={columns}
          action={getRowAction?.(item)}
          isLast={index === items.length - 1}
        >
          {columns.map((column, columnIndex) => (
            <View key={columnIndex}>{column.renderCell(item)}</View>
          ))}
        </TableRow>
      );
    }
    // Each gap is split between its two cells so that all cards have the same width.
    const columnIndex = index % columnCount;
    const paddingLeft = (cardGap * columnIndex) / columnCount;
    const paddingRight = (cardGap * (columnCount - 1 - columnIndex)) / columnCount;
    return (
      <View style={[styles.cell, { paddingLeft, paddingRight, paddingBottom: cardGap }]}>
        {renderCard(item, index)}
      </View>
    );
  }

  return (
    <View style={screenStyles.container}>
      <TransitionSafeList
        data={items}
        keyExtractor={getKey}
        renderItem={renderItem}
        numColumns={columnCount}
        contentContainerStyle={screenStyles.content}
        keyboardShouldPersistTaps="handled"
        // A changed filter reorders the items, and the list must not scroll after them.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
        ListHeaderComponent={
          <Column style={!(columns && items.length > 0) && styles.header}>
            <ScreenHeader {...header} />
            <StaleDataBanner query={query} />
            {controls}
            {columns && items.length > 0 && (
              <TableHeader columns={columns} hasRowActions={getRowAction !== undefined} />
            )}
          </Column>
        }
        ListEmptyComponent={items.length === 0 ? placeholder : null}
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  cell: { flexGrow: 1 },
});
