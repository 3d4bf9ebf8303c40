import { useNavigation } from '@react-navigation/native';

import { GameGlyph, ListRow } from '../ui';

/** A tournament as a ListRow, whose props it takes. It opens the screen named `routeName`. */
export function TournamentRow({ tournament, routeName = 'TournamentDetail', ...props }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<GameGlyph gameName={tournament.game_name} />}
      title={tournament.name}
      titleLineCount={3}
      onPress={() => navigation.navigate(routeName, { tournamentId: tournament.id })}
      {...props}
    />
  );
}
