import type { FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { VirtualList } from './VirtualList';

interface TransitionSafeListProps<Item> extends FlashListProps<Item> {
  /** Names the kind of item, if `renderItem` changes together with `numColumns`. */
  itemType?: string;
}

/**
 * A `VirtualList` whose items can come from a transition or a deferred value. FlashList changes
 * its layout while rendering, which corrupts it if React interrupts that render. So it gets new
 * items in a synchronous render between the commit and the paint.
 */
export function TransitionSafeList<Item>({
  itemType,
  ...props
}: TransitionSafeListProps<Item>): ReactNode {
  const { data, renderItem, numColumns } = props;
  const [applied, setApplied] = useState({ itemType, props: { data, renderItem, numColumns } });
  const isNewItemType = itemType !== applied.itemType;

  useLayoutEffect(() => {
    // FlashList applies `numColumns` only after a render, in which it would mount as many new
    // items as it had old ones. That render therefore gets none.
    const nextData = isNewItemType ? [] : data;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the purpose.
    setApplied({ itemType, props: { data: nextData, renderItem, numColumns } });
  }, [itemType, isNewItemType, data, renderItem, numColumns]);

  return <VirtualList {...props} {...applied.props} />;
}
