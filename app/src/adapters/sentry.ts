/** Starts Sentry for crashes and unhandled errors. Without a `dsn`, the SDK is not even loaded. */
export function createErrorReporter(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return (error) => console.error(error);

  const initializedSentry = import('@sentry/react-native').then((sentry) => {
    sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs and request data hold URLs, console output and the labels of pressed controls.
      maxBreadcrumbs: 0,
      beforeSend: (event) => ({
        ...event,
        request: undefined,
        user: undefined,
        breadcrumbs: undefined,
        transaction: undefined,
        // Holds the arguments of a listener that threw, such as an event with its target's label.
        extra: undefined,
      }),
    });
    return sentry;
  });
  return (error) => void initializedSentry.then((sentry) => sentry.captureException(error));
}
