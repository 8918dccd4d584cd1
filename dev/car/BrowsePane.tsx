import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { MediaItem } from '../../src/car/mediaSession';
import { Icon } from '../../src/components/Icon';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { BrowseList } from './BrowseList';
import { styles } from './BrowsePane.styles';
import { CarButton } from './CarButton';
import { useChildren } from './carHooks';
import { CAR_TYPOGRAPHY } from './carTheme';
import { getItemIcon } from './getItemIcon';
import { simulatedCar } from './simulatedCar';

export function BrowsePane(): ReactNode {
  const tabs = useChildren('root') ?? [];
  const [tabIndex, setTabIndex] = useState(0);
  const [openedItems, setOpenedItems] = useState<MediaItem[]>([]);
  const openedItem = openedItems.at(-1);
  const parentId = (openedItem ?? tabs[tabIndex])?.mediaId;

  function selectItem(item: MediaItem): void {
    if (item.isBrowsable) setOpenedItems([...openedItems, item]);
    else void simulatedCar.handleCommand({ type: 'playFromMediaId', mediaId: item.mediaId });
  }

  return (
    <>
      {openedItem ? (
        <View style={styles.header}>
          <CarButton
            label="Back"
            content={ArrowLeft}
            onPress={() => setOpenedItems(openedItems.slice(0, -1))}
          />
          <Text role="heading" numberOfLines={1} style={CAR_TYPOGRAPHY.title}>
            {openedItem.title}
          </Text>
        </View>
      ) : (
        <View role="tablist" style={styles.header}>
          {tabs.map((tab, index) => (
            <Tab
              key={tab.mediaId}
              item={tab}
              isSelected={index === tabIndex}
              onPress={() => setTabIndex(index)}
            />
          ))}
        </View>
      )}
      {parentId && <BrowseList key={parentId} parentId={parentId} onSelect={selectItem} />}
    </>
  );
}

interface TabProps {
  item: MediaItem;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ item, isSelected, onPress }: TabProps): ReactNode {
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon icon={getItemIcon(item)} size={28} color={color} />
      <Text color={color} numberOfLines={1} style={CAR_TYPOGRAPHY.primary}>
        {item.title}
      </Text>
    </Touchable>
  );
}
