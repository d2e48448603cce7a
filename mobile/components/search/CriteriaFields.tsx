import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useGenerations } from '@/hooks/search/useGenerations';
import { changeCriteria, type SearchCriteria } from '@/utils/search/criteria';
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
  const change = (fields: Partial<SearchCriteria>): void =>
    onChange(changeCriteria(criteria, fields));
  const generations = useGenerations(criteria.make, criteria.model);
  const related = relatedModels(generations, criteria);
  const forAlert = purpose === 'alert';
  return (
    <>
      <NamePicker
        kind="make"
        value={criteria.make}
        onChange={(make) => change({ make })}
        required={forAlert}
        outOfStock={forAlert}
        error={makeError}
      />
      <NamePicker
        kind="model"
        make={criteria.make}
        value={criteria.model}
        onChange={(model) => change({ model })}
        outOfStock={forAlert}
      />
      <YearRangePicker years={criteria} onChange={change} />
      {generations.length > 0 && (
        <GenerationChips generations={generations} years={criteria} onChange={change} />
      )}
      {(related.length > 0 || criteria.related) && (
        <SwitchRow
          label="Include related vehicles"
          detail={
            related.length > 0
              ? `Same platform: ${related.map(describeRelated).join(', ')}`
              : undefined
          }
          value={criteria.related}
          onChange={(value) => change({ related: value })}
        />
      )}
      <YardPicker yardIds={criteria.yard_ids} onChange={(yard_ids) => change({ yard_ids })} />
    </>
  );
}
