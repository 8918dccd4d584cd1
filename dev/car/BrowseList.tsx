import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { MediaItem } from '../../src/car/mediaSession';
import { Artwork } from '../../src/components/Artwork';
import { Icon } from '../../src/components/Icon';
import { Spinner } from '../../src/components/Spinner';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { ARTWORK_SIZE, styles } from './BrowseList.styles';
import { useChildren, useSessionState } from './carHooks';
import { CAR_TYPOGRAPHY } from './carTheme';
import { getItemIcon } from './getItemIcon';

interface BrowseListProps {
  parentId: string;
  onSelect: (item: MediaItem) => void;
}

export function BrowseList({ parentId, onSelect }: BrowseListProps): ReactNode {
  const items = useChildren(parentId);
  if (!items) return <Spinner label="Loading" />;
  if (items.length === 0) {
    return (
      <Text color="onSurfaceVariant" style={styles.emptyMessage}>
        Nothing here yet
      </Text>
    );
  }
  return (
    <ScrollView>
      {items.map((item) => (
        <BrowseRow key={item.mediaId} item={item} onPress={() => onSelect(item)} />
      ))}
    </ScrollView>
  );
}

function BrowseRow({ item, onPress }: { item: MediaItem; onPress: () => void }): ReactNode {
  const isCurrent = useSessionState().queue[0]?.mediaId === item.mediaId;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {item.artworkUrl ? (
        <Artwork name={item.title} imageUrl={item.artworkUrl} size={ARTWORK_SIZE} />
      ) : (
        <View style={styles.iconTile}>
          <Icon icon={getItemIcon(item)} size={30} color="primary" />
        </View>
      )}
      <View style={styles.labels}>
        <Text
          color={isCurrent ? 'primary' : 'onSurface'}
          numberOfLines={1}
          style={CAR_TYPOGRAPHY.primary}
        >
          {item.title}
        </Text>
        {item.subtitle !== '' && (
          <Text color="onSurfaceVariant" numberOfLines={1} style={CAR_TYPOGRAPHY.secondary}>
            {item.subtitle}
          </Text>
        )}
      </View>
      {item.isBrowsable && <Icon icon={ChevronRight} size={30} color="onSurfaceVariant" />}
    </Touchable>
  );
}
