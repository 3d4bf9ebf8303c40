import { useNavigation } from '@react-navigation/native';

import { useSavePlayer } from '../../hooks/recruiting/useSavePlayer';
import { Button } from '../ui';

/** The button of a player's profile. Once saved, it opens the stage and note. */
export function SavePlayerButton({ player }) {
  const navigation = useNavigation();
  const { isSaved, save } = useSavePlayer(player);
  return (
    <Button
      variant={isSaved ? 'selected' : 'secondary'}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? 'Saved' : 'Save'}
      aria-label={isSaved ? 'Saved. Edit stage and note' : 'Save'}
      onPress={isSaved ? () => navigation.navigate('SavedPlayer', { playerId: player.id }) : save}
    />
  );
}
