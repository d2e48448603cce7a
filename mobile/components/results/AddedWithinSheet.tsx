import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { countOf } from '@/utils/wording';
import type { ResultsSheetProps } from './sheets';

const TITLE = 'Added within';

export function AddedWithinSheet({ results, onClose }: ResultsSheetProps): ReactElement {
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <View role="radiogroup" aria-label={TITLE}>
        {results.dateChoices.map(({ value, words, count }) => (
          <OptionRow
            key={String(value)}
            role="radio"
            label={words}
            note={count === undefined ? undefined : countOf(count, 'vehicle')}
            selected={value === results.list.filters.added_within_days}
            onPress={() => {
              results.change({ added_within_days: value });
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
