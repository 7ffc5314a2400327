// Reports errors thrown outside rendering, then lets React Native handle them as usual.

export function reportUncaughtErrors(analytics) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await analytics.reportCrash(error, { isFatal });
    defaultHandler(error, isFatal);
  });
}
