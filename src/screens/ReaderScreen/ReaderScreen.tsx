import type { ReactNode } from 'react';
import { Reader } from '../../components/Reader';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactNode {
  return (
    <Screen hasBottomBar>
      <Reader
        articleId={route.params.articleId}
        onOpenArticle={(articleId) => navigation.setParams({ articleId })}
        isFullScreen
      />
    </Screen>
  );
}
