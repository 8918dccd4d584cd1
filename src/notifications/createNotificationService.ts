import pLimit from 'p-limit';
import type { CoreServices } from '../core/createCoreServices';
import { getRefreshBaseline, listArticlesSince } from '../database/repositories/articleRepository';
import type { EntitlementService } from '../entitlements/createEntitlementService';
import { groupAsTotal, groupByFeed } from './groupArticles';
import type { Notifier } from './notifier';
import { isWithinQuietHours } from './quietHours';

export interface NotificationService {
  /**
   * Runs `refresh`, which must also apply the filter rules, and then shows one notification for the
   * articles that it added, unless the app is on screen.
   */
  refreshAndNotify(refresh: () => Promise<unknown>): Promise<void>;
}

interface Dependencies extends Pick<
  CoreServices,
  'appLifecycle' | 'database' | 'ready' | 'settingsStore'
> {
  entitlements: Pick<EntitlementService, 'isProUnlocked'>;
  notifier: Notifier;
}

export function createNotificationService(dependencies: Dependencies): NotificationService {
  const { appLifecycle, database, ready, settingsStore, entitlements, notifier } = dependencies;
  // Overlapping runs would share a baseline and report the same articles.
  const mutex = pLimit(1);

  async function canNotify(): Promise<boolean> {
    const settings = settingsStore.getState();
    return (
      settings.notificationsEnabled &&
      !appLifecycle.getState().isForeground &&
      !isWithinQuietHours(new Date(), settings) &&
      (await notifier.getPermission()) === 'granted'
    );
  }

  async function refreshAndNotify(refresh: () => Promise<unknown>): Promise<void> {
    await ready;
    const baseline = await getRefreshBaseline(database);
    await refresh();
    if (!(await canNotify())) return;

    const articles = await listArticlesSince(database, baseline);
    const groups = entitlements.isProUnlocked() ? groupByFeed(articles) : groupAsTotal(articles);
    if (groups.length > 0) await notifier.notifyNewArticles(groups);
  }

  return { refreshAndNotify: (refresh) => mutex(refreshAndNotify, refresh) };
}
