import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useArticleCountQuery, useIsLibraryEmpty } from '../../queries/articleQueries';
import { useCommand } from '../../queries/useCommand';
import { formatCount } from '../../utils/formatting';
import { UserError } from '../../utils/userError';
import { HomeMenu, type HomeMenuProps } from './HomeMenu';

function describeCount(count: number, view: ArticleFilter['view']): string {
  return view === 'all' ? formatCount(count, 'story', 'stories') : formatCount(count, view, view);
}

export function HomeHeader(props: HomeMenuProps): ReactNode {
  const { filter, hasArticles } = props;
  const { playback, queue } = useServices();
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const { data: total } = useArticleCountQuery(filter);
  const subtitle = total && describeCount(total.count, total.view);
  const { mutate: playAll } = useCommand({
    async mutationFn() {
      const refs = await queue.listPlayableArticles(filter);
      if (refs.length === 0) throw new UserError('Nothing here to read aloud');
      await playback.playItems(refs);
    },
  });

  return (
    <TabHeader title="Home" subtitle={isLibraryEmpty ? undefined : subtitle}>
      {hasArticles && <Button label="Play all" icon={Play} isIconFilled onPress={playAll} />}
      {!isLibraryEmpty && (
        <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
      )}
      <HomeMenu {...props} />
    </TabHeader>
  );
}
