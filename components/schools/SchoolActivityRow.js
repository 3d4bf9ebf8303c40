import { useNavigation } from '@react-navigation/native';

import { formatTimeAgo } from '../../utils/dates';
import { isFullFit } from '../../utils/schools';
import { Avatar, ListRow } from '../ui';
import { FitBadge } from './FitBadge';

/** `activity` is a row of GET /me/profile-views or of GET /me/scouting-schools. */
export function SchoolActivityRow({ activity }) {
  const navigation = useNavigation();
  const { school } = activity;
  return (
    <ListRow
      leading={<Avatar square name={school.name} imageUrl={school.logo_url} />}
      title={school.name}
      subtitle={
        activity.viewed_at
          ? `Viewed your profile · ${formatTimeAgo(activity.viewed_at)}`
          : `Scouting ${activity.tournament_name}`
      }
      badge={isFullFit(school.fit) && <FitBadge fit={school.fit} />}
      onPress={() => navigation.navigate('SchoolProfile', { schoolId: school.id })}
    />
  );
}
