import * as Clipboard from 'expo-clipboard';

import { showToast } from '../../stores/toast';
import { AppText, Button, Card, Section } from '../ui';

async function copyLobbyDetails(details) {
  await Clipboard.setStringAsync(details);
  showToast('Lobby details copied');
}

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
              onPress={() => copyLobbyDetails(details)}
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
