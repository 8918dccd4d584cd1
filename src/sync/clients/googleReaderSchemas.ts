import { z } from 'zod/v3';
import type { RemoteFeed } from '../../database/schema';
import type { RemoteArticle } from '../syncClient';
import { removeDownloadLinks } from './freshRssText';
import {
  authorSchema,
  buildEnclosures,
  idSchema,
  optionalTextSchema,
  titleSchema,
  unixTimeSchema,
} from './wireSchemas';

/** Remote ids are stored in the long form, without this prefix. */
export const ITEM_ID_PREFIX = 'tag:google.com,2005:reader/item/';

const HEX_DIGIT_COUNT = 16;
/** The Old Reader's ids have 24 hexadecimal digits, all of which may be decimal. */
const SIGNED_64_BIT_PATTERN = /^-?\d{1,19}$/;

/** Converts an id in the short (signed decimal) or the long form to its hexadecimal digits. */
function normalizeItemId(id: string): string {
  const digits = SIGNED_64_BIT_PATTERN.test(id)
    ? BigInt.asUintN(64, BigInt(id)).toString(16)
    : id.replace(ITEM_ID_PREFIX, '');
  return digits.padStart(HEX_DIGIT_COUNT, '0');
}

const itemIdSchema = idSchema.transform(normalizeItemId);
const linksSchema = z.array(z.object({ href: optionalTextSchema })).nullish();
const contentSchema = z.object({ content: optionalTextSchema }).nullish();

/** Miniflux names the address `url`, and other services `href`. */
const enclosureSchema = z
  .object({ href: optionalTextSchema, url: optionalTextSchema, type: optionalTextSchema })
  .transform(({ href, url, type }) => buildEnclosures(href ?? url, type));

export const idPageSchema = z.object({
  itemRefs: z.array(z.object({ id: itemIdSchema })).nullable(),
  continuation: idSchema.nullish(),
});

const itemSchema = z
  .object({
    id: itemIdSchema,
    origin: z.object({ streamId: z.string() }),
    title: titleSchema,
    author: authorSchema,
    published: unixTimeSchema,
    canonical: linksSchema,
    alternate: linksSchema,
    content: contentSchema,
    summary: contentSchema,
    enclosure: z.array(enclosureSchema).optional().catch(undefined),
  })
  .transform((item): RemoteArticle => ({
    remoteId: item.id,
    remoteFeedId: item.origin.streamId,
    title: item.title,
    url: item.canonical?.[0]?.href ?? item.alternate?.[0]?.href ?? null,
    author: item.author,
    html: removeDownloadLinks(item.content?.content ?? item.summary?.content ?? null),
    enclosures: item.enclosure?.flat(),
    publishedAt: item.published,
  }));

export const itemsSchema = z.object({ items: z.array(itemSchema) });

/** Older versions of Miniflux answer with this error if none of the requested items exists. */
export const noItemsErrorSchema = z.object({
  error_message: z.string().includes('no items returned'),
});

const subscriptionSchema = z
  .object({
    id: z.string(),
    title: titleSchema,
    url: optionalTextSchema,
    htmlUrl: optionalTextSchema,
    categories: z.array(z.object({ label: titleSchema })).nullish(),
    'frss:priority': optionalTextSchema,
  })
  .transform((subscription): RemoteFeed => ({
    remoteId: subscription.id,
    title: subscription.title,
    url: subscription.url ?? subscription.id.replace(/^feed\//, ''),
    siteUrl: subscription.htmlUrl,
    folderName: subscription.categories?.[0]?.label ?? null,
    ...(subscription['frss:priority'] === 'feed' && { needsOwnQuery: true }),
  }));

export const subscriptionsSchema = z.object({ subscriptions: z.array(subscriptionSchema) });

export const quickAddSchema = z.object({ streamId: optionalTextSchema });

export const acknowledgementSchema = z.string().trim().pipe(z.literal('OK'));
