import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Activity,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';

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

/** Reports whether the effects of the enclosing `Activity` are mounted. */
function ActivityObserver({ onChange }: { onChange(isActive: boolean): void }): ReactNode {
  useLayoutEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/**
 * An unfocused screen has `display: none`, where each row measures 0 px and FlashList would mount
 * all of them. A hidden `Activity` keeps the list's state and stops the effects that measure.
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const isFocused = useIsFocused();
  const [isActive, setIsActive] = useState(isFocused);
  // Without its effects, FlashList keeps its row indexes and would read past the end of shorter data.
  const [activeProps, setActiveProps] = useState(props);
  if (isFocused && isActive && activeProps !== props) setActiveProps(props);

  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <FlashList {...activeProps} CellRendererComponent={OrderedCell} />
      <ActivityObserver onChange={setIsActive} />
    </Activity>
  );
}
