import {
  ATTRIBUTES,
  formatAttribute,
  type AttributeName,
  type AttributeValue,
} from '@junkyard/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { prefixOption, valuesToOffer } from '@/utils/search/attributeOptions';
import { describeValues } from '@/utils/search/vehicleChoice';
import { toggled } from '@/utils/ui/options';

interface AttributeFieldProps {
  name: AttributeName;
  offered: readonly AttributeValue[];
  chosen: readonly AttributeValue[];
  onChange: (values: AttributeValue[]) => void;
}

/** Three lines of chips. More values go in a sheet. */
const MOST_CHIPS = 9;

export function AttributeField({
  name,
  offered,
  chosen,
  onChange,
}: AttributeFieldProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { label, matchesPrefix } = ATTRIBUTES[name];
  const options = valuesToOffer(offered, chosen).map((value) => ({
    value,
    label: formatAttribute(name, value),
    aliases: [String(value)],
  }));
  const toggle = (value: AttributeValue): void => onChange(toggled(chosen, value));
  if (options.length === 0 && !open) return null;
  if (offered.length <= MOST_CHIPS && !matchesPrefix) {
    return (
      <View>
        <AppText variant="label" color="inkSoft" aria-hidden>
          {label}
        </AppText>
        <ChipRow label={label} wrap>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selected={chosen.includes(option.value)}
              onPress={() => toggle(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    );
  }
  return (
    <>
      <PickerField
        label={label}
        value={describeValues(name, chosen) || null}
        placeholder="Any"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          multiple
          options={options}
          optionFromText={(text) => prefixOption(name, text)}
          isSelected={(value) => chosen.includes(value)}
          onPick={toggle}
          onClose={() => setOpen(false)}
        >
          <ChipRow label="Shortcuts">
            <Chip label="Any" selected={chosen.length === 0} onPress={() => onChange([])} />
          </ChipRow>
        </OptionSheet>
      )}
    </>
  );
}
