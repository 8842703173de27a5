import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's default on phones. In a browser it would be twice as much. */
const DRAW_DISTANCE = 250;

interface CellProps extends ViewProps {
  index: number;
  ref: Ref<View | null>;
}

function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

function isBefore(first: Element, second: Element): boolean {
  return first.compareDocumentPosition(second) === Node.DOCUMENT_POSITION_FOLLOWING;
}

/** Moving an element blurs it, so the other cells move around the focused one. */
function sortCells(container: Element): void {
  const cells = Array.from(container.children).sort(
    (first, second) => getCellIndex(first) - getCellIndex(second),
  );
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex === -1 ? Math.floor(cells.length / 2) : focusedIndex;

  for (let index = anchorIndex + 1; index < cells.length; index++) {
    const [previousCell, cell] = cells.slice(index - 1, index + 1);
    if (previousCell && cell && isBefore(cell, previousCell)) previousCell.after(cell);
  }
  for (let index = anchorIndex - 1; index >= 0; index--) {
    const [cell, nextCell] = cells.slice(index, index + 2);
    if (cell && nextCell && isBefore(nextCell, cell)) nextCell.before(cell);
  }
}

/** FlashList repositions a recycled cell with CSS, but Tab and screen readers follow DOM order. */
function OrderedCell({ index, ref, ...viewProps }: CellProps): ReactNode {
  const cellRef = useRef<View & HTMLElement>(null);
  const webProps = { dataSet: { index } };

  useImperativeHandle<View | null, View | null>(ref, () => cellRef.current, []);
  useLayoutEffect(() => {
    const container = cellRef.current?.parentElement;
    if (container) sortCells(container);
  }, [index]);

  return <View ref={cellRef} {...viewProps} {...webProps} />;
}

export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList drawDistance={DRAW_DISTANCE} {...props} CellRendererComponent={OrderedCell} />;
}
