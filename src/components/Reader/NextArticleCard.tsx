import { Image } from 'expo-image';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Headphones from 'lucide-react-native/icons/headphones';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useClockText } from '../../hooks/useClockText';
import { useListeningTime } from '../../hooks/useListeningTime';
import { formatAge } from '../../utils/formatting';
import { Artwork } from '../Artwork';
import { BidiText } from '../BidiText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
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
  const { feedImageUrl, feedTitle, imageUrl, publishedAt, title } = article;
  const styles = useStyles();
  const age = useClockText(() => formatAge(publishedAt));
  const duration = useListeningTime(article);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View style={styles.section}>
      <Text variant="sectionLabel" color="onSurfaceVariant">
        {unreadCount ? `Next · ${unreadCount} unread` : 'Next'}
      </Text>
      <Card>
        <Touchable aria-label={`Next: ${title}, ${feedTitle}`} onPress={() => onPress()}>
          {imageUrl !== null && imageUrl !== failedUrl && (
            <Image
              source={imageUrl}
              accessibilityLabel=""
              onError={() => setFailedUrl(imageUrl)}
              style={styles.image}
            />
          )}
          <View style={styles.content}>
            <View style={styles.text}>
              <View style={styles.source}>
                <Artwork name={feedTitle} imageUrl={feedImageUrl} size={16} />
                <Text variant="metadata" numberOfLines={1} style={styles.sourceName}>
                  {feedTitle}
                </Text>
                <Text variant="metadata" color="onSurfaceVariant" style={styles.details}>
                  · {age}
                  {duration !== null && ' ·'}
                </Text>
                {duration !== null && <IconLabel icon={Headphones} label={duration} />}
              </View>
              <BidiText text={title} variant="headline" numberOfLines={3} />
            </View>
            <Icon icon={ArrowRight} color="primary" />
          </View>
        </Touchable>
      </Card>
    </View>
  );
}
