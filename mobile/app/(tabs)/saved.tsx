import type { ReactElement } from 'react';
import { BookmarkList } from '@/components/bookmarks/BookmarkList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function SavedTab(): ReactElement {
  return (
    <ScreenFrame title="Saved" scroll={false}>
      <BookmarkList />
    </ScreenFrame>
  );
}
