/** `npm run dev`: prepares the database, then runs the server, the stand-in and Metro. */
import './copySqliteWasm';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { getDevelopmentAddresses } from '../addresses';
import { type BackendOptions, createBackendCommands, prepareDatabase } from './backend';

const { lan: isLanEnabled, port } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, port: { type: 'string', default: '8081' } },
}).values;

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

const hostname = isLanEnabled ? getLanAddress() : 'localhost';
const options: BackendOptions = {
  ...getDevelopmentAddresses(`http://${hostname}:${port}`),
  databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///earshot',
  listenAddress: isLanEnabled ? '0.0.0.0' : '127.0.0.1',
};

prepareDatabase(options);

console.log(`
  Preview with a sample library  http://localhost:${port}/?scenario=sample
  Car display simulator          http://localhost:${port}/?scenario=sample&display=car
  Preview as a fresh install     http://localhost:${port}/
  A feed to add                  ${options.standInUrl}/publishers/harbor-post/feed
  An OPML file to import         ${options.standInUrl}/opml/subscriptions.opml
  Test logins and keys           dev/test-logins.md
`);
if (isLanEnabled) console.log(`  In a phone's development build  ${options.appUrl}\n`);

const metroCommand = {
  name: 'metro',
  command: `expo start dev --dev-client --port ${port} ${isLanEnabled ? '--lan' : '--localhost'}`,
  // No Expo account or service is used, so Metro starts the same with and without internet access.
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
};

concurrently([...createBackendCommands(options), metroCommand], {
  killOthersOn: ['failure', 'success'],
}).result.catch(() => process.exit(1));
