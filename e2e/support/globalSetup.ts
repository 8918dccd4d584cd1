import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import { createBackendCommands, dropDatabase, prepareDatabase } from '../../dev/scripts/backend';
import { addresses } from './addresses';

const STARTUP_TIMEOUT_MS = 90_000;

async function waitUntilReachable(url: string) {
  await expect(async () => expect((await fetch(url)).ok).toBe(true)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
    intervals: [200],
  });
}

/** Serves the exported app, the stand-in and the real server on a temporary database. */
export default async function startServers() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://');
  databaseUrl.pathname = `/earshot_e2e_${randomBytes(6).toString('hex')}`;
  const options = { ...addresses, databaseUrl: databaseUrl.href, listenAddress: '127.0.0.1' };
  // `prepareDatabase` exits the process if a migration fails.
  process.once('exit', () => dropDatabase(options));
  prepareDatabase(options);

  const appPort = new URL(addresses.appUrl).port;
  const appCommand = {
    name: 'app',
    command: `node_modules/.bin/sirv dev/dist --quiet --etag --host 127.0.0.1 --port ${appPort}`,
  };
  const { commands, result } = concurrently([...createBackendCommands(options), appCommand]);
  // The commands end by a signal, which `concurrently` reports as a failure.
  const exited = Promise.allSettled([result]);

  async function stopServers() {
    commands.forEach((command) => command.kill());
    await exited;
  }

  try {
    await waitUntilReachable(addresses.appUrl);
    await waitUntilReachable(`${addresses.standInUrl}/health`);
    await waitUntilReachable(`${addresses.serverUrl}/health`);
  } catch (error) {
    // Playwright has no teardown to run after a setup that throws.
    await stopServers();
    throw error;
  }
  return stopServers;
}
