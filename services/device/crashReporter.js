import Bugsnag from '@bugsnag/expo';

const DISABLED_REPORTER = { reportError() {}, setUserId() {} };

/** Returns a reporter that sends the error and the user id only, or nothing without `apiKey`. */
export function createCrashReporter(apiKey) {
  if (!apiKey) return DISABLED_REPORTER;

  let userId;

  function removePrivateData(event) {
    event.device = {};
    event.request = {};
    event.breadcrumbs = [];
    event.context = undefined;
    Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
    // Bugsnag substitutes the device id for a missing user id.
    event.setUser(userId);
  }

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: removePrivateData,
  });

  return {
    reportError: (error) => Bugsnag.notify(error),
    setUserId(id) {
      userId = id ?? undefined;
    },
  };
}
