import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** Unlike a FlatList on a phone, it may stand inside a page that scrolls. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} nestedScrollEnabled />
  );
}
