import pLimit, { type LimitFunction } from 'p-limit';

const MAX_CONCURRENCY = 10;
const MAX_CONCURRENCY_PER_HOST = 3;

type RequestLimiter = <Result>(url: string, task: () => Promise<Result>) => Promise<Result>;

/** A task that waits for its host holds no overall slot, so a slow host delays no other. */
export function createRequestLimiter(): RequestLimiter {
  const limitOverall = pLimit(MAX_CONCURRENCY);
  const limitsByHost = new Map<string, LimitFunction>();
  return (url, task) => {
    const { host } = new URL(url);
    const limitHost = limitsByHost.get(host) ?? pLimit(MAX_CONCURRENCY_PER_HOST);
    limitsByHost.set(host, limitHost);
    return limitHost(() => limitOverall(task));
  };
}
