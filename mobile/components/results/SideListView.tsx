import { useState, type ReactElement } from 'react';
import type { SearchRecord } from '@/store/search/searchStore';
import type { ResultFilters } from '@/utils/results/filters';
import { ResultsView } from './ResultsView';

interface SideListViewProps {
  search: SearchRecord;
  firstFilters: ResultFilters;
}

/** Some of a search's vehicles. The filters are its own, so the search's list stays as it was. */
export function SideListView({ search, firstFilters }: SideListViewProps): ReactElement {
  const [filters, setFilters] = useState(firstFilters);
  return <ResultsView isSideList search={{ ...search, filters }} onFilters={setFilters} />;
}
