import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/Panel';
import { useSearchStore } from '@/store/searchStore';
import {
  criteriaKey,
  describeCriteria,
  describeYardScope,
  type SearchCriteria,
} from '@/utils/criteria';
import { recentCriteria } from '@/utils/recentSearches';

interface RecentSearchesProps {
  onPick: (criteria: SearchCriteria) => void;
}

export function RecentSearches({ onPick }: RecentSearchesProps): ReactElement | null {
  const recent = recentCriteria(useSearchStore((state) => state.searches));
  if (recent.length === 0) return null;
  return (
    <Panel title="Recent searches">
      <View>
        {recent.map((criteria) => (
          <OptionRow
            key={criteriaKey(criteria)}
            icon="time-outline"
            label={describeCriteria(criteria)}
            note={describeYardScope(criteria.yard_ids)}
            onPress={() => onPick(criteria)}
          />
        ))}
      </View>
    </Panel>
  );
}
