import type { ReactElement } from 'react';
import { LocationBar } from '@/components/location/LocationBar';
import { MyCarChips } from '@/components/myCars/MyCarChips';
import { RecentSearches } from '@/components/search/RecentSearches';
import { SearchFooter } from '@/components/search/SearchFooter';
import { SearchVehicles } from '@/components/search/SearchVehicles';
import { TypedSearchField } from '@/components/search/TypedSearchField';
import { YardPicker } from '@/components/search/YardPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSearchForm } from '@/hooks/search/useSearchForm';
import { changeSearchForm, fillSearchForm } from '@/store/search/searchFormStore';
import { BLANK_CRITERIA, isBlank } from '@/utils/search/criteria';

export default function SearchTab(): ReactElement {
  const form = useSearchForm();
  const { criteria } = form;
  return (
    <ScreenFrame
      title="Find a donor car"
      scrollRef={form.scrollRef}
      actions={
        !isBlank(criteria) && (
          <ActionButton
            variant="plain"
            label="Clear"
            onPress={() => fillSearchForm(BLANK_CRITERIA)}
          />
        )
      }
      footer={<SearchFooter form={form} />}
    >
      <MyCarChips
        vehicles={criteria.vehicles}
        onChange={(vehicles) => fillSearchForm({ vehicles })}
      />
      <LocationBar />
      <Panel>
        <TypedSearchField typed={form.typed} placeholder="98 civic, 99-06 silverado" />
        <SearchVehicles key={form.fills} form={form} />
        <YardPicker
          yardIds={criteria.yard_ids}
          onChange={(yard_ids) => changeSearchForm({ yard_ids })}
        />
      </Panel>
      <RecentSearches onPick={fillSearchForm} />
    </ScreenFrame>
  );
}
