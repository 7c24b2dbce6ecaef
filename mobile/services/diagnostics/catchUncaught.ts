interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** A fatal error closes the app, so it waits for the report to be saved, but no longer than this. */
const MAX_WAIT_MS = 500;

/** Hears of errors that nothing caught, and then lets the platform deal with them. Returns the way to stop. */
export function catchUncaught(report: (error: unknown) => Promise<void>): () => void {
  const platformHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const patience = new Promise((resolve) => setTimeout(resolve, MAX_WAIT_MS));
    const handOver = (): void => platformHandler(error, isFatal);
    Promise.race([report(error), patience]).then(handOver, handOver);
  });
  // In development React Native has a tracker of its own, which shows the warning.
  const hermes = (globalThis as { HermesInternal?: RejectionTracking }).HermesInternal;
  if (!__DEV__) {
    hermes?.enablePromiseRejectionTracker?.({ allRejections: true, onUnhandled: (_id, error) => void report(error) });
  }
  return () => ErrorUtils.setGlobalHandler(platformHandler);
}
