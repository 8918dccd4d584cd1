import type { StoreApi } from 'zustand/vanilla';
import type { Notice } from '../../src/core/notices';
import { type Adapters, createServices } from '../../src/createServices';
import type { Entitlement } from '../../src/database/repositories/entitlementRepository';
import { createEntitlement, FREE_ENTITLEMENT } from '../../src/entitlements/entitlement';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

export type TestAdapters = ReturnType<typeof createFakeAdapters> &
  Pick<Adapters, 'createSyncClient'>;

/**
 * Builds the app's real services on real SQLite and fake adapters. `httpServer` answers every
 * request. To simulate a restart, pass an earlier result to `restartTestApp`.
 */
export async function createTestApp(overrides: Partial<TestAdapters> = {}) {
  const adapters = { ...createFakeAdapters(), ...overrides };
  const services = createServices(adapters);
  const shownNotices: Notice[] = [];
  services.notices.subscribe((notice) => shownNotices.push(notice));
  await Promise.all([services.ready, services.playback.ready]);

  /** Changes the tier without the work that a purchase starts. */
  function setProUnlocked(isUnlocked: boolean) {
    const store = services.entitlements.store as StoreApi<Entitlement>;
    store.setState(isUnlocked ? createEntitlement('forever') : FREE_ENTITLEMENT);
  }

  return Object.assign({}, adapters, services, { shownNotices, setProUnlocked });
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Builds new services on the storage and the network of `app`. */
export function restartTestApp(app: Partial<TestAdapters> = {}) {
  const { audioPlayer, createDeviceVoice, mediaSession, synthesizer } = createFakeAdapters();
  return createTestApp({ ...app, audioPlayer, createDeviceVoice, mediaSession, synthesizer });
}
