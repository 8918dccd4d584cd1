import type { PropsWithChildren, ReactNode } from 'react';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useClockText } from '../../hooks/useClockText';
import { formatAge } from '../../utils/formatting';
import { Touchable, type TouchableProps } from '../Touchable';
import { useStyles } from './ArticleRow.styles';
import { type ArticleRowVariant, ROW_CONTENTS } from './rowContents';

interface ArticleRowProps extends PropsWithChildren, Omit<TouchableProps, 'children' | 'style'> {
  article: ArticleListItem;
  /** Whether the article is selected, or open in the second pane. */
  isActive: boolean;
  variant?: ArticleRowVariant;
  leading?: ReactNode;
}

/** An article in a list. `children` appear under its title, except in the `compact` variant. */
export function ArticleRow({
  article,
  isActive,
  variant = 'standard',
  leading,
  children,
  ...pressableProps
}: ArticleRowProps): ReactNode {
  const styles = useStyles();
  const Content = ROW_CONTENTS[variant];
  const age = useClockText(() => formatAge(article.publishedAt));
  const labelParts = [article.title, article.feedTitle, age, article.read ? 'read' : 'unread'];
  if (article.saved) labelParts.push('saved');
  if (article.isQueued) labelParts.push('in Playlist');

  return (
    <Touchable
      kind="row"
      {...pressableProps}
      aria-label={labelParts.join(', ')}
      style={[
        styles.row,
        variant === 'compact' && styles.compactRow,
        variant === 'lead' && styles.leadRow,
        isActive && styles.activeRow,
      ]}
    >
      {leading}
      <Content article={article} age={age}>
        {children}
      </Content>
    </Touchable>
  );
}
