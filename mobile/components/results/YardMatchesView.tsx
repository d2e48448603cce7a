import { useState, type ReactElement } from 'react';
import type { SearchRecord } from '@/store/search/searchStore';
import { NO_FILTERS } from '@/utils/results/filters';
import { ResultsView } from './ResultsView';

interface YardMatchesViewProps {
  search: SearchRecord;
  yardId: string;
}

/** A search's cars at one yard. The filters are its own, so the search's list stays as it was. */
export function YardMatchesView({ search, yardId }: YardMatchesViewProps): ReactElement {
  const [filters, setFilters] = useState({ ...NO_FILTERS, yard_ids: [yardId] });
  return <ResultsView search={{ ...search, filters }} onFilters={setFilters} />;
}
