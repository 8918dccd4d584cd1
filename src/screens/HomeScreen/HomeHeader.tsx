import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import {
  ARTICLE_LIST_TABLES,
  type ArticleFilter,
  countArticles,
} from '../../database/repositories/articleListRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/formatting';
import { HomeMenu, type HomeMenuProps } from './HomeMenu';
import { useIsLibraryEmpty } from './useIsLibraryEmpty';

function describeCount(count: number, view: ArticleFilter['view']): string {
  return view === 'all' ? formatCount(count, 'story', 'stories') : formatCount(count, view, view);
}

export function HomeHeader(props: HomeMenuProps): ReactNode {
  const { filter } = props;
  const { database } = useServices();
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const { data: subtitle } = useDatabaseQuery({
    key: ['articleCount', filter],
    tables: ARTICLE_LIST_TABLES,
    query: async () => describeCount(await countArticles(database, filter), filter.view),
    keepsPreviousResult: true,
  });

  return (
    <TabHeader title="Home" subtitle={isLibraryEmpty ? undefined : subtitle}>
      {!isLibraryEmpty && (
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      )}
      <HomeMenu {...props} />
    </TabHeader>
  );
}
