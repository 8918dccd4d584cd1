import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Text } from '../../components/Text';
import { useTopToasts } from '../../components/ToastHost';
import { useEntitlement } from '../../hooks/useEntitlement';
import type { ScreenProps } from '../../types';
import { FeatureList } from './FeatureList';
import { useStyles } from './ProScreen.styles';
import { PurchaseOffer } from './PurchaseOffer';
import { StatusCard } from './StatusCard';
import { VideoOffer } from './VideoOffer';

export function ProScreen({ navigation }: ScreenProps<'Pro'>): ReactNode {
  const styles = useStyles();
  const { tier } = useEntitlement();
  useTopToasts();
  return (
    <Screen>
      <AppBar leading={<IconButton icon={X} label="Close" onPress={navigation.goBack} />} />
      <ScrollColumn>
        <View style={styles.header}>
          <Badge value="PRO" />
          <Text variant="articleTitle" role="heading">
            More from every feed
          </Text>
          <Text color="onSurfaceVariant">No subscription. Nothing renews.</Text>
        </View>
        {tier !== 'free' && <StatusCard />}
        <FeatureList />
        <VideoOffer />
        {tier !== 'forever' && <PurchaseOffer />}
      </ScrollColumn>
    </Screen>
  );
}
