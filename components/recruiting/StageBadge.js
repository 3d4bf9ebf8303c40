import { getStage } from '../../constants/stages';
import { Badge } from '../ui';

export function StageBadge({ stage }) {
  const { label, tone } = getStage(stage);
  return <Badge icon="bookmark" label={label} tone={tone} />;
}
