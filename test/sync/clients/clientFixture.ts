import axios from 'axios';
import { createSyncClient } from '../../../src/sync/clients/createSyncClient';
import type { Credentials } from '../../../src/sync/credentials';
import { createFakeHttpServer, type FakeRequest } from '../../fakes/createFakeHttpServer';

/** A client of `credentials.type` for the user "ada". Every request fails until it has a route. */
export function createClientFixture(credentials: Pick<Credentials, 'type'> & Partial<Credentials>) {
  const { adapter, requests, setRoute } = createFakeHttpServer();
  const client = createSyncClient(
    { serverUrl: 'https://reader.test', username: 'ada', password: 'secret', ...credentials },
    axios.create({ adapter }),
  );
  return { client, requests, setRoute, getLastRequest: () => requests.at(-1)! };
}

export function parseForm(request: FakeRequest) {
  return Object.fromEntries(new URLSearchParams(request.body));
}

/** What each client returns for its protocol's form of the sample feed and article. */
export const EXPECTED_FEED = {
  url: 'https://harbor.test/feed',
  title: 'Harbor Post',
  siteUrl: 'https://harbor.test/',
  folderName: 'News',
};

export const EXPECTED_ARTICLE = {
  title: 'Fares & ferries',
  url: 'https://harbor.test/fares',
  author: 'Ines Calder',
  html: '<p>Fares are frozen.</p>',
  publishedAt: new Date(1_700_000_000_000),
};
