import type { BrowserContext } from '@playwright/test';
import { addresses } from './addresses';

function isLoopbackUrl(url: string) {
  return ['localhost', '127.0.0.1'].includes(new URL(url).hostname);
}

async function listStandInArtworkPaths(): Promise<string[]> {
  const response = await fetch(`${addresses.serverUrl}/catalog/popular`);
  const { entries }: { entries: { id: number; feedUrl: string }[] } = await response.json();
  return entries
    .filter(({ feedUrl }) => isLoopbackUrl(feedUrl))
    .map(({ id }) => `/catalog/entries/${id}/artwork`);
}

/** Blocks the requests that would make the server or the proxy contact a real publisher. */
export async function restrictServerToLoopback(context: BrowserContext) {
  const allowedPaths = await listStandInArtworkPaths();
  await context.route(
    ({ pathname }) => pathname.startsWith('/catalog/entries/') && !allowedPaths.includes(pathname),
    (route) => route.abort(),
  );
  await context.route(
    ({ pathname, searchParams }) =>
      pathname === '/proxy' && !isLoopbackUrl(searchParams.get('url')!),
    (route) => route.abort(),
  );
  await context.route(`${addresses.serverUrl}/extract`, (route) =>
    isLoopbackUrl(route.request().postDataJSON().url) ? route.continue() : route.abort(),
  );
}
