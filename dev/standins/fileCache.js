/** The browser's stand-ins write no files. */
export const fileCache = { clear: async () => {} };
