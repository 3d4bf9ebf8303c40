import { copyText } from '../../services/clipboard';
import { AppText, Button, Card, Section } from '../ui';

/** `details` is empty until an Organizer shares them. */
export function LobbySection({ details }) {
  return (
    <Section title="Lobby">
      <Card>
        {details === '' ? (
          <AppText color="muted">The organizer hasn't shared lobby details yet.</AppText>
        ) : (
          <>
            <AppText selectable variant="bodyStrong">
              {details}
            </AppText>
            <Button
              compact
              variant="secondary"
              icon="content-copy"
              label="Copy"
              aria-label="Copy lobby details"
              onPress={() => copyText(details, 'Lobby details copied')}
            />
          </>
        )}
        <AppText variant="small" color="dim">
          Only the two players and organizers can see this.
        </AppText>
      </Card>
    </Section>
  );
}
