import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useWideImage } from '../../hooks/useWideImage';
import { RADII, type TextVariant } from '../../theme';
import { BidiText } from '../BidiText';
import { ArticleByline } from './ArticleByline';
import { useStyles } from './ArticleRow.styles';
import { ArticleStatus } from './ArticleStatus';
import { ArticleThumbnail } from './ArticleThumbnail';

interface RowContentProps extends PropsWithChildren {
  article: ArticleListItem;
  age: string;
}

interface ArticleTitleProps {
  article: ArticleListItem;
  variant?: TextVariant;
  lineCount: number;
}

function ArticleTitle({ article, variant = 'headline', lineCount }: ArticleTitleProps): ReactNode {
  const color = article.read ? 'onSurfaceVariant' : 'onSurface';
  return (
    <BidiText text={article.title} variant={variant} color={color} numberOfLines={lineCount} />
  );
}

/** `children` are shown only if there is no wide image. */
function LeadContent({ article, age, children }: RowContentProps): ReactNode {
  const styles = useStyles();
  const { status, ...imageHandlers } = useWideImage(article.imageUrl);
  return (
    <>
      <View style={styles.lead}>
        {status === 'wide' && (
          <ArticleThumbnail
            article={article}
            size="wide"
            cornerRadius={RADII.card}
            {...imageHandlers}
          />
        )}
        <View style={styles.leadText}>
          <ArticleByline article={article} age={age}>
            <ArticleStatus article={article} isInline />
          </ArticleByline>
          <ArticleTitle article={article} variant="sheetTitle" lineCount={4} />
          {status !== 'wide' && children}
        </View>
      </View>
      {status === 'small' && (
        <View style={styles.leadThumbnail}>
          <ArticleThumbnail article={article} size={76} />
        </View>
      )}
    </>
  );
}

function MagazineContent({ article, age, children }: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.text}>
        <ArticleByline article={article} age={age}>
          <ArticleStatus article={article} isInline />
        </ArticleByline>
        <ArticleTitle article={article} lineCount={3} />
        {children}
      </View>
      <ArticleThumbnail article={article} size={76} />
    </>
  );
}

function StandardContent({ article, age, children }: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.text}>
        <ArticleByline article={article} age={age} />
        <ArticleTitle article={article} lineCount={3} />
        {children}
        <ArticleStatus article={article} />
      </View>
      <ArticleThumbnail article={article} size={84} />
    </>
  );
}

function CompactContent({ article, age }: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.compactText}>
        <ArticleTitle article={article} lineCount={1} />
        <ArticleByline article={article} age={age}>
          <ArticleStatus article={article} isInline />
        </ArticleByline>
      </View>
      <ArticleThumbnail article={article} size={40} cornerRadius={RADII.small} />
    </>
  );
}

export const ROW_CONTENTS = {
  lead: LeadContent,
  magazine: MagazineContent,
  standard: StandardContent,
  compact: CompactContent,
};

export type ArticleRowVariant = keyof typeof ROW_CONTENTS;
