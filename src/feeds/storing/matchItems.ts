import { millisecondsInMinute } from 'date-fns/constants';
import { getUrlKey } from '../../utils/urlKeys';
import { type Fields, MATCH_RULES, type MatchRule } from './matchRules';

/** What is known of a feed's item, a sync service's entry, an article or an episode. */
export interface ItemIdentity {
  guid: string;
  url: string | null;
  title: string;
  /** Null if the publisher gives no date. */
  publishedAt: Date | null;
  /** Null if the publisher's own content is unknown, as after a sync service has rewritten it. */
  html: string | null;
}

/** Starts the guid of an article from a sync service, which reports no guid of the publisher's. */
export const SYNC_GUID_PREFIX = 'sync:';
/** Starts the guid of an item whose publisher gives none. */
export const DERIVED_GUID_PREFIX = 'derived:';

interface Collection<Value> {
  values: Value[];
  getIdentity: (value: Value) => ItemIdentity;
}

/**
 * Maps each of one feed's `items` to the one of its stored `records` that is the same article or
 * episode, by guid and then by `MATCH_RULES`. No record matches two items.
 */
export function matchItems<Item, StoredRecord>(
  items: Collection<Item>,
  records: Collection<StoredRecord>,
): Map<Item, StoredRecord> {
  const matches = new Map<Item, StoredRecord>();
  const recordsByGuid = new Map(
    records.values.map((record) => [records.getIdentity(record).guid, record]),
  );
  for (const item of items.values) {
    const { guid } = items.getIdentity(item);
    const record = recordsByGuid.get(guid);
    if (record) matches.set(item, record);
    recordsByGuid.delete(guid);
  }
  if (recordsByGuid.size === 0 || matches.size === items.values.length) return matches;

  const itemFields = mapToFields(items);
  const unmatchedRecords = mapToFields({ ...records, values: [...recordsByGuid.values()] });
  markSupersededRecords(unmatchedRecords);
  for (const rule of MATCH_RULES) {
    if (unmatchedRecords.size === 0 || matches.size === items.values.length) break;
    const recordsByKey = groupByFields(unmatchedRecords, rule.equalFields);
    for (const [item, fields] of selectEligibleItems(itemFields, rule)) {
      const candidates = recordsByKey.get(buildKey(fields, rule.equalFields)) ?? [];
      const isAmbiguous = rule.uniqueField !== undefined && candidates.length > 1;
      if (matches.has(item) || isAmbiguous || !candidates[0]) continue;
      const [record, recordFields] = candidates[0];
      if (rule.condition && !rule.condition(fields, recordFields)) continue;
      matches.set(item, record);
      unmatchedRecords.delete(record);
      candidates.shift();
    }
  }
  return matches;
}

function mapToFields<Value>({ values, getIdentity }: Collection<Value>): Map<Value, Fields> {
  return new Map(values.map((value) => [value, getFields(getIdentity(value))]));
}

function getFields({ guid, url, title, publishedAt, html }: ItemIdentity): Fields {
  return {
    link: url && getUrlKey(url),
    title,
    minute: publishedAt && Math.floor(publishedAt.getTime() / millisecondsInMinute),
    html: guid.startsWith(SYNC_GUID_PREFIX) ? null : html,
    hasGuid: !guid.startsWith(DERIVED_GUID_PREFIX),
  };
}

function markSupersededRecords<StoredRecord>(fieldsByRecord: Map<StoredRecord, Fields>): void {
  for (const group of groupByFields(fieldsByRecord, ['link', 'title']).values()) {
    const latestMinute = Math.max(...group.map(([, { minute }]) => minute ?? 0));
    for (const [, fields] of group) fields.isSuperseded = (fields.minute ?? 0) < latestMinute;
  }
}

function selectEligibleItems<Item>(
  fieldsByItem: Map<Item, Fields>,
  { uniqueField }: MatchRule,
): [Item, Fields][] {
  if (!uniqueField) return [...fieldsByItem];
  return [...groupByFields(fieldsByItem, [uniqueField]).values()]
    .flatMap((group) => (group.length === 1 ? group : []))
    .filter(([, fields]) => Boolean(fields[uniqueField]));
}

function groupByFields<Value>(
  fieldsByValue: Map<Value, Fields>,
  fieldNames: (keyof Fields)[],
): Map<string, [Value, Fields][]> {
  const groups = new Map<string, [Value, Fields][]>();
  for (const [value, fields] of fieldsByValue) {
    const key = buildKey(fields, fieldNames);
    const group = groups.get(key) ?? [];
    group.push([value, fields]);
    groups.set(key, group);
  }
  return groups;
}

function buildKey(fields: Fields, fieldNames: (keyof Fields)[]): string {
  return fieldNames.map((name) => fields[name]).join('\0');
}
