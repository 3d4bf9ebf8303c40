import { Section } from '../ui';
import { QueueTiles } from './QueueTiles';

export function MatchDaySection() {
  return (
    <Section title="Match day">
      <QueueTiles />
    </Section>
  );
}
