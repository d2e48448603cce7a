import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { currentTime } from '@/services/clock';
import { yearRangeError, type YearRange } from '@/utils/search/vehicleChoice';
import { yearOptions } from '@/utils/search/formOptions';
import { FieldPair } from './FieldPair';

interface YearRangePickerProps {
  years: YearRange;
  onChange: (change: Partial<YearRange>) => void;
}

const LABELS = { year_from: 'From year', year_to: 'To year' } as const;

export function YearRangePicker({ years, onChange }: YearRangePickerProps): ReactElement {
  const [openEnd, setOpenEnd] = useState<keyof YearRange | null>(null);
  const error = yearRangeError(years);
  const field = (end: keyof YearRange): ReactElement => (
    <PickerField
      label={LABELS[end]}
      icon="calendar-outline"
      value={years[end]?.toString() ?? null}
      placeholder="Any"
      invalid={error !== null}
      onPress={() => setOpenEnd(end)}
    />
  );
  return (
    <FieldFrame error={error}>
      <FieldPair letters={4} first={field('year_from')} second={field('year_to')} />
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
