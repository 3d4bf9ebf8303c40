import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScreenHeader } from '../../components/layout';
import { MessageButton } from '../../components/messages/MessageButton';
import { GpaVerificationButton } from '../../components/players/GpaVerificationButton';
import { HiddenProfile } from '../../components/players/HiddenProfile';
import { PlayerHeader } from '../../components/players/PlayerHeader';
import { ProfileSections } from '../../components/players/ProfileSections';
import { ProfileSkeleton } from '../../components/players/ProfileSkeleton';
import { SavePlayerButton } from '../../components/recruiting/SavePlayerButton';
import {
  ActionSheet,
  Button,
  hasDisplayableData,
  IconButton,
  Notice,
  QueryView,
  Row,
} from '../../components/ui';
import { usePlayerQuery } from '../../hooks/players/usePlayerQuery';
import { useRecordProfileView } from '../../hooks/recruiting/useRecordProfileView';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { isUnavailableError } from '../../services/api/errors';
import { gradients } from '../../styles';

function ProfileMenu({ player }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isOrganizer = useCurrentUser().role === 'organizer';
  const manageAction = {
    label: 'Manage account',
    icon: 'account-cog',
    onPress: () => navigation.navigate('UserDetail', { userId: player.id }),
  };
  const reportAction = {
    label: 'Report this player',
    icon: 'flag',
    destructive: true,
    onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: player.id }),
  };

  return (
    <>
      <IconButton icon="dots-horizontal" label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={player.display_name}
        onClose={() => setIsOpen(false)}
        actions={[isOrganizer && manageAction, reportAction]}
      />
    </>
  );
}

function RecruiterActions({ player }) {
  useRecordProfileView(player.id);
  return (
    <Row style={styles.actions}>
      <SavePlayerButton player={player} />
      <MessageButton playerId={player.id} style={styles.mainAction} />
    </Row>
  );
}

export default function PlayerProfileScreen({ navigation, route }) {
  const { playerId } = route.params;
  const user = useCurrentUser();
  const query = usePlayerQuery(playerId);
  const refetchActiveQueries = useRefetchActiveQueries();
  const player = hasDisplayableData(query) ? query.data : null;
  const isOwnProfile = playerId === user.id;

  function renderActions() {
    if (isOwnProfile) {
      return (
        <Button
          icon="pencil"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      );
    }
    if (user.role === 'recruiter') return <RecruiterActions player={player} />;
    const canVerifyGpa = user.role === 'organizer' && player.gpa !== null;
    return canVerifyGpa && <GpaVerificationButton player={player} />;
  }

  if (isUnavailableError(query.error)) {
    return (
      <Screen title="Player" onRefresh={query.refetch}>
        <HiddenProfile />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          scrolledTitle={player?.display_name}
          backgroundColor={player ? gradients.playerHeader[0] : undefined}
          right={player && !isOwnProfile && <ProfileMenu player={player} />}
        />
      }
      hero={player && <PlayerHeader player={player} />}
      footer={player && renderActions()}
      onRefresh={refetchActiveQueries}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {() => (
          <>
            {isOwnProfile && player.visibility === 'recruiters' && (
              <Notice
                icon="shield-lock"
                message="Only verified coaches and FirstPick staff can see this profile."
              />
            )}
            <ProfileSections player={player} isEditable={isOwnProfile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start' },
  mainAction: { flex: 1 },
});
