import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { PlayMenu } from '../../components/PlayMenu';
import { TabHeader } from '../../components/TabHeader';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useArticleCountQuery, useIsLibraryEmpty } from '../../queries/articleQueries';
import { formatCount } from '../../utils/formatting';
import { HomeMenu, type HomeMenuProps } from './HomeMenu';

function describeCount(count: number, view: ArticleFilter['view']): string {
  return view === 'all' ? formatCount(count, 'story', 'stories') : formatCount(count, view, view);
}

export function HomeHeader(props: HomeMenuProps): ReactNode {
  const { filter, hasArticles } = props;
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const { data: total } = useArticleCountQuery(filter);
  const subtitle = total && describeCount(total.count, total.view);

  return (
    <TabHeader title="Home" subtitle={isLibraryEmpty ? undefined : subtitle}>
      {hasArticles && <PlayMenu filter={filter} />}
      {!isLibraryEmpty && (
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      )}
      <HomeMenu {...props} />
    </TabHeader>
  );
}
