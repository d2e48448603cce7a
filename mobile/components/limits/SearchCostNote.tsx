import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useSearchesLeft } from '@/hooks/limits/useSearchesLeft';
import { describeSearchesLeft } from '@/utils/limits/quota';

interface SearchCostNoteProps {
  /** What spends it, when a free button stands nearby. */
  subject?: string;
}

/** Goes beside anything but the Search button that spends a search. Draws nothing for Premium. */
export function SearchCostNote({ subject }: SearchCostNoteProps): ReactElement | null {
  const left = useSearchesLeft();
  if (left === null) return null;
  return (
    <AppText variant="small" color={left > 0 ? 'inkMuted' : 'cautionText'}>
      {`${subject ? `${subject} uses` : 'Uses'} 1 search · ${describeSearchesLeft(left)}`}
    </AppText>
  );
}
