import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { GAP } from '@/constants/theme';
import { currentTime } from '@/services/clock';
import { yearRangeError, type YearRange } from '@/utils/search/vehicleChoice';
import { yearOptions } from '@/utils/search/formOptions';

interface YearRangePickerProps {
  years: YearRange;
  onChange: (change: Partial<YearRange>) => void;
}

const LABELS = { year_from: 'From year', year_to: 'To year' } as const;

export function YearRangePicker({ years, onChange }: YearRangePickerProps): ReactElement {
  const [openEnd, setOpenEnd] = useState<keyof YearRange | null>(null);
  const error = yearRangeError(years);
  return (
    <FieldFrame error={error}>
      <View style={styles.pair}>
        {(['year_from', 'year_to'] as const).map((end) => (
          <View key={end} style={styles.half}>
            <PickerField
              label={LABELS[end]}
              icon="calendar-outline"
              value={years[end]?.toString() ?? null}
              placeholder="Any"
              invalid={error !== null}
              onPress={() => setOpenEnd(end)}
            />
          </View>
        ))}
      </View>
      {openEnd && (
        <OptionSheet
          title={LABELS[openEnd]}
          numeric
          options={yearOptions(currentTime())}
          isSelected={(year) => year === years[openEnd]}
          onPick={(year) => onChange({ [openEnd]: year })}
          onClose={() => setOpenEnd(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
