import { useState, type ReactElement } from 'react';
import { LocationSheet } from '@/components/location/LocationSheet';
import { BannerSlot } from '@/components/ui/BannerSlot';
import { FailureView } from '@/components/ui/FailureView';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useResults } from '@/hooks/results/useResults';
import { useYards } from '@/hooks/location/useYards';
import type { SearchRecord } from '@/store/search/searchStore';
import { describeCriteria, withoutRelated } from '@/utils/search/criteria';
import type { ResultFilters } from '@/utils/results/filters';
import { scopeLine } from '@/utils/results/headline';
import { FiltersSheet } from './FiltersSheet';
import type { ResultsSheet } from './ResultsHeader';
import { ResultsList } from './ResultsList';
import { YardNameSheet } from './YardNameSheet';

interface ResultsViewProps {
  search: SearchRecord;
  onFilters: (filters: ResultFilters) => void;
}

/** Results and Yard Inventory. */
export function ResultsView({ search, onFilters }: ResultsViewProps): ReactElement {
  const results = useResults(search, onFilters);
  const [sheet, setSheet] = useState<ResultsSheet | null>(null);
  const close = (): void => setSheet(null);
  const { criteria, kind } = search;
  const yard = useYards().byId[criteria.yard_ids[0] ?? ''];
  return (
    <ScreenFrame
      back
      scroll={false}
      title={kind === 'yard' && yard ? yard.name : describeCriteria(withoutRelated(criteria))}
      subtitle={scopeLine(search, results.active.length, results.filters.sort)}
      actions={
        <GlyphButton icon="options-outline" label="Filters" onPress={() => setSheet('filters')} />
      }
    >
      {results.incomplete && (
        <BannerSlot>
          <FailureView compact failure={results.incomplete} onRetry={results.pages.retry} />
        </BannerSlot>
      )}
      <ResultsList results={results} onOpen={setSheet} />
      {/* Outside the list: in a browser, a sheet's list that is mounted in another cannot scroll. */}
      {sheet === 'filters' && <FiltersSheet results={results} onClose={close} />}
      {sheet === 'location' && <LocationSheet onClose={close} />}
      {sheet === 'name' && <YardNameSheet results={results} onClose={close} />}
    </ScreenFrame>
  );
}
