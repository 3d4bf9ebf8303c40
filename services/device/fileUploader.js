import { File, UploadType } from 'expo-file-system';

/** Streams a file from disk. axios would hold the whole body in memory on iOS. */
export const fileUploader = {
  /**
   * Sends a multipart request. It resolves for any HTTP status, and rejects when there is no reply.
   * `onProgress` takes a fraction from 0 to 1.
   *
   * @returns {Promise<{ status: number, body: string }>}
   */
  upload({ method, url, headers, file, fieldName, fields, onProgress, signal }) {
    return new File(file.uri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      headers,
      fieldName,
      mimeType: file.mimeType ?? undefined,
      parameters: fields,
      onProgress({ bytesSent, totalBytes }) {
        if (totalBytes > 0) onProgress(bytesSent / totalBytes);
      },
      signal,
    });
  },
};
