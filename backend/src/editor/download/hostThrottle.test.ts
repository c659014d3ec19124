import { createThrottledFetch } from './hostThrottle';

/** Returns when each request was sent, on a fake clock and with no network. */
async function listRequestTimes(hostnames: string[], respond = async () => new Response()) {
  vi.useFakeTimers();
  onTestFinished(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
  });
  const requestTimes: number[] = [];
  vi.stubGlobal('fetch', () => {
    requestTimes.push(performance.now());
    return respond();
  });
  const fetchThrottled = createThrottledFetch();
  void Promise.allSettled(hostnames.map((hostname) => fetchThrottled(new URL(`http://${hostname}/`), () => ({}))));
  await vi.runAllTimersAsync();
  return requestTimes;
}

test('requests to one host are a second apart', async () => {
  expect(await listRequestTimes(['a.invalid', 'a.invalid', 'a.invalid'])).toEqual([0, 1000, 2000]);
});

test('hosts do not wait for each other', async () => {
  expect(await listRequestTimes(['a.invalid', 'b.invalid'])).toEqual([0, 0]);
});

test('a failed request also delays the next', async () => {
  const requestTimes = await listRequestTimes(['a.invalid', 'a.invalid'], () => Promise.reject(new Error('Reset')));
  expect(requestTimes).toEqual([0, 1000]);
});
