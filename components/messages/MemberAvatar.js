import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../styles';
import { Avatar, Icon } from '../ui';

export function MemberAvatar({ member, size = 40 }) {
  if (!member.is_deleted) return <Avatar name={member.display_name} size={size} />;

  return (
    <View style={[styles.deleted, { width: size, height: size }]}>
      <Icon name="account-off" size={size / 2} color="dim" />
    </View>
  );
}

const styles = StyleSheet.create({
  deleted: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
});
