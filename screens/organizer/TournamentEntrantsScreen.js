import { useState } from 'react';

import { QueryScreen, Screen } from '../../components/layout';
import { EntrantRow } from '../../components/organizer/EntrantRow';
import { EntrantSheet } from '../../components/organizer/EntrantSheet';
import { AppText, EmptyState, PagedList, SearchField } from '../../components/ui';
import { useEntrantsQuery } from '../../hooks/organizer/useEntrants';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { formatCount } from '../../utils/numbers';
import { hasBracket } from '../../utils/tournaments';

const TITLE = 'Entrants';

function EntrantList({ tournament, onBack }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useEntrantsQuery(tournament.id, searchText);
  const sheet = useSheetTarget();
  const summary = [
    tournament.name,
    formatCount(tournament.registered_count, 'entrant'),
    !hasBracket(tournament) && `${tournament.checked_in_count} checked in`,
  ];
  const emptyProps = searchText
    ? {
        title: 'No entrant matches',
        message: 'Check the spelling of the gamer tag.',
        action: { label: 'Show everyone', onPress: () => setText('') },
      }
    : {
        title: 'No entrants yet',
        message: 'Players appear here as they register.',
        action: { label: 'Back to the tournament', onPress: onBack },
      };

  return (
    <Screen title={TITLE} scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={(entrant) => entrant.player_id}
        header={
          <>
            <SearchField
              value={text}
              onChangeText={setText}
              placeholder="Gamer tag"
              maxLength={40}
            />
            <AppText variant="caption" color="dim">
              {summary.filter(Boolean).join(' · ')}
            </AppText>
          </>
        }
        empty={<EmptyState icon="account-multiple-outline" {...emptyProps} />}
        renderItem={({ item }) => <EntrantRow entrant={item} onPress={() => sheet.open(item)} />}
      />
      <EntrantSheet tournament={tournament} sheet={sheet} />
    </Screen>
  );
}

export default function TournamentEntrantsScreen({ navigation, route }) {
  return (
    <QueryScreen title={TITLE} query={useTournamentQuery(route.params.tournamentId)}>
      {(tournament) => <EntrantList tournament={tournament} onBack={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
