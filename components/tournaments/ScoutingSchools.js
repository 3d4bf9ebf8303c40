import { useNavigation } from '@react-navigation/native';

import { useScoutingSchoolsQuery } from '../../hooks/tournaments/useTournamentLists';
import { getStateName } from '../../constants/states';
import { Avatar, EmptyState, ListRow } from '../ui';
import { PreviewSection } from './PreviewSection';

const PREVIEW_ROW_COUNT = 3;

export function ScoutingSchoolRow({ school }) {
  const navigation = useNavigation();
  const details = [getStateName(school.state), school.offers_scholarship && 'Offers scholarships'];

  return (
    <ListRow
      leading={<Avatar square name={school.name} imageUrl={school.logo_url} size={36} />}
      title={school.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('SchoolProfile', { schoolId: school.id })}
    />
  );
}

export function NoScoutingSchools({ compact }) {
  return (
    <EmptyState
      compact={compact}
      icon="binoculars"
      title="No schools listed"
      message="A school appears here when one of its coaches says that it is scouting."
    />
  );
}

export function ScoutingSection({ tournamentId }) {
  const navigation = useNavigation();

  return (
    <PreviewSection
      title="Scouting schools"
      query={useScoutingSchoolsQuery(tournamentId)}
      rowCount={PREVIEW_ROW_COUNT}
      renderRow={(school) => <ScoutingSchoolRow key={school.id} school={school} />}
      empty={<NoScoutingSchools compact />}
      onSeeAll={() => navigation.navigate('ScoutingSchools', { tournamentId })}
    />
  );
}
