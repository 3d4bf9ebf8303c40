import { useNavigation } from '@react-navigation/native';

import { markMatchesSeen } from '../../services/api/recruiting';
import { openPlayerSearch } from './openPlayerSearch';
import { useRecruitingMutation } from './useRecruitingMutation';

/** Returns a function that opens a saved filter's new players, or runs it when it has none. */
export function useOpenSavedFilter() {
  const navigation = useNavigation();
  const seenMutation = useRecruitingMutation({ mutationFn: markMatchesSeen });

  return (savedFilter) => {
    if (savedFilter.new_player_count > 0) {
      navigation.navigate('NewMatches', { savedFilterId: savedFilter.id });
    } else {
      openPlayerSearch(savedFilter.criteria);
      seenMutation.mutate({ savedFilterId: savedFilter.id });
    }
  };
}
