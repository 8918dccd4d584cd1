import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../queries/useIsOnline';
import { useStyles } from './HomeScreen.styles';
import { ImportBanner } from './ImportBanner';
import { RefreshFailureBanners } from './RefreshFailureBanners';
import { SignInBanner } from './SignInBanner';

export function HomeBanners({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <View style={styles.banners}>
      {!isOnline && (
        <Banner
          icon={CloudOff}
          title="Offline"
          detail="saved stories still play"
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <SignInBanner />
      <ImportBanner />
      {isOnline && <RefreshFailureBanners />}
      {/* Adds the gap below the last banner, and none when there is no banner. */}
      <View />
    </View>
  );
}
