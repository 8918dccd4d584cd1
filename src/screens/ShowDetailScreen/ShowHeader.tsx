import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Text } from '../../components/Text';
import { TintGradient } from '../../components/TintGradient';
import type { Show } from '../../database/repositories/showRepository';
import { ResumeButton } from './ResumeButton';
import { ShowBanner } from './ShowBanner';
import { ShowDescription } from './ShowDescription';
import { COVER_SIZE, TINT_HEIGHT, useStyles } from './ShowDetailScreen.styles';
import { SubscriptionControl } from './SubscriptionControl';

const MAX_LARGE_TITLE_LENGTH = 26;

export function ShowHeader({ show, tint }: { show: Show; tint: string }): ReactNode {
  const styles = useStyles();
  const titleVariant = show.title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'articleTitle';
  return (
    <View>
      <TintGradient color={tint} height={TINT_HEIGHT} />
      <View style={styles.header}>
        <View style={styles.identity}>
          <View style={styles.cover}>
            <Artwork name={show.title} imageUrl={show.imageUrl} size={COVER_SIZE} />
          </View>
          <Text variant={titleVariant} role="heading" numberOfLines={4} style={styles.centeredText}>
            {show.title}
          </Text>
          {show.description !== null && <ShowDescription description={show.description} />}
        </View>
        <View style={styles.buttons}>
          {show.episodeCount > 0 && (
            <View style={styles.button}>
              <ResumeButton show={show} />
            </View>
          )}
          <View style={styles.button}>
            <SubscriptionControl show={show} />
          </View>
        </View>
        <ShowBanner show={show} />
      </View>
    </View>
  );
}
