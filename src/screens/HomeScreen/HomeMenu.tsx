import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { ImportArticleDialog } from './ImportArticleDialog';
import { ListOptionsSheet } from './ListOptionsSheet';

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
  const isProUnlocked = useIsProUnlocked();
  const [isChoosingView, setIsChoosingView] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const { mutate: markListRead } = useCommand({
    mutationFn: (minAgeDays: number | null) =>
      articles.markAllRead(filter, {
        publishedBefore: minAgeDays === null ? undefined : subDays(new Date(), minAgeDays),
      }),
    onSuccess: onMarkedAllRead,
  });
  const isDisabled = !hasArticles;

  return (
    <>
      <OverflowMenu
        items={[
          { label: 'Layout and order', icon: LayoutList, onPress: () => setIsChoosingView(true) },
          { label: 'Refresh', icon: RotateCw, onPress: onRefresh },
          {
            label: 'Mark all read',
            icon: CheckCheck,
            isDisabled,
            onPress: () => markListRead(null),
          },
          {
            label: 'Mark older than a day read',
            icon: Clock,
            isDisabled,
            onPress: () => markListRead(1),
          },
          {
            label: 'Mark older than a week read',
            icon: CalendarCheck,
            isDisabled,
            onPress: () => markListRead(7),
          },
          { label: 'Select', icon: ListChecks, isDisabled, onPress: onSelect },
          {
            label: 'Summaries',
            icon: Sparkles,
            isLocked: !isProUnlocked,
            // Existing summaries stay readable without PRO. The screen's `LockedRow` opens PRO.
            onPress: () => navigation.navigate('Summaries'),
          },
          { label: 'Import story by URL', icon: Link, onPress: () => setIsImporting(true) },
        ]}
      />
      {isChoosingView && <ListOptionsSheet onClose={() => setIsChoosingView(false)} />}
      {isImporting && (
        <ImportArticleDialog onImport={onImported} onClose={() => setIsImporting(false)} />
      )}
    </>
  );
}
