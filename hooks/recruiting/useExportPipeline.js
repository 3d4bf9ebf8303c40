import { useMutation } from '@tanstack/react-query';

import { fetchPipelineCsv } from '../../services/api/recruiting';
import { showErrorToast } from '../../stores/toast';
import { useServices } from '../useServices';

/** A mutation that hands the pipeline's CSV file to the share sheet. */
export function useExportPipeline() {
  const { sharing } = useServices();

  async function sharePipeline() {
    const content = await fetchPipelineCsv();
    await sharing.shareFile({ fileName: 'firstpick-pipeline.csv', mimeType: 'text/csv', content });
  }

  return useMutation({ mutationFn: sharePipeline, onError: showErrorToast });
}
