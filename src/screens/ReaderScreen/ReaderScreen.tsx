import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Reader } from '../../components/Reader';
import { Screen } from '../../components/Screen';
import { useIsTablet } from '../../hooks/useIsTablet';
import { paneChanges } from '../../hooks/useOpenArticle';
import type { ScreenProps } from '../../types';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactNode {
  const { articleId, list, paneId } = route.params;
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();

  // An article is either here or in its list's second pane, never in both.
  useEffect(() => {
    if (paneId === undefined || !isFocused) return;
    paneChanges.emit({ paneId, articleId: isTablet ? articleId : null });
    if (isTablet) navigation.goBack();
  }, [articleId, isFocused, isTablet, navigation, paneId]);

  return (
    <Screen hasBottomBar>
      <Reader
        key={articleId}
        articleId={articleId}
        list={list}
        onOpenArticle={(nextId) => navigation.setParams({ articleId: nextId })}
        isFullScreen
      />
    </Screen>
  );
}
