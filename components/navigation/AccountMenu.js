import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { ActionSheet, AppText, Avatar, Row, Touchable } from '../ui';

const SETTINGS_LINK = { label: 'Settings', icon: 'cog', route: 'Settings' };

function getMenuContent({ id, email, player, recruiter }) {
  if (player) {
    return {
      name: player.display_name,
      detail: player.gamer_tag,
      links: [
        { label: 'My profile', icon: 'account', route: 'PlayerProfile', params: { playerId: id } },
        { label: 'Edit profile', icon: 'pencil', route: 'EditProfile' },
        SETTINGS_LINK,
      ],
    };
  }
  if (recruiter) {
    const { display_name: name, title, school } = recruiter;
    return {
      name,
      detail: `${title} · ${school.name}`,
      links: [
        {
          label: 'My school',
          icon: 'town-hall',
          route: 'SchoolProfile',
          params: { schoolId: school.id },
        },
        { label: 'Schools', icon: 'school', route: 'Schools' },
        SETTINGS_LINK,
      ],
    };
  }
  return { name: 'Organizer', detail: email, links: [SETTINGS_LINK] };
}

/** The header's avatar and the menu that it opens. */
export function AccountMenu({ user }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { name, detail, links } = getMenuContent(user);

  return (
    <>
      <Touchable aria-label="Account menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <Avatar name={name} size={36} />
      </Touchable>
      <ActionSheet
        visible={isOpen}
        title="Account"
        onClose={() => setIsOpen(false)}
        actions={links.map(({ label, icon, route, params }) => ({
          label,
          icon,
          onPress: () => navigation.navigate(route, params),
        }))}
      >
        <Row gap="md">
          <Avatar name={name} size={52} />
          <View style={styles.identity}>
            <AppText variant="subheading">{name}</AppText>
            <AppText variant="caption" color="dim">
              {detail}
            </AppText>
          </View>
        </Row>
      </ActionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: spacing.xs },
  identity: { flex: 1 },
});
