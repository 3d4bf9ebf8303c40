import { AxiosError } from 'axios';

import { apiClient } from './client';

/**
 * Sends `file` and the text `fields` as a multipart request, without a timeout. The `fileUploader`
 * service is the transport, so the session and the errors are those of any other request.
 */
export async function uploadFile(
  fileUploader,
  { method = 'POST', path, file, fieldName = 'file', fields = {}, onProgress = () => {}, signal },
) {
  async function adapter(config) {
    const url = apiClient.getUri(config);
    const headers = { Authorization: config.headers.Authorization };
    const { status, body } = await fileUploader
      .upload({ method, url, headers, file, fieldName, fields, onProgress, signal })
      .catch((error) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });

    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    const message = `Upload failed with status ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  const { data } = await apiClient.request({ method, url: path, adapter, signal });
  return data;
}
