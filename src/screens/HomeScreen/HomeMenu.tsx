import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { ImportArticleDialog } from './ImportArticleDialog';

export interface HomeMenuProps {
  filter: ArticleFilter;
  hasArticles: boolean;
  onRefresh: () => void;
  onMarkedAllRead: () => void;
  onSelect: () => void;
  onImported: (articleId: number) => void;
}

export function HomeMenu({
  filter,
  hasArticles,
  onRefresh,
  onMarkedAllRead,
  onSelect,
  onImported,
}: HomeMenuProps): ReactNode {
  const { articles } = useServices();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const { mutate: markListRead } = useCommand({
    mutationFn: () => articles.markAllRead(filter),
    onSuccess: onMarkedAllRead,
  });
  const isDisabled = !hasArticles;

  return (
    <>
      <OverflowMenu
        items={[
          { label: 'Refresh', icon: RotateCw, onPress: onRefresh },
          { label: 'Mark all read', icon: CheckCheck, isDisabled, onPress: markListRead },
          { label: 'Select', icon: ListChecks, isDisabled, onPress: onSelect },
          { label: 'Summaries', icon: Sparkles, onPress: () => navigation.navigate('Summaries') },
          { label: 'Import article by URL', icon: Link, onPress: () => setIsImporting(true) },
        ]}
      />
      {isImporting && (
        <ImportArticleDialog onImport={onImported} onClose={() => setIsImporting(false)} />
      )}
    </>
  );
}
