import { useStartConversation } from '../../hooks/messages/useStartConversation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AppText, Button, Column } from '../ui';

const NOTES_BY_STATUS = { pending: 'Awaiting verification', rejected: 'Verification needed' };

/** The Message button of a player's profile. Only recruiters see it. */
export function MessageButton({ playerId, style }) {
  const { recruiter } = useCurrentUser();
  const { startConversation, isStarting } = useStartConversation();
  if (!recruiter) return null;

  const note = NOTES_BY_STATUS[recruiter.status];
  return (
    <Column gap="xs" style={style}>
      <Button
        label="Message"
        icon="message-text"
        disabled={Boolean(note)}
        loading={isStarting}
        onPress={() => startConversation(playerId)}
      />
      {note && (
        <AppText variant="caption" color="gold" align="center">
          {note}
        </AppText>
      )}
    </Column>
  );
}
