import { useMutation, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { deleteAccount, fetchDataExport, fetchSupportEmail } from '../../services/api/privacy';
import { endSession } from '../../services/session';
import { showErrorToast, showToast } from '../../stores/toast';
import { useServices } from '../useServices';

/** Opens the share sheet with the user's data as a JSON file. */
export function useDataExportMutation() {
  const { sharing } = useServices();

  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        content: JSON.stringify(await fetchDataExport(), null, 2),
        fileName: `firstpick-data-${format(new Date(), 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
      }),
    onError: showErrorToast,
  });
}

export function useDeleteAccountMutation() {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await endSession();
      showToast('Your account is deleted');
    },
  });
}

export function useSupportEmail() {
  return useQuery({ queryKey: ['support-email'], queryFn: fetchSupportEmail }).data;
}
