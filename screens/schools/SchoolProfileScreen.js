import { ProfileHeader, Screen, ScreenHeader } from '../../components/layout';
import { FollowSchoolButton } from '../../components/schools/FollowSchoolButton';
import { MessageSchoolButton } from '../../components/schools/MessageSchoolButton';
import { SchoolDetails } from '../../components/schools/SchoolDetails';
import { Avatar, Button, hasDisplayableData, QueryView, SkeletonCards } from '../../components/ui';
import { useSchoolQuery } from '../../hooks/schools/useSchoolQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { gradients } from '../../styles';
import { formatSchoolLocation } from '../../utils/schools';

function SchoolHero({ school }) {
  return (
    <ProfileHeader
      gradient={gradients.schoolHeader}
      avatar={<Avatar square size={76} name={school.name} imageUrl={school.logo_url} />}
      title={school.name}
      verified={school.verified}
      subtitle={formatSchoolLocation(school)}
    />
  );
}

export default function SchoolProfileScreen({ navigation, route }) {
  const viewer = useCurrentUser();
  const query = useSchoolQuery(route.params.schoolId);
  const school = hasDisplayableData(query) ? query.data : undefined;
  const isPlayer = viewer.role === 'player';

  function renderFooter() {
    if (isPlayer) return <MessageSchoolButton school={school} />;
    if (!school.can_edit) return null;
    return (
      <Button
        label="Edit school"
        icon="pencil"
        onPress={() => navigation.navigate('EditSchool', { schoolId: school.id })}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={school ? undefined : 'School'}
          scrolledTitle={school?.name}
          backgroundColor={school && gradients.schoolHeader[0]}
          right={school && isPlayer && <FollowSchoolButton school={school} />}
        />
      }
      hero={school && <SchoolHero school={school} />}
      footer={school && renderFooter()}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<SkeletonCards count={4} />}>
        {(data) => <SchoolDetails school={data} viewer={viewer} />}
      </QueryView>
    </Screen>
  );
}
