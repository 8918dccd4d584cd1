import { generateOpml, type Opml } from 'feedsmith';
import type { CoreServices } from '../core/createCoreServices';
import { listSubscribedFeeds } from '../database/repositories/feedRepository';
import { listFolders } from '../database/repositories/folderRepository';
import type { Feed, Folder } from '../types';
import { removeLogins } from '../utils/urlLogins';
import { UserError } from '../utils/userError';
import { isSyntheticUrl } from './syntheticUrls';

const FILE_NAME = 'Earshot sources.opml';

/** Writes the followed feeds and shows to an OPML file and opens the share sheet with it. */
export async function exportOpml({
  database,
  fileStore,
  fileExchange,
}: Pick<CoreServices, 'database' | 'fileStore' | 'fileExchange'>): Promise<void> {
  const feeds = (await listSubscribedFeeds(database)).filter(({ url }) => !isSyntheticUrl(url));
  if (feeds.length === 0) throw new UserError('There are no sources to export yet.');
  const opml = buildOpml(feeds, await listFolders(database));
  const uri = await fileStore.writeFile({ directory: 'exports', name: FILE_NAME }, opml);
  await fileExchange.shareFile({ name: FILE_NAME, uri, mimeType: 'text/x-opml' });
}

function buildOpml(feeds: Feed[], folders: Folder[]): string {
  const buildOutlines = (folderId: number | null): Opml.Outline<Date>[] =>
    feeds.filter((feed) => feed.folderId === folderId).map(buildFeedOutline);
  const folderOutlines = folders.map(({ id, name }) => ({
    text: name,
    title: name,
    outlines: buildOutlines(id),
  }));
  return generateOpml({
    head: { title: 'Earshot sources' },
    body: { outlines: [...folderOutlines, ...buildOutlines(null)] },
  });
}

function buildFeedOutline({ title, url, siteUrl }: Feed): Opml.Outline<Date> {
  return {
    type: 'rss',
    text: title,
    title,
    xmlUrl: removeLogins(url),
    htmlUrl: siteUrl ?? undefined,
  };
}
