import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { styles } from './AppBar.styles';

interface AppBarProps extends PropsWithChildren {
  title?: ReactNode;
  /** Replaces the back button; null removes it. */
  leading?: ReactNode;
}

/** The top bar of a pushed screen. `children` are its actions. */
export function AppBar({ title, leading, children }: AppBarProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {leading === undefined ? (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      ) : (
        leading
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text variant="appBarTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
