interface FilterCriteria {
  folderId?: number;
  feedId?: number;
  tagIds?: number[];
}

export function isNarrowedFilter({ folderId, feedId, tagIds = [] }: FilterCriteria): boolean {
  return folderId !== undefined || feedId !== undefined || tagIds.length > 0;
}
