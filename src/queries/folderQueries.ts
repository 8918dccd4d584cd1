import type { UseQueryResult } from '@tanstack/react-query';
import { listFolders, listListenableFolders } from '../database/repositories/folderRepository';
import { articles, feeds, folders } from '../database/schema';
import type { Folder } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFoldersQuery(): UseQueryResult<Folder[]> {
  return useDatabaseQuery({ key: ['folders'], tables: [folders], query: listFolders });
}

export function useListenableFoldersQuery(): UseQueryResult<Folder[]> {
  return useDatabaseQuery({
    key: ['listenableFolders'],
    tables: [articles, feeds, folders],
    query: listListenableFolders,
  });
}
