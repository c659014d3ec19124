const REQUEST_INTERVAL_MS = 1000;

export type ThrottledFetch = (url: URL, createOptions: () => RequestInit) => Promise<Response>;

/**
 * Returns a fetch that sends a host's next request one second after its previous answer, so a slow
 * connection setup cannot bring two requests closer. `createOptions` runs when the request starts.
 */
export function createThrottledFetch(): ThrottledFetch {
  const readyTimes = new Map<string, Promise<number>>();
  return (url, createOptions) => {
    const previousReadyTime = readyTimes.get(url.hostname) ?? Promise.resolve(0);
    const response = previousReadyTime.then(async (readyTime) => {
      await new Promise((resolve) => setTimeout(resolve, Math.max(0, Math.ceil(readyTime - performance.now()))));
      return fetch(url, createOptions());
    });
    const getReadyTime = (): number => performance.now() + REQUEST_INTERVAL_MS;
    readyTimes.set(url.hostname, response.then(getReadyTime, getReadyTime));
    return response;
  };
}
