import { useCommitment } from '../../hooks/schools/useCommitment';
import { ListRow, RowGroup, Section } from '../ui';

/** Lets a player commit to `school` (`{ id, name }`), or undo that. */
export function CommitmentSection({ school, isCommitted }) {
  const { commit, withdraw, isPending } = useCommitment(school);
  return (
    <Section title="Your decision">
      <RowGroup tone={isCommitted ? 'warning' : undefined}>
        <ListRow
          icon="handshake"
          iconColor={isCommitted ? 'gold' : 'accent'}
          title={isCommitted ? `Committed to ${school.name}` : "I've committed here"}
          subtitle={isCommitted ? 'Plans changed? Tap to undo.' : "Tell coaches you've decided."}
          disabled={isPending}
          onPress={isCommitted ? withdraw : commit}
        />
      </RowGroup>
    </Section>
  );
}
