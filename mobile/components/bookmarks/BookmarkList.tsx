import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FailureView } from '@/components/ui/FailureView';
import { StatusView } from '@/components/ui/StatusView';
import { GAP } from '@/constants/theme';
import { useBookmarkCheck } from '@/hooks/bookmarks/useBookmarkCheck';
import { useNow } from '@/hooks/shell/useNow';
import { useBookmarkStore } from '@/store/bookmarks/bookmarkStore';
import { BookmarkRow } from './BookmarkRow';

export function BookmarkList(): ReactElement {
  const bookmarks = useBookmarkStore((state) => state.bookmarks);
  const { failure, recheck } = useBookmarkCheck();
  const [pulled, setPulled] = useState(false);
  const now = useNow();
  return (
    <FlatList
      data={bookmarks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BookmarkRow id={item.id} now={now} />}
      contentContainerStyle={styles.list}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void recheck().finally(() => setPulled(false));
      }}
      ListHeaderComponent={
        failure && bookmarks.length > 0 ? (
          <FailureView
            compact
            failure={failure}
            offlineDetail="These cars are as last seen."
            onRetry={() => void recheck()}
          />
        ) : null
      }
      ListEmptyComponent={
        <StatusView
          icon="bookmark-outline"
          title="Bookmark cars from search results"
          detail="Their row, VIN and yard stay here, even with no signal."
          action={{ label: 'Find a car', icon: 'search', onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ list: { gap: GAP.sm, padding: GAP.lg } });
