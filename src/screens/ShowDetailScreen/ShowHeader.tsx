import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import type { Show } from '../../database/repositories/showRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { formatCount } from '../../utils/formatting';
import { ShowBanner } from './ShowBanner';
import { ShowDescription } from './ShowDescription';
import { styles } from './ShowDetailScreen.styles';
import { ShowSpeedControl } from './ShowSpeedControl';
import { SubscriptionControl } from './SubscriptionControl';

const MAX_LARGE_TITLE_LENGTH = 26;

export function ShowHeader({ show }: { show: Show }): ReactNode {
  const { podcasts } = useServices();
  const { mutate: setQueueing } = useCommand({
    mutationFn: (isEnabled: boolean) => podcasts.setAutomaticQueueing(show.id, isEnabled),
  });
  const { mutate: reverseOrder } = useCommand({
    mutationFn: () => podcasts.updateShowSettings(show.id, { oldestFirst: !show.oldestFirst }),
  });
  const titleVariant = show.title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'articleTitle';

  return (
    <>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Artwork name={show.title} imageUrl={show.imageUrl} size={128} />
          <View style={styles.details}>
            <Text variant={titleVariant} role="heading" numberOfLines={4}>
              {show.title}
            </Text>
            <Text variant="metadata" color="onSurfaceVariant">
              {formatCount(show.episodeCount, 'episode')}
            </Text>
            <View style={styles.chips}>
              <SubscriptionControl show={show} />
              <ShowSpeedControl show={show} />
            </View>
          </View>
        </View>
        {show.description !== null && <ShowDescription description={show.description} />}
        <ShowBanner show={show} />
        {show.subscribed && (
          <Card>
            <SwitchRow
              title="Add new episodes to Playlist"
              value={show.queueingEnabledAt !== null}
              onChange={setQueueing}
            />
          </Card>
        )}
      </View>
      {show.episodeCount > 0 && (
        <View style={styles.sectionHeader}>
          <Section
            title="Episodes"
            action={{
              label: show.oldestFirst ? 'Oldest first' : 'Newest first',
              onPress: reverseOrder,
            }}
          />
        </View>
      )}
    </>
  );
}
