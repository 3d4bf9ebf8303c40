import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { isUnavailableError } from '../../services/api/errors';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** Cached data outlives a failed refetch, unless the server now refuses to show it. */
export function hasDisplayableData(query) {
  return query.data !== undefined && !isUnavailableError(query.error);
}

/** The offline, error or loading state of a `query` that has nothing to display. */
export function QueryFallback({
  query,
  compact,
  skeleton = <SkeletonRows count={compact ? 2 : 6} />,
}) {
  if (query.isPaused) return <OfflineState compact={compact} />;
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} compact={compact} />;
  }
  return skeleton;
}

/** Renders `children(data)`, or else the state of `query`. `compact` suits a section. */
export function QueryView({ query, skeleton, compact, children }) {
  useRefetchOnFocus(query);
  if (hasDisplayableData(query)) return children(query.data);
  return <QueryFallback query={query} skeleton={skeleton} compact={compact} />;
}
