import type { Database } from '../createDatabase';
import { entitlements } from '../schema';

export type Entitlement = Omit<typeof entitlements.$inferSelect, 'id'>;

const ROW_ID = 1;

export function getEntitlement(database: Database): Promise<Entitlement | undefined> {
  return database
    .select({ tier: entitlements.tier, expiresAt: entitlements.expiresAt })
    .from(entitlements)
    .get();
}

export async function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  await database
    .insert(entitlements)
    .values({ id: ROW_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlements.id, set: entitlement });
}
