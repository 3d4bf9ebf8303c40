/** Rethrows a reported error, so that Expo shows it and a browser test fails on it. */
export const crashReporter = {
  reportError(error) {
    setTimeout(() => {
      throw error;
    });
  },
  setUserId() {},
};
