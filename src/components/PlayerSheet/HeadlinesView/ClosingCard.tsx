import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Headline } from '../../../database/repositories/headlineRepository';
import { formatArticleCount, joinMetadata } from '../../../utils/formatting';
import { Text } from '../../Text';
import { useStyles } from './HeadlinesView.styles';

/** Sums up what the user has kept from `headlines`. */
export function ClosingCard({ headlines }: { headlines: Headline[] }): ReactNode {
  const queuedCount = headlines.filter(({ isQueued }) => isQueued).length;
  const savedCount = headlines.filter(({ saved }) => saved).length;

  return (
    <View style={useStyles().card}>
      <Text variant="sheetTitle">That was the last headline</Text>
      <Text color="onSurfaceVariant">
        {joinMetadata(
          formatArticleCount(headlines.length),
          queuedCount > 0 && `${queuedCount} in Playlist`,
          savedCount > 0 && `${savedCount} saved`,
        )}
      </Text>
    </View>
  );
}
