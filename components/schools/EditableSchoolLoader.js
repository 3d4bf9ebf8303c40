import { useSchoolQuery } from '../../hooks/schools/useSchoolQueries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { Screen } from '../layout';
import { EmptyState, hasDisplayableData, QueryFallback, SkeletonFields } from '../ui';

/** Renders `children({ school, games })` once `schoolId`, or the viewer's own, is editable. */
export function EditableSchoolLoader({ title, schoolId, children }) {
  const { recruiter } = useCurrentUser();
  const schoolQuery = useSchoolQuery(schoolId ?? recruiter?.school.id);
  const gamesQuery = useGamesQuery();
  const missingQuery = [schoolQuery, gamesQuery].find((query) => !hasDisplayableData(query));

  if (!missingQuery && schoolQuery.data.can_edit) {
    return children({ school: schoolQuery.data, games: gamesQuery.data });
  }
  return (
    <Screen title={title}>
      {missingQuery ? (
        <QueryFallback query={missingQuery} skeleton={<SkeletonFields />} />
      ) : (
        <EmptyState
          icon="shield-lock-outline"
          title="Verification needed"
          message="You can edit your school once FirstPick has verified you."
        />
      )}
    </Screen>
  );
}
