import { useState } from 'react';

import { Screen } from '../../components/layout';
import {
  getParticipantsTitle,
  NoParticipants,
  ParticipantRow,
} from '../../components/tournaments/Participants';
import { Card, EmptyState, PagedList, SearchField } from '../../components/ui';
import { useParticipantsQuery } from '../../hooks/tournaments/useTournamentLists';
import { useTournamentQuery } from '../../hooks/tournaments/useTournamentQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const MAX_SEARCH_LENGTH = 40;

export default function ParticipantsScreen({ route }) {
  const { tournamentId } = route.params;
  const { data: tournament } = useTournamentQuery(tournamentId);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || null;
  const query = useParticipantsQuery(tournamentId, q);

  const noMatches = (
    <EmptyState
      icon="account-search"
      title="No players match"
      action={{ label: 'Show everyone', onPress: () => setSearchText('') }}
    />
  );

  return (
    <Screen title={getParticipantsTitle(tournament)} scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={(participant) => participant.player_id}
        header={
          <SearchField
            placeholder="Search by gamer tag"
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
        empty={q ? noMatches : <NoParticipants />}
        renderItem={({ item }) => (
          <Card padded={false}>
            <ParticipantRow participant={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
