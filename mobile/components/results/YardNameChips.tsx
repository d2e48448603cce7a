import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Results } from '@/hooks/useResults';
import { getNames } from '@/services/repositories/catalogue';
import { nameOptions } from '@/utils/formOptions';

interface YardNameChipsProps {
  results: Results;
}

/** Narrows a yard's inventory to a make, then to a model, with that yard's own counts. */
export function YardNameChips({ results }: YardNameChipsProps): ReactElement | null {
  const { search, filters, change } = results;
  const { make, model } = filters;
  const { yard_ids } = search.criteria;
  const [open, setOpen] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['yard-names', search.id, make],
    queryFn: () => getNames(make, { yard_ids }),
    enabled: open,
  });
  if (model !== null) return null;
  const title = make === null ? 'Make' : 'Model';
  return (
    <>
      <Chip
        icon="car-outline"
        label={`Choose a ${title.toLowerCase()}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={title}
          options={data && nameOptions(data, null, null, false)}
          isSelected={() => false}
          onPick={(name) => change(make === null ? { make: name } : { model: name })}
          onClose={() => setOpen(false)}
          failure={error}
          onRetry={() => void refetch()}
        />
      )}
    </>
  );
}
