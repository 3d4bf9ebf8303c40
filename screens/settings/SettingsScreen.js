import Constants from 'expo-constants';
import { ActivityIndicator } from 'react-native';

import { Screen } from '../../components/layout';
import { AccountCard } from '../../components/settings/AccountCard';
import { HelpSection } from '../../components/settings/HelpSection';
import { VisibilitySection } from '../../components/settings/VisibilitySection';
import { AppText, Button, ListRow, RowGroup, Section } from '../../components/ui';
import { useDataExportMutation } from '../../hooks/settings/usePrivacy';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { signOut } from '../../services/session';
import { colors } from '../../styles';

function ExportRow() {
  const mutation = useDataExportMutation();

  return (
    <ListRow
      icon="download"
      title="Export my data"
      subtitle="A file with everything we hold about you"
      disabled={mutation.isPending}
      trailing={
        mutation.isPending ? (
          <ActivityIndicator aria-label="Preparing your data" color={colors.accent} />
        ) : undefined
      }
      onPress={() => mutation.mutate()}
    />
  );
}

function SignOutButton() {
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: "Drafts and messages that haven't sent yet are removed from this phone.",
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) signOut();
  }

  return <Button variant="secondary" icon="logout" label="Sign out" onPress={confirmSignOut} />;
}

export default function SettingsScreen({ navigation }) {
  const user = useCurrentUser();

  return (
    <Screen title="Settings">
      <AccountCard user={user} />
      <RowGroup>
        {user.recruiter && (
          <ListRow
            icon="card-account-details"
            title="Name, title and school"
            onPress={() => navigation.navigate('EditRecruiter')}
          />
        )}
        <ListRow
          icon="bell"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {user.role !== 'organizer' && (
          <ListRow
            icon="account-cancel"
            title="Blocked users"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        )}
      </RowGroup>
      {user.player && <VisibilitySection user={user} />}
      <HelpSection />
      <Section title="Your data">
        <RowGroup>
          <ExportRow />
          <ListRow
            destructive
            icon="delete"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
      <AppText variant="small" color="dim" align="center">
        FirstPick {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
