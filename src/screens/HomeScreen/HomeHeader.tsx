import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { PlayMenu } from '../../components/PlayMenu';
import { TabHeader } from '../../components/TabHeader';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useArticleCountQuery, useIsLibraryEmpty } from '../../queries/articleQueries';
import { formatArticleCount, formatCount } from '../../utils/formatting';
import { HomeMenu, type HomeMenuProps } from './HomeMenu';
import { useFilterName } from './useFilterName';

function describeCount(count: number, view: ArticleFilter['view']): string {
  return view === 'all' ? formatArticleCount(count) : formatCount(count, view, view);
}

interface HomeHeaderProps extends HomeMenuProps {
  isCollapsed: boolean;
}

export function HomeHeader({ isCollapsed, ...props }: HomeHeaderProps): ReactNode {
  const { filter, hasArticles } = props;
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const { data: total } = useArticleCountQuery(filter);
  const filterName = useFilterName(filter);
  const isCompact = isCollapsed || filterName !== '';
  const subtitle = total && describeCount(total.count, total.view);

  return (
    <TabHeader
      title={isCompact ? filterName || 'All sources' : 'Home'}
      subtitle={isCollapsed ? subtitle : undefined}
      isCompact={isCompact}
    >
      {hasArticles && <PlayMenu filter={filter} />}
      {!isLibraryEmpty && (
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      )}
      <HomeMenu {...props} />
    </TabHeader>
  );
}
