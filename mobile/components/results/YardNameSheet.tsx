import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Results } from '@/hooks/results/useResults';
import { getNames } from '@/services/repositories/catalogue';
import { nameOptions } from '@/utils/search/formOptions';

interface YardNameSheetProps {
  results: Results;
  onClose: () => void;
}

/** Narrows a yard's inventory to a make, then to a model, with that yard's own counts. */
export function YardNameSheet({ results, onClose }: YardNameSheetProps): ReactElement {
  const { search, filters, change } = results;
  const { make } = filters;
  const { yard_ids } = search.criteria;
  const { data, error, refetch } = useQuery({
    queryKey: ['yard-names', search.id, make],
    queryFn: () => getNames(make, { yard_ids }),
  });
  return (
    <OptionSheet
      title={make === null ? 'Make' : 'Model'}
      options={data && nameOptions(data, null, null, false)}
      isSelected={() => false}
      onPick={(name) => change(make === null ? { make: name } : { model: name })}
      onClose={onClose}
      failure={error}
      onRetry={() => void refetch()}
    />
  );
}
