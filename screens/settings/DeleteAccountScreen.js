import { useForm } from 'react-hook-form';

import { CheckboxField, FormScreen } from '../../components/forms';
import { IconTile, ListRow, Notice, RowGroup } from '../../components/ui';
import { useDeleteAccountMutation } from '../../hooks/settings/usePrivacy';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const CONSEQUENCES = [
  {
    icon: 'eye-off',
    title: 'You disappear right away',
    subtitle: "Nobody can find or message you, and you're signed out everywhere.",
  },
  {
    role: 'player',
    icon: 'tournament',
    title: 'You leave your tournaments',
    subtitle: 'Matches you still have to play are forfeited. Your score and rank are gone.',
  },
  {
    icon: 'delete-clock',
    title: 'Your data is erased within 30 days',
    subtitle: 'That covers your profile and everything you uploaded or saved.',
  },
  {
    icon: 'message-text',
    title: 'Messages you sent stay',
    subtitle: 'They show "Deleted user" in place of your name.',
  },
];

export default function DeleteAccountScreen() {
  const user = useCurrentUser();
  const mutation = useDeleteAccountMutation();
  const form = useForm({ defaultValues: { isAcknowledged: false } });

  return (
    <FormScreen
      title="Delete account"
      form={form}
      onSubmit={() => mutation.mutateAsync()}
      submitLabel="Delete my account"
      submitVariant="danger"
      confirmDiscard={false}
    >
      <Notice
        tone="danger"
        title="This can't be undone"
        message="To keep a copy, go back and choose Export my data first."
      />
      <RowGroup>
        {CONSEQUENCES.filter(({ role }) => !role || role === user.role).map(
          ({ icon, title, subtitle }) => (
            <ListRow
              key={title}
              leading={<IconTile icon={icon} tone="neutral" />}
              title={title}
              subtitle={subtitle}
            />
          ),
        )}
      </RowGroup>
      <CheckboxField
        control={form.control}
        name="isAcknowledged"
        label="I understand that my account will be gone for good"
        rules={{ required: 'Check this box to continue.' }}
      />
    </FormScreen>
  );
}
