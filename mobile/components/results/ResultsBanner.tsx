import type { ReactElement } from 'react';
import { BannerSlot } from '@/components/ui/BannerSlot';
import { FailureView } from '@/components/ui/FailureView';
import { Notice } from '@/components/ui/Notice';
import { useYards } from '@/hooks/location/useYards';
import type { Results } from '@/hooks/results/useResults';
import { timeInWords } from '@/utils/wording';

/** Stays above the list while what it shows is incomplete, or older than what the server has. */
export function ResultsBanner({ results }: { results: Results }): ReactElement | null {
  const { list, pages, update, yardsFailure } = results;
  const { refresh: refreshYards } = useYards();
  const stored = list.filters.view === 'yards' ? pages.first : undefined;
  const banner =
    stored && pages.failure ? (
      <FailureView
        compact
        failure={pages.failure}
        offlineDetail={`These cars are as of ${timeInWords(stored.fetched_at)}.`}
        onRetry={pages.retry}
      />
    ) : yardsFailure ? (
      <FailureView compact failure={yardsFailure} onRetry={refreshYards} />
    ) : (
      update !== null && (
        <Notice
          icon="sync-outline"
          text={`This list has changed: ${update}.`}
          action={{ label: 'Update', onPress: pages.refresh }}
        />
      )
    );
  return banner ? <BannerSlot>{banner}</BannerSlot> : null;
}
