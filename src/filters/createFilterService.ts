import pLimit from 'p-limit';
import {
  deleteFilterRule,
  type FilterRuleDraft,
  listAllFilterRules,
  upsertFilterRule,
} from '../database/repositories/filterRuleRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import type { FilterRule } from '../types';
import { UserError } from '../utils/userError';
import { applyRule, type RuleDependencies } from './applyRule';
import { validateRule } from './validateRule';

export interface FilterService {
  /** Applies every rule to the articles that arrived since it last ran, unless PRO is locked. */
  applyRules(): Promise<void>;
  /** Adds or replaces a rule and applies it to the stored articles. */
  saveRule(draft: FilterRuleDraft): Promise<void>;
  /**
   * Deletes `rule` and unhides its articles, also while PRO is locked. Returns a function that
   * undoes the deletion.
   */
  deleteRule(rule: FilterRule): Promise<() => Promise<void>>;
}

interface Dependencies extends RuleDependencies {
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
}

export function createFilterService(dependencies: Dependencies): FilterService {
  const { database, entitlements } = dependencies;
  // A rule must not change between two batches of its application.
  const mutex = pLimit(1);

  function applyRules(): Promise<void> {
    return mutex(async () => {
      if (!entitlements.isProUnlocked()) return;
      for (const rule of await listAllFilterRules(database)) await applyRule(dependencies, rule);
    });
  }

  async function storeRule(draft: FilterRuleDraft): Promise<void> {
    await mutex(async () => {
      const errorMessage = validateRule(draft, await listAllFilterRules(database));
      if (errorMessage) throw new UserError(errorMessage);
      await upsertFilterRule(database, draft);
    });
    await applyRules();
  }

  return {
    applyRules,
    async saveRule(draft) {
      if (!entitlements.isProUnlocked()) throw new UserError('Filter rules need PRO.');
      await storeRule(draft);
    },
    async deleteRule(rule) {
      await mutex(() => deleteFilterRule(database, rule.id));
      return () => storeRule(rule);
    },
  };
}
