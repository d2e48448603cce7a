import type { ReactElement } from 'react';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';
import { changeChoice } from '@/utils/search/vehicleChoice';
import { VehicleFields } from './VehicleFields';
import { YardPicker } from './YardPicker';

interface CriteriaFieldsProps {
  criteria: SearchCriteria;
  onChange: (criteria: SearchCriteria) => void;
  purpose: 'search' | 'alert';
  makeError?: string | null;
}

/** One vehicle and its yards. Put them in a `Panel`. */
export function CriteriaFields({
  criteria,
  onChange,
  ...props
}: CriteriaFieldsProps): ReactElement {
  const [choice] = criteria.vehicles;
  return (
    <>
      <VehicleFields
        {...props}
        choice={choice}
        onChange={(change) =>
          onChange(criteriaFor(changeChoice(choice, change), criteria.yard_ids))
        }
      />
      <YardPicker
        yardIds={criteria.yard_ids}
        onChange={(yard_ids) => onChange({ ...criteria, yard_ids })}
      />
    </>
  );
}
