import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchesLeftBadge } from '@/components/limits/SearchesLeftBadge';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FailureView } from '@/components/ui/FailureView';
import { GAP } from '@/constants/theme';
import { useSearchesLeft } from '@/hooks/limits/useSearchesLeft';
import type { SearchForm } from '@/hooks/search/useSearchForm';
import { useOffline } from '@/hooks/shell/useOffline';
import { distinctVehicles } from '@/utils/search/formVehicles';
import { LastYardViewButton } from './LastYardViewButton';

interface SearchFooterProps {
  form: SearchForm;
}

export function SearchFooter({ form }: SearchFooterProps): ReactElement {
  const { failure, yearsReversed, submit } = form;
  const isLimited = useSearchesLeft() !== null;
  const offline = useOffline();
  // Text in the box may yet change the vehicles and their years.
  const typing = form.typed.text !== '';
  const count = distinctVehicles(form.criteria.vehicles).length;
  return (
    <>
      {failure ? <FailureView compact failure={failure} onRetry={submit} /> : null}
      {(offline || failure !== null) && <LastYardViewButton />}
      {yearsReversed && (
        <AppText variant="label" color="dangerText">
          Check the years.
        </AppText>
      )}
      {isLimited && (
        <View style={styles.cost}>
          <View style={styles.badge}>
            <SearchesLeftBadge />
          </View>
          {count > 1 && !typing && (
            <AppText variant="small" color="inkMuted">
              {count} vehicles, 1 search
            </AppText>
          )}
        </View>
      )}
      <ActionButton
        size="large"
        icon="search"
        label="Search"
        busy={form.pending}
        disabled={yearsReversed && !typing}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1 },
  cost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
});
