import { Linking } from 'react-native';

import { Screen } from '../../components/layout';
import { AppText, ListRow, QueryView, RowGroup, Section, SwitchRow } from '../../components/ui';
import {
  useNotificationSettingsQuery,
  useSetNotificationToggle,
} from '../../hooks/settings/useNotificationSettings';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showErrorToast } from '../../stores/toast';

const TOGGLES = {
  message: { icon: 'message-text', title: 'Messages', subtitle: 'When someone writes to you' },
  message_email: {
    icon: 'email',
    title: 'Unread message emails',
    subtitle: 'One email after 15 minutes, without the text',
  },
  tournament: { icon: 'tournament', title: 'Tournaments', subtitle: 'Check-in and changes' },
  match: { icon: 'sword-cross', title: 'Matches', subtitle: 'Start times, results and disputes' },
  clip: { icon: 'movie-open-play', title: 'Clips', subtitle: "When an upload doesn't work out" },
  saved_search: {
    icon: 'account-search',
    title: 'Recruiting',
    subtitle: 'New players for your searches, and commitments',
  },
};

const TOGGLE_NAMES_BY_ROLE = {
  player: ['message', 'message_email', 'tournament', 'match', 'clip'],
  recruiter: ['message', 'message_email', 'saved_search'],
  organizer: ['match'],
};

async function openPhoneSettings() {
  try {
    await Linking.openSettings();
  } catch (error) {
    showErrorToast(error);
  }
}

export default function NotificationSettingsScreen() {
  const { role } = useCurrentUser();
  const query = useNotificationSettingsQuery();
  const setToggle = useSetNotificationToggle();

  return (
    <Screen title="Notification settings" onRefresh={query.refetch}>
      <QueryView query={query}>
        {(toggles) => (
          <>
            <RowGroup>
              {TOGGLE_NAMES_BY_ROLE[role].map((name) => (
                <SwitchRow
                  key={name}
                  {...TOGGLES[name]}
                  value={toggles[name]}
                  onChange={(isOn) => setToggle({ name, isOn })}
                />
              ))}
            </RowGroup>
            <AppText variant="caption" color="dim">
              We always tell you about your account and your reports.
            </AppText>
            <Section title="On this phone">
              <RowGroup>
                <ListRow
                  icon="cellphone-cog"
                  title="Banners and sounds"
                  subtitle="With these off, the bell and Inbox still show what's new"
                  onPress={openPhoneSettings}
                />
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
