// The sections of Recruiter Home. Each takes the body of GET /recruiter-home as `home`.
import { useNavigation } from '@react-navigation/native';

import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useOpenSavedFilter } from '../../hooks/recruiting/useOpenSavedFilter';
import { openScreen } from '../../navigation/navigationRef';
import { formatBadgeCount } from '../../utils/numbers';
import { Chip, ChipRow, EmptyState, ListRow, RowGroup, Section } from '../ui';
import { BookmarkablePlayerCard } from './BookmarkablePlayerCard';
import { NewMatchCard } from './NewMatchCard';
import { SavedPlayerCard } from './SavedPlayerCard';

function SavedFilterChips({ savedFilters }) {
  const openSavedFilter = useOpenSavedFilter();
  const sortedFilters = [...savedFilters].sort(
    (first, second) => second.new_player_count - first.new_player_count,
  );
  return (
    <ChipRow>
      {sortedFilters.map((savedFilter) => {
        const { id, name, new_player_count: newCount } = savedFilter;
        return (
          <Chip
            key={id}
            role="button"
            icon="magnify"
            label={newCount > 0 ? `${name} · ${formatBadgeCount(newCount)} new` : name}
            selected={newCount > 0}
            onPress={() => openSavedFilter(savedFilter)}
          />
        );
      })}
    </ChipRow>
  );
}

export function NewPlayersSection({ home }) {
  const navigation = useNavigation();
  const { saved_filters: savedFilters, new_player_count: newCount } = home;
  const seeAllAction = {
    label: `See all ${formatBadgeCount(newCount)}`,
    'aria-label': 'See all new players',
    onPress: () => navigation.navigate('NewMatches', {}),
  };

  if (savedFilters.length === 0) {
    return (
      <Section title="New for your searches">
        <EmptyState
          compact
          icon="bell-plus-outline"
          title="Let the players come to you"
          message="Save a search, and anyone who joins or ranks up into it shows here."
          action={{ label: 'Start a search', onPress: () => openPlayerSearch() }}
        />
      </Section>
    );
  }
  return (
    <Section title="New for your searches" action={newCount > 0 && seeAllAction}>
      <SavedFilterChips savedFilters={savedFilters} />
      {home.new_matches.map((match) => (
        <NewMatchCard key={match.id} match={match} savedFilters={savedFilters} />
      ))}
      {newCount === 0 && (
        <RowGroup>
          <ListRow
            icon="check-circle"
            iconColor="success"
            title="You're all caught up"
            subtitle="Nobody new has matched since you last looked."
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function InterestedPlayersSection({ home }) {
  if (home.interested_player_count === 0) return null;

  const seeAllAction = {
    label: `See all ${formatBadgeCount(home.interested_player_count)}`,
    'aria-label': 'See all interested players',
    onPress: () => openPlayerSearch({ interested: true }),
  };
  return (
    <Section title="Interested in you" action={seeAllAction}>
      {home.interested_players.map((player) => (
        // The heading already says what the card's badge would.
        <BookmarkablePlayerCard key={player.id} player={{ ...player, is_interested: false }} />
      ))}
    </Section>
  );
}

export function SavedPlayersSection({ home }) {
  const hasPlayers = home.saved_players.length > 0;
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all saved players',
    onPress: () => openScreen('Saved', { view: 'players', stage: null }),
  };
  return (
    <Section title="Recently saved" action={hasPlayers && seeAllAction}>
      {home.saved_players.map((savedPlayer) => (
        <SavedPlayerCard key={savedPlayer.id} savedPlayer={savedPlayer} />
      ))}
      {!hasPlayers && (
        <EmptyState
          compact
          icon="bookmark-outline"
          title="Save your first prospect"
          message="Bookmark a player in search or on their profile."
          action={{
            label: 'Find players',
            variant: 'secondary',
            onPress: () => openPlayerSearch(),
          }}
        />
      )}
    </Section>
  );
}
