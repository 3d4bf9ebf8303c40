import { useNavigation } from '@react-navigation/native';

import { TextLink } from '../ui';

const GAME_ENTRY_KINDS = ['rank', 'role'];

/** Shows to a player who does not meet the rank or role of `opening`. */
export function GameEntryLink({ opening }) {
  const navigation = useNavigation();
  const isUnmet = opening.requirements.some(
    ({ kind, is_met: isMet }) => isMet === false && GAME_ENTRY_KINDS.includes(kind),
  );
  if (!isUnmet) return null;

  return (
    <TextLink
      icon="pencil"
      label="Update my rank and role"
      aria-label={`Update my rank and role in ${opening.game_name}`}
      onPress={() => navigation.navigate('EditGameEntry', { gameId: opening.game_id })}
    />
  );
}
