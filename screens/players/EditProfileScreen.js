import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { HighlightsSection } from '../../components/clips/HighlightsSection';
import { FormScreen, TextField } from '../../components/forms';
import { QueryScreen } from '../../components/layout';
import { ProfileFields } from '../../components/players/ProfileFields';
import { VisibilityField } from '../../components/players/VisibilityField';
import { CommitmentSection } from '../../components/schools/CommitmentSection';
import { GameGlyph, ListRow, RowGroup, Section, SkeletonCards } from '../../components/ui';
import { useOwnProfileQuery } from '../../hooks/players/usePlayerQuery';
import { useProfileMutation } from '../../hooks/players/useProfileMutation';
import { updatePlayer } from '../../services/api/players';
import { showToast } from '../../stores/toast';
import { pickChangedValues } from '../../utils/forms';
import { buildProfileBody, getProfileValues } from '../../utils/profileForm';

const TITLE = 'Edit profile';

function GameEntryRows({ entries }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          leading={<GameGlyph gameName={entry.game_name} />}
          title={entry.game_name}
          subtitle={[entry.tier_name, entry.role].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('EditGameEntry', { gameId: entry.game_id })}
        />
      ))}
      <ListRow
        icon="plus"
        title="Add a game"
        onPress={() => navigation.navigate('EditGameEntry')}
      />
    </RowGroup>
  );
}

function ProfileForm({ profile }) {
  const navigation = useNavigation();
  const mutation = useProfileMutation(profile.id, updatePlayer);
  const form = useForm({
    defaultValues: {
      ...getProfileValues(profile),
      bio: profile.bio,
      visibility: profile.visibility,
    },
  });

  function getChanges(values) {
    return pickChangedValues(
      buildProfileBody(values),
      buildProfileBody(form.formState.defaultValues),
    );
  }

  async function saveProfile(values) {
    await mutation.mutateAsync(getChanges(values));
    showToast('Profile saved');
    navigation.goBack();
  }

  async function openPreview() {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    const changes = getChanges(form.getValues());
    const isGpaVerified = profile.gpa_verified && !('gpa' in changes);
    navigation.navigate('ProfilePreview', {
      player: { ...profile, ...changes, gpa_verified: isGpaVerified },
    });
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={saveProfile} submitLabel="Save profile">
      <RowGroup>
        <ListRow icon="eye" title="Preview what a coach sees" onPress={openPreview} />
      </RowGroup>
      <ProfileFields
        control={form.control}
        gpaHint={
          profile.gpa_verified
            ? 'Verified. If you change it, it shows as self-reported.'
            : undefined
        }
      />
      <TextField
        control={form.control}
        name="bio"
        label="About you"
        optional
        hint="Your goals and how you play. Leave out contact details."
        multiline
        maxLength={500}
      />
      <VisibilityField control={form.control} />
      <Section title="Games and stats">
        <GameEntryRows entries={profile.game_entries} />
      </Section>
      <HighlightsSection playerId={profile.id} />
      {profile.committed_school && (
        <CommitmentSection school={profile.committed_school} isCommitted />
      )}
    </FormScreen>
  );
}

export default function EditProfileScreen() {
  const query = useOwnProfileQuery();

  return (
    <QueryScreen title={TITLE} query={query} skeleton={<SkeletonCards count={6} height={72} />}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
