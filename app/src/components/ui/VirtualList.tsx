import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      // The keyboard of a search field covers the last items.
      keyboardDismissMode="on-drag"
      // The list would take the first tap while the keyboard is open, also in a sheet that it renders.
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
