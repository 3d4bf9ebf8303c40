import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { formatClassAndState } from '../../utils/players';
import { ProfileHeader } from '../layout';
import { Avatar, Badge, Row } from '../ui';

/** The `hero` of a player's profile. */
export function PlayerHeader({ player }) {
  return (
    <ProfileHeader
      avatar={<Avatar name={player.display_name} size={80} ringColor="accent" />}
      title={player.display_name}
      tagline={player.gamer_tag}
      subtitle={formatClassAndState(player)}
    >
      {(player.is_interested || player.committed_school) && (
        <Row wrap gap="xs" style={styles.badges}>
          {player.is_interested && <Badge icon="heart" label="Interested in you" tone="accent" />}
          {player.committed_school && (
            <Badge
              icon="school"
              label={`Committed to ${player.committed_school.name}`}
              tone="success"
            />
          )}
        </Row>
      )}
    </ProfileHeader>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
