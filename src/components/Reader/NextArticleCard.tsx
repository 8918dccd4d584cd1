import { Image } from 'expo-image';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useClockText } from '../../hooks/useClockText';
import { useWideImage } from '../../hooks/useWideImage';
import { formatAge } from '../../utils/formatting';
import { ArticleByline, ArticleStatus } from '../ArticleRow';
import { BidiText } from '../BidiText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './NextArticleCard.styles';

interface NextArticleCardProps {
  article: ArticleListItem;
  unreadCount: number | undefined;
  onPress: () => void;
}

export function NextArticleCard({
  article,
  unreadCount,
  onPress,
}: NextArticleCardProps): ReactNode {
  const { feedTitle, imageUrl, publishedAt, title } = article;
  const styles = useStyles();
  const age = useClockText(() => formatAge(publishedAt));
  const { status, ...imageHandlers } = useWideImage(imageUrl);

  return (
    <View style={styles.section}>
      <Text variant="sectionLabel" color="onSurfaceVariant">
        {unreadCount ? `Next · ${unreadCount} unread` : 'Next'}
      </Text>
      <Card>
        <Touchable
          kind="card"
          aria-label={`Next: ${title}, ${feedTitle}`}
          onPress={() => onPress()}
        >
          {status === 'wide' && (
            <Image
              source={imageUrl}
              accessibilityLabel=""
              {...imageHandlers}
              style={styles.image}
            />
          )}
          <View style={styles.content}>
            <View style={styles.text}>
              <ArticleByline article={article} age={age}>
                <ArticleStatus article={article} isInline />
              </ArticleByline>
              <BidiText text={title} variant="headline" numberOfLines={3} />
            </View>
            <Icon icon={ArrowRight} color="primary" />
          </View>
        </Touchable>
      </Card>
    </View>
  );
}
