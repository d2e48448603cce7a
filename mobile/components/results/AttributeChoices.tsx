import { ATTRIBUTES, formatAttribute, type AttributeValue } from '@junkyard/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { commonestValues, type AttributeGroup } from '@/utils/results/attributeChoices';
import { withCount } from '@/utils/results/filterChips';
import { formatCount } from '@/utils/wording';

const VALUES_AT_FIRST = 9;

interface AttributeChoicesProps {
  group: AttributeGroup;
  onChange: (values: AttributeValue[]) => void;
}

/** One attribute's values with their counts. Any number of them can be on. */
export function AttributeChoices({ group, onChange }: AttributeChoicesProps): ReactElement {
  const { name, values, unknownCount } = group;
  const [showsAll, setShowsAll] = useState(false);
  const offered = showsAll ? values : commonestValues(values, VALUES_AT_FIRST);
  const toggle = (value: AttributeValue): void =>
    onChange(values.flatMap((each) => (each.chosen !== (each.value === value) ? each.value : [])));
  const { label } = ATTRIBUTES[name];
  return (
    <View>
      <AppText variant="label" color="inkSoft">
        {label}
        {unknownCount > 0 && (
          <AppText variant="note" color="inkMuted">
            {` · not known for ${formatCount(unknownCount)}`}
          </AppText>
        )}
      </AppText>
      <ChipRow label={label} wrap>
        {offered.map(({ value, count, chosen }) => (
          <Chip
            key={value}
            label={withCount(formatAttribute(name, value), count)}
            selected={chosen}
            onPress={() => toggle(value)}
          />
        ))}
        {offered.length < values.length && (
          <Chip
            icon="add"
            label={`${formatCount(values.length - offered.length)} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}
