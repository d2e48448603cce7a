import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { generationsQuery } from '@/hooks/search/useGenerations';
import { describeRelated, relatedModels } from '@/utils/search/generations';
import type { VehicleChoice } from '@/utils/search/vehicleChoice';
import { GenerationChips } from './GenerationChips';

interface GenerationFieldsProps {
  choice: VehicleChoice;
  onChange: (change: Partial<VehicleChoice>) => void;
}

/** The ways to widen a model: to a whole generation, and to the models on its platform. */
export function GenerationFields({ choice, onChange }: GenerationFieldsProps): ReactElement {
  const {
    data: generations = [],
    isError,
    refetch,
  } = useQuery(generationsQuery(choice.make, choice.model));
  const related = relatedModels(generations, choice)
    .map((model) => describeRelated(model, choice))
    .join(', ');
  return (
    <>
      {isError && (
        <Notice
          tone="caution"
          icon="alert-circle-outline"
          text="Generations and related vehicles could not be loaded."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {generations.length > 0 && (
        <GenerationChips generations={generations} years={choice} onChange={onChange} />
      )}
      {(related !== '' || choice.related) && (
        <SwitchRow
          label="Include related vehicles"
          detail={related === '' ? undefined : `Same platform: ${related}`}
          value={choice.related}
          onChange={(value) => onChange({ related: value })}
        />
      )}
    </>
  );
}
