import { fakeApi } from '../fake-api';

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The upload was aborted')));
  });
}

function getRefusalResponse(error) {
  if (!error.response) throw error;
  return error.response;
}

/** Reports half of the file as sent, then hands the fake API `{ ...fields, [fieldName]: file }`. */
export function createFakeFileUploader() {
  return {
    async upload({ method, url, headers, file, fieldName, fields, onProgress, signal }) {
      onProgress(0.5);
      const reply = fakeApi
        .adapter({
          method,
          url: new URL(url).pathname,
          headers,
          data: { ...fields, [fieldName]: file },
        })
        .catch(getRefusalResponse);
      const { status, data } = await Promise.race([reply, rejectOnAbort(signal)]);
      return { status, body: JSON.stringify(data) };
    },
  };
}
