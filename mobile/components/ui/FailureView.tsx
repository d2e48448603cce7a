import type { ReactElement } from 'react';
import { describeFailure } from '@/utils/failure';
import { Notice } from './Notice';
import { StatusView } from './StatusView';

interface FailureViewProps {
  failure: unknown;
  onRetry: () => void;
  /** A banner, for when there is still something else to show. */
  compact?: boolean;
  /** What being offline means here, in place of the general advice. */
  offlineDetail?: string;
}

/** "You're offline" or an error, with Retry. */
export function FailureView({
  failure,
  onRetry,
  compact,
  offlineDetail,
}: FailureViewProps): ReactElement {
  const { title, offline, detail: advice } = describeFailure(failure);
  const detail = offline ? (offlineDetail ?? advice) : advice;
  const icon = offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  const retry = { label: 'Retry', onPress: onRetry };
  if (compact) {
    const tone = offline ? 'caution' : 'danger';
    return <Notice tone={tone} icon={icon} title={title} text={detail} action={retry} />;
  }
  return (
    <StatusView icon={icon} title={title} detail={detail} action={{ ...retry, icon: 'refresh' }} />
  );
}
