import type { ReactElement } from 'react';
import { SavedList } from '@/components/saved/SavedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function SavedTab(): ReactElement {
  return (
    <ScreenFrame title="Saved" scroll={false}>
      <SavedList />
    </ScreenFrame>
  );
}
