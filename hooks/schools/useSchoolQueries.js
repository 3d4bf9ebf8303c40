import { useQuery } from '@tanstack/react-query';

import {
  fetchProfileViews,
  fetchSchool,
  fetchSchools,
  fetchScoutingActivity,
} from '../../services/api/schools';
import { usePagedQuery } from '../usePagedQuery';

export const schoolKeys = {
  all: ['schools'],
  list: (filters) => ['schools', 'list', filters],
  profile: (schoolId) => ['schools', 'profile', schoolId],
  profileViews: ['schools', 'profileViews'],
  scouting: ['schools', 'scouting'],
};

export function useSchoolsQuery(filters) {
  return usePagedQuery({
    queryKey: schoolKeys.list(filters),
    fetchPage: (cursor) => fetchSchools({ ...filters, cursor }),
  });
}

export function useSchoolQuery(schoolId) {
  return useQuery({
    queryKey: schoolKeys.profile(schoolId),
    queryFn: () => fetchSchool(schoolId),
  });
}

export function useProfileViewsQuery() {
  return usePagedQuery({
    queryKey: schoolKeys.profileViews,
    fetchPage: (cursor) => fetchProfileViews({ cursor }),
    meta: { persist: true },
  });
}

export function useScoutingActivityQuery() {
  return usePagedQuery({
    queryKey: schoolKeys.scouting,
    fetchPage: (cursor) => fetchScoutingActivity({ cursor }),
    meta: { persist: true },
  });
}
