import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useGenerations } from '@/hooks/search/useGenerations';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';
import { changeChoice, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { describeRelated, relatedModels } from '@/utils/search/generations';
import { GenerationChips } from './GenerationChips';
import { NamePicker } from './NamePicker';
import { YardPicker } from './YardPicker';
import { YearRangePicker } from './YearRangePicker';

interface CriteriaFieldsProps {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
  /** An alert needs a make, and may watch for names that are out of stock. */
  purpose: 'search' | 'alert';
  makeError?: string | null;
}

/** The fields of Search and of the Alert Editor. Put them in a `Panel`. */
export function CriteriaFields({
  criteria,
  onChange,
  purpose,
  makeError,
}: CriteriaFieldsProps): ReactElement {
  const [choice] = criteria.vehicles;
  const change = (fields: Partial<VehicleChoice>): void =>
    onChange(criteriaFor(changeChoice(choice, fields), criteria.yard_ids));
  const generations = useGenerations(choice.make, choice.model);
  const related = relatedModels(generations, choice);
  const forAlert = purpose === 'alert';
  return (
    <>
      <NamePicker
        kind="make"
        value={choice.make}
        onChange={(make) => change({ make })}
        required={forAlert}
        outOfStock={forAlert}
        error={makeError}
      />
      <NamePicker
        kind="model"
        make={choice.make}
        value={choice.model}
        onChange={(model) => change({ model })}
        outOfStock={forAlert}
      />
      <YearRangePicker years={choice} onChange={change} />
      {generations.length > 0 && (
        <GenerationChips generations={generations} years={choice} onChange={change} />
      )}
      {(related.length > 0 || choice.related) && (
        <SwitchRow
          label="Include related vehicles"
          detail={
            related.length > 0
              ? `Same platform: ${related.map(describeRelated).join(', ')}`
              : undefined
          }
          value={choice.related}
          onChange={(value) => change({ related: value })}
        />
      )}
      <YardPicker
        yardIds={criteria.yard_ids}
        onChange={(yard_ids) => onChange({ ...criteria, yard_ids })}
      />
    </>
  );
}
