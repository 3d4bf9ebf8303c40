import { useProfileMutation } from '../../hooks/players/useProfileMutation';
import { updatePlayer } from '../../services/api/players';
import { setCurrentUser } from '../../services/session';
import { showErrorToast, showToast } from '../../stores/toast';
import { VisibilityChoice } from '../players/VisibilityField';
import { Section } from '../ui';

const SAVED_MESSAGES = {
  public: 'Your profile is public',
  recruiters: 'Only verified recruiters can see you',
};

/** The choice moves only once it is saved, so that it never shows a privacy the player lacks. */
export function VisibilitySection({ user }) {
  const mutation = useProfileMutation(user.id, updatePlayer);

  function saveVisibility(visibility) {
    if (mutation.isPending || visibility === user.player.visibility) return;
    mutation.mutate(
      { visibility },
      {
        onSuccess: () => {
          setCurrentUser({ ...user, player: { ...user.player, visibility } });
          showToast(SAVED_MESSAGES[visibility]);
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <Section title="Who can see your profile">
      <VisibilityChoice value={user.player.visibility} onChange={saveVisibility} />
    </Section>
  );
}
