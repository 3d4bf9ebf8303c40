import { keepPreviousData } from '@tanstack/react-query';

import { searchSchoolDirectory } from '../../services/api/recruiters';
import { usePagedQuery } from '../usePagedQuery';

export function useSchoolDirectoryQuery(searchText) {
  return usePagedQuery({
    queryKey: ['schoolDirectory', searchText],
    fetchPage: () => searchSchoolDirectory(searchText),
    placeholderData: keepPreviousData,
  });
}
