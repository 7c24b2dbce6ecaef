/** Hears of errors that nothing caught. Returns the way to stop. */
export function catchUncaught(report: (error: unknown) => Promise<void>): () => void {
  const listening = new AbortController();
  window.addEventListener('error', ({ error }) => void report(error), { signal: listening.signal });
  window.addEventListener('unhandledrejection', ({ reason }) => void report(reason), { signal: listening.signal });
  return () => listening.abort();
}
