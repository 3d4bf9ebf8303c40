import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBlockUser } from '../../hooks/messages/useBlocks';
import { BAR_MAX_FONT_SCALE, gradients, sizes, spacing } from '../../styles';
import { ScreenHeader } from '../layout';
import { ActionSheet, AppText, Gradient, IconButton, Touchable } from '../ui';
import { MemberAvatar } from './MemberAvatar';
import { MemberName } from './MemberName';

/** "Head coach · Lakemont State", or what else is known about the other person. */
function formatMemberRole({ is_deleted, role, recruiter }) {
  if (is_deleted) return 'Account deleted';
  if (recruiter) return `${recruiter.title} · ${recruiter.school_name}`;
  return role === 'player' ? 'Player' : 'Recruiter · not verified';
}

/** Returns the screen that tells more about `member`, or null when there is none. */
function getProfileLink({ id, role, recruiter, is_deleted }) {
  if (recruiter) {
    const params = { schoolId: recruiter.school_id };
    return { label: 'View school', icon: 'school', route: 'SchoolProfile', params };
  }
  if (role !== 'player' || is_deleted) return null;
  return {
    label: 'View profile',
    icon: 'account',
    route: 'PlayerProfile',
    params: { playerId: id },
  };
}

export function ConversationHeader({ member }) {
  const navigation = useNavigation();
  const blockUser = useBlockUser();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const link = getProfileLink(member);
  const openProfile = () => navigation.navigate(link.route, link.params);

  async function blockAndLeave() {
    if (await blockUser(member)) navigation.goBack();
  }

  return (
    <Gradient vertical colors={gradients.header}>
      <ScreenHeader
        right={
          !member.is_deleted && (
            <IconButton
              icon="dots-horizontal"
              label="More options"
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      >
        <Touchable
          accessibilityHint={link?.label}
          disabled={!link}
          onPress={openProfile}
          style={styles.member}
        >
          <MemberAvatar member={member} />
          <View style={styles.text}>
            <MemberName member={member} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} />
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {formatMemberRole(member)}
            </AppText>
          </View>
        </Touchable>
      </ScreenHeader>
      <ActionSheet
        visible={isMenuVisible}
        title={member.display_name}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          link && { label: link.label, icon: link.icon, onPress: openProfile },
          {
            label: 'Report',
            description: 'Ask FirstPick staff to review this person.',
            icon: 'flag',
            destructive: true,
            onPress: () =>
              navigation.navigate('Report', { targetType: 'user', targetId: member.id }),
          },
          {
            label: 'Block',
            description: 'Stop their messages and hide this conversation.',
            icon: 'cancel',
            destructive: true,
            onPress: blockAndLeave,
          },
        ]}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
