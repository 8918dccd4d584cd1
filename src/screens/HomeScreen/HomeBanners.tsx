import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from './HomeScreen.styles';

export function HomeBanners({ onRetry }: { onRetry: () => void }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner
            icon={CloudOff}
            title="Offline"
            detail="saved stories still play"
            action={{ label: 'Retry', onPress: onRetry }}
          />
        </View>
      )}
    </>
  );
}
