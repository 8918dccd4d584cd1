import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Headline } from '../../../database/repositories/headlineRepository';
import { useClockText } from '../../../hooks/useClockText';
import { useListeningTime } from '../../../hooks/useListeningTime';
import { useServices } from '../../../hooks/useServices';
import { formatAge, joinMetadata } from '../../../utils/formatting';
import { Artwork } from '../../Artwork';
import { Text } from '../../Text';
import { useStyles } from './HeadlinesView.styles';

interface HeadlineCardProps {
  headline: Headline;
  isSpoken: boolean;
}

export function HeadlineCard({ headline, isSpoken }: HeadlineCardProps): ReactNode {
  const styles = useStyles();
  const { articles } = useServices();
  const listeningTime = useListeningTime(headline);
  const { feedImageUrl, feedTitle, imageUrl, publishedAt, title } = headline;
  const age = useClockText(() => formatAge(publishedAt));

  return (
    <View role="group" aria-label="Current headline" style={styles.card}>
      <View style={styles.source}>
        <Artwork
          name={feedTitle}
          imageUrl={imageUrl ?? feedImageUrl}
          size={52}
          findSavedUri={(url) => articles.findSavedImageUri(headline.id, url)}
        />
        <View style={styles.sourceText}>
          <Text variant="bodyBold" numberOfLines={1}>
            {feedTitle}
          </Text>
          <Text variant="metadata" color="onSurfaceVariant">
            {joinMetadata(age, listeningTime && `${listeningTime} listen`)}
          </Text>
        </View>
      </View>
      {/* Only nested text has a background that follows its lines. */}
      <Text variant="transcript" numberOfLines={6}>
        <Text
          variant="transcript"
          color={isSpoken ? 'onHighlight' : 'onSurface'}
          style={isSpoken && styles.spokenTitle}
        >
          {title}
        </Text>
      </Text>
    </View>
  );
}
