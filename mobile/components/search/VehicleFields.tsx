import type { ReactElement } from 'react';
import { allowsUnknown, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { AttributeSection } from './AttributeSection';
import { FieldPair } from './FieldPair';
import { GenerationFields } from './GenerationFields';
import { NamePicker, namePlaceholder } from './NamePicker';
import { YearRangePicker } from './YearRangePicker';

interface VehicleFieldsProps {
  choice: VehicleChoice;
  /** Apply it with `changeChoice`. */
  onChange: (change: Partial<VehicleChoice>) => void;
  /** An alert needs a make. All but a search may name a vehicle that no yard has now. */
  purpose: 'search' | 'alert' | 'myCar';
  makeError?: string | null;
}

/** The fields of one vehicle, for Search, an alert and My cars. Put them in a `Panel`. */
export function VehicleFields({
  choice,
  onChange,
  purpose,
  makeError,
}: VehicleFieldsProps): ReactElement {
  const withUnlisted = purpose !== 'search';
  const required = purpose === 'alert';
  const shown = [
    choice.make ?? namePlaceholder('make', required),
    choice.model ?? namePlaceholder('model'),
  ];
  return (
    <>
      <FieldPair
        letters={Math.max(...shown.map(({ length }) => length))}
        first={
          <NamePicker
            kind="make"
            value={choice.make}
            onChange={(make) => onChange({ make })}
            required={required}
            withUnlisted={withUnlisted}
            error={makeError}
          />
        }
        second={
          <NamePicker
            kind="model"
            make={choice.make}
            value={choice.model}
            onChange={(model) => onChange({ model })}
            withUnlisted={withUnlisted}
          />
        }
      />
      <YearRangePicker years={choice} onChange={onChange} />
      <GenerationFields choice={choice} onChange={onChange} />
      <AttributeSection
        choice={choice}
        onChange={onChange}
        withUnknown={purpose === 'alert' || allowsUnknown(choice)}
      />
    </>
  );
}
