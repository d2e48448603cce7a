import { useState, type ReactElement } from 'react';
import { BannerSlot } from '@/components/ui/BannerSlot';
import { FailureView } from '@/components/ui/FailureView';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useResults } from '@/hooks/useResults';
import { useYards } from '@/hooks/useYards';
import type { SearchRecord } from '@/store/searchStore';
import { describeCriteria, describeYardScope } from '@/utils/criteria';
import { FiltersSheet } from './FiltersSheet';
import { ResultsList } from './ResultsList';

interface ResultsViewProps {
  search: SearchRecord;
}

/** Results and Yard Inventory. */
export function ResultsView({ search }: ResultsViewProps): ReactElement {
  const results = useResults(search);
  const [filtering, setFiltering] = useState(false);
  const { criteria, kind } = search;
  const yard = useYards().byId[criteria.yard_ids[0] ?? ''];
  const scope = kind === 'yard' ? 'Yard inventory' : describeYardScope(criteria.yard_ids);
  const order = results.filters.sort === 'newest' ? 'newest first' : 'nearest first';
  return (
    <ScreenFrame
      back
      scroll={false}
      title={
        kind === 'yard' && yard ? yard.name : describeCriteria({ ...criteria, related: false })
      }
      subtitle={[criteria.related && 'With related', scope, order].filter(Boolean).join(' · ')}
      actions={
        <GlyphButton icon="options-outline" label="Filters" onPress={() => setFiltering(true)} />
      }
    >
      {results.incomplete && (
        <BannerSlot>
          <FailureView compact failure={results.incomplete} onRetry={results.pages.retry} />
        </BannerSlot>
      )}
      <ResultsList results={results} />
      {filtering && <FiltersSheet results={results} onClose={() => setFiltering(false)} />}
    </ScreenFrame>
  );
}
