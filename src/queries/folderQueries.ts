import type { UseQueryResult } from '@tanstack/react-query';
import { listFolders } from '../database/repositories/folderRepository';
import { folders } from '../database/schema';
import type { Folder } from '../types';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useFoldersQuery(): UseQueryResult<Folder[]> {
  return useDatabaseQuery({ key: ['folders'], tables: [folders], query: listFolders });
}
