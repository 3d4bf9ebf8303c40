import axios, { toFormData } from 'axios';

/** Uploads the picker's blob URL with the browser's own multipart encoding. */
export const fileUploader = {
  async upload({ method, url, headers, file, fieldName, fields, onProgress, signal }) {
    const content = await (await fetch(file.uri)).blob();
    const form = toFormData(fields);
    form.append(fieldName, content, file.name);

    const { status, data } = await axios.request({
      method,
      url,
      headers,
      data: form,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress),
      signal,
    });
    return { status, body: data };
  },
};
