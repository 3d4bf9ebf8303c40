import { Screen, ScreenHeader } from '../../components/layout';
import { PlayerCard } from '../../components/players/PlayerCard';
import { PlayerHeader } from '../../components/players/PlayerHeader';
import { ProfileSections } from '../../components/players/ProfileSections';
import { Button, Section } from '../../components/ui';
import { gradients } from '../../styles';

/** What a verified coach sees of `player`, a profile with the editor's unsaved changes applied. */
export default function ProfilePreviewScreen({ navigation, route }) {
  const { player } = route.params;

  return (
    <Screen
      header={
        <ScreenHeader title="What a coach sees" backgroundColor={gradients.playerHeader[0]} />
      }
      hero={<PlayerHeader player={player} />}
      footer={
        <Button label="Back to editing" variant="secondary" onPress={() => navigation.goBack()} />
      }
    >
      <ProfileSections player={player} />
      <Section title="In search results">
        <PlayerCard player={{ ...player, committed_school_name: player.committed_school?.name }} />
      </Section>
    </Screen>
  );
}
