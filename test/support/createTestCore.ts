import { createCoreServices } from '../../src/core/createCoreServices';
import type { Notice } from '../../src/core/notices';
import { createFakeCoreAdapters } from '../fakes/createFakeCoreAdapters';

/**
 * Creates the core services on real SQLite and fake adapters. `httpServer` answers both HTTP
 * clients. To simulate a restart, pass an earlier result as `adapters`.
 */
export async function createTestCore(adapters = createFakeCoreAdapters()) {
  const core = createCoreServices(adapters);
  core.apiClient.defaults.adapter = adapters.httpServer.adapter;
  const shownNotices: Notice[] = [];
  core.notices.subscribe((notice) => shownNotices.push(notice));
  await core.ready;
  return Object.assign({}, adapters, core, { shownNotices });
}

export type TestCore = Awaited<ReturnType<typeof createTestCore>>;
