import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labeled choice of one among a few. */
export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View>
      <AppText variant="label" color="inkSoft">
        {label}
      </AppText>
      <ChipRow label={label} role="radiogroup" wrap>
        {choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            role="radio"
            label={choice.label}
            selected={choice.value === value}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
