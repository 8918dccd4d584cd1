import type { RemoteFeed } from '../../database/schema';

/** The Google Reader API identifies the default category only by its translated name. */
// prettier-ignore
const DEFAULT_CATEGORY_NAMES = new Set([
  'Uncategorized', 'Be kategorijos', 'Bez kategórie', 'Brak kategorii', 'Fără categorie',
  'Kategorisiz', 'Kategória nélküli', 'Kateqoriyasız', 'Luokittelematon', 'Neklasificēts',
  'Nezařazeno', 'Niet ingedeeld', 'Okategoriserade', 'Pas triat', 'Sans catégorie', 'Sem categoria',
  'Senza categoria', 'Sin categorizar', 'Tidak ada kategori', 'Unkategorisiert',
  'Μη κατηγοριοποιημένα', 'Без категории', 'Без категорії', 'Без катэгорыі', 'बिना श्रेणी',
  '未分类', '未分類', '분류 없음',
  'ללא קטגוריה',
  'دسته\u200cبندی\u200cنشده',
  'غير مصنف',
]);

const DOWNLOAD_LINK_PATTERN = / ?<a download=""[^<>]*>💾<\/a>/g;

/** FreshRSS files a feed that has no category under its default one. */
export function omitDefaultCategory(feed: RemoteFeed): RemoteFeed {
  return DEFAULT_CATEGORY_NAMES.has(feed.folderName ?? '') ? { ...feed, folderName: null } : feed;
}

/** FreshRSS appends each enclosure to the content, with a link whose text is an icon. */
export function removeDownloadLinks(html: string | null): string | null {
  return html && html.replace(DOWNLOAD_LINK_PATTERN, '');
}
