import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getNames } from '@/services/repositories/catalogue';
import { nameOptions } from '@/utils/search/formOptions';
import type { ResultsSheetProps } from './sheets';

/** Narrows a yard's inventory to a make, then to a model, with that yard's own counts. */
export function YardNameSheet({ results, onClose }: ResultsSheetProps): ReactElement {
  const { list, change } = results;
  const { make } = list.filters;
  const { yard_ids } = list.criteria;
  const { data, error, refetch } = useQuery({
    queryKey: ['yard-names', list.id, make],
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
