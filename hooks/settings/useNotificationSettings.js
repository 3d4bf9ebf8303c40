import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchNotificationSettings,
  updateNotificationSettings,
} from '../../services/api/notifications';
import { showErrorToast } from '../../stores/toast';

const QUERY_KEY = ['notification-settings'];

export function useNotificationSettingsQuery() {
  return useQuery({ queryKey: QUERY_KEY, queryFn: fetchNotificationSettings });
}

/** Returns `setToggle({ name, isOn })`. The switch moves at once, and back if the save fails. */
export function useSetNotificationToggle() {
  const queryClient = useQueryClient();

  function setCachedToggle(name, isOn) {
    queryClient.setQueryData(QUERY_KEY, (toggles) => ({ ...toggles, [name]: isOn }));
  }

  return useMutation({
    mutationFn: ({ name, isOn }) => updateNotificationSettings({ [name]: isOn }),
    // Saves run in order, so that the last tap wins.
    scope: { id: 'notification-settings' },
    onMutate: ({ name, isOn }) => setCachedToggle(name, isOn),
    onError: (error, { name, isOn }) => {
      setCachedToggle(name, !isOn);
      showErrorToast(error);
    },
  }).mutate;
}
