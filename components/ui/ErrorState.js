import { getErrorMessage, isUnavailableError } from '../../services/api/errors';
import { recheckConnectivity } from '../../services/connectivity';
import { EmptyState } from './EmptyState';

export function createRetryAction(onPress) {
  return { label: 'Retry', icon: 'refresh', variant: 'secondary', onPress };
}

export function OfflineState({ onRetry = recheckConnectivity, compact }) {
  return (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title="You're offline"
      message="This will load when you reconnect."
      action={createRetryAction(onRetry)}
      compact={compact}
    />
  );
}

export function ErrorState({ error, onRetry, compact }) {
  if (error?.code === 'offline') return <OfflineState onRetry={onRetry} compact={compact} />;

  const isUnavailable = isUnavailableError(error);
  return (
    <EmptyState
      icon={isUnavailable ? 'eye-off-outline' : 'alert-circle-outline'}
      tone={isUnavailable ? 'neutral' : 'danger'}
      title={isUnavailable ? "This isn't available" : "Couldn't load this"}
      message={getErrorMessage(error)}
      action={createRetryAction(onRetry)}
      compact={compact}
    />
  );
}
