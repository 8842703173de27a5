import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { VirtualList } from './VirtualList';

/**
 * A `VirtualList` whose items can come from a transition or a deferred value. FlashList changes
 * its layout while rendering, which corrupts it if React interrupts that render. So it gets new
 * items in a synchronous render between the commit and the paint.
 */
export function TransitionSafeList<Item>(props: FlashListProps<Item>): ReactNode {
  const { data, renderItem, numColumns } = props;
  const [applied, setApplied] = useState({ data, renderItem, numColumns });
  const listRef = useRef<FlashListRef<Item>>(null);
  const topItemRef = useRef<Item>(undefined);
  const hasNewColumnCount = numColumns !== applied.numColumns;

  useLayoutEffect(() => {
    const list = listRef.current;
    if (hasNewColumnCount) topItemRef.current = list?.props.data?.[list.getFirstVisibleIndex()];
    // FlashList applies `numColumns` only after a render, in which it would mount as many new
    // items as it had old ones. It also keeps the heights of the old rows. That render
    // therefore gets no items.
    const nextData = hasNewColumnCount ? [] : data;
    // oxlint-disable-next-line react/set-state-in-effect -- The second render is the purpose.
    setApplied({ data: nextData, renderItem, numColumns });
  }, [hasNewColumnCount, data, renderItem, numColumns]);

  // The render without items has reset the scroll position.
  useEffect(() => {
    if (!topItemRef.current || !applied.data?.length) return;
    const index = applied.data.indexOf(topItemRef.current);
    topItemRef.current = undefined;
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [applied.data]);

  return <VirtualList {...props} {...applied} ref={listRef} />;
}
