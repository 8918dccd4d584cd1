import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import {
  ARTICLE_LIST_TABLES,
  type ArticleFilter,
  countArticles,
} from '../../database/repositories/articleRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { listPlayableArticles } from '../../queue/listPlayableArticles';
import { formatCount } from '../../utils/formatting';
import { UserError } from '../../utils/userError';
import { HomeMenu, type HomeMenuProps } from './HomeMenu';
import { useIsLibraryEmpty } from './useIsLibraryEmpty';

function describeCount(count: number, view: ArticleFilter['view']): string {
  return view === 'all' ? formatCount(count, 'story', 'stories') : formatCount(count, view, view);
}

export function HomeHeader(props: HomeMenuProps): ReactNode {
  const { filter, hasArticles } = props;
  const { database, playback } = useServices();
  const navigation = useNavigation();
  const isLibraryEmpty = useIsLibraryEmpty();
  const { data: subtitle } = useDatabaseQuery({
    key: ['articleCount', filter],
    tables: ARTICLE_LIST_TABLES,
    query: async () => describeCount(await countArticles(database, filter), filter.view),
    keepsPreviousResult: true,
  });
  const { mutate: playAll } = useMutation({
    async mutationFn() {
      const refs = await listPlayableArticles(database, filter);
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
