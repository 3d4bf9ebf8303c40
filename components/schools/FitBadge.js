import { isFullFit } from '../../utils/schools';
import { Badge } from '../ui';

/** `fit` is `{ met_count, requirement_count }`. */
export function FitBadge({ fit }) {
  if (isFullFit(fit)) return <Badge tone="success" icon="check-circle" label="Fits you" />;

  const isClose = fit.met_count * 2 > fit.requirement_count;
  return (
    <Badge
      tone={isClose ? 'success' : 'neutral'}
      label={`You meet ${fit.met_count} of ${fit.requirement_count}`}
    />
  );
}
