import type * as Sentry from '@sentry/react-native';

/** The SDK shortens a frame's URL to `app:///` and its last segment. */
const SHORTENED_URL = /^app:\/\/\//;
const SCRIPT_URL = /^app:\/\/\/[\w.-]+\.(js|bundle|jsbundle)$/;

/** For an error without a stack, the SDK makes up a frame from the screen's URL, query included. */
function removeScreenFrames(exception: Sentry.Exception): Sentry.Exception {
  const frames = exception.stacktrace?.frames?.filter(
    ({ filename = '' }) => !SHORTENED_URL.test(filename) || SCRIPT_URL.test(filename),
  );
  return { ...exception, stacktrace: frames?.length ? { frames } : undefined };
}

function initializeSentry(sentry: typeof Sentry, dsn: string): typeof Sentry {
  sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs and request data hold URLs, console output and the labels of pressed controls.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({
      ...event,
      exception: event.exception && { values: event.exception.values?.map(removeScreenFrames) },
      request: undefined,
      user: undefined,
      breadcrumbs: undefined,
      transaction: undefined,
      // Holds the arguments of a listener that threw, such as an event with its target's label.
      extra: undefined,
    }),
  });
  return sentry;
}

/** Starts Sentry for crashes and unhandled errors, if the app was built with a DSN. */
export function createErrorReporter(): (error: unknown) => void {
  // Expo inlines the setting, so a build without it drops this branch, and the SDK with it.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    const initialization = import('@sentry/react-native').then((sentry) =>
      initializeSentry(sentry, dsn),
    );
    return (error) => void initialization.then((sentry) => sentry.captureException(error));
  }
  return (error) => console.error(error);
}
