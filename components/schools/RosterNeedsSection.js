import { useNavigation } from '@react-navigation/native';

import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useSchoolQuery } from '../../hooks/schools/useSchoolQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatOpeningTitle } from '../../utils/schools';
import { GameGlyph, Icon, IconTile, ListRow, RowGroup, Section } from '../ui';

const MAX_OPENING_COUNT = 3;

function OpeningRow({ opening }) {
  const requirements = opening.requirements.filter(({ kind }) => kind !== 'role');

  return (
    <ListRow
      leading={<GameGlyph gameName={opening.game_name} />}
      title={formatOpeningTitle(opening)}
      subtitle={requirements.map(({ text }) => text).join(' · ')}
      trailing={<Icon name="account-search" size={22} color="accent" label="Find players" />}
      onPress={() => openPlayerSearch(opening.criteria)}
    />
  );
}

/** On Recruiter Home: a search for each opening of the school, or the steps to list the first. */
export function RosterNeedsSection({ schoolId }) {
  const navigation = useNavigation();
  const query = useSchoolQuery(schoolId);
  useRefetchOnFocus(query);
  if (!query.data?.can_edit) return null;

  const { games, openings } = query.data;
  const manageAction = {
    label: openings.length > MAX_OPENING_COUNT ? `See all ${openings.length}` : 'Manage',
    'aria-label': 'Manage openings',
    onPress: () => navigation.navigate('SchoolProfile', { schoolId }),
  };

  return (
    <Section title="Your roster needs" action={openings.length > 0 && manageAction}>
      <RowGroup>
        {games.length === 0 && (
          <ListRow
            leading={<IconTile icon="school" />}
            title="Set up your school's page"
            subtitle="Players filter by games and scholarships"
            onPress={() => navigation.navigate('EditSchool')}
          />
        )}
        {openings.length === 0 && (
          <ListRow
            leading={<IconTile icon="account-plus" />}
            title="List an opening"
            subtitle="Then find the players who fit in one tap"
            onPress={() => navigation.navigate('EditOpening')}
          />
        )}
        {openings.slice(0, MAX_OPENING_COUNT).map((opening) => (
          <OpeningRow key={opening.id} opening={opening} />
        ))}
      </RowGroup>
    </Section>
  );
}
