import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** A list that recycles its rows would give the Tab key a shuffled order. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList {...props} initialNumToRender={6} windowSize={4} />;
}
