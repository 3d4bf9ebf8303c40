import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { colors, radii } from '../../styles';
import { Avatar, Icon } from '../ui';

/** `contestant` comes from `getContestant`. An empty side gets a placeholder. */
export function ContestantAvatar({ contestant, size }) {
  const { id, name, isWinner, isUndecided } = contestant;
  const viewer = useCurrentUser();
  // The viewer's own avatar is the same as in the header.
  const avatarName = id === viewer.id ? viewer.player.display_name : name;
  if (id)
    return <Avatar name={avatarName} size={size} ringColor={isWinner ? 'success' : undefined} />;

  return (
    <View style={[styles.placeholder, { width: size, height: size }]}>
      <Icon name={isUndecided ? 'help' : 'minus'} size={size * 0.45} color="dim" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
});
