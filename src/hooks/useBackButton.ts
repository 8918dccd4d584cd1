import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while the calling component is mounted on the focused screen. */
export function useBackButton(onPress: () => void): void {
  // A portal's content is outside every screen, and so has no navigation context.
  const navigation = use(NavigationContext);
  const handlePress = useEffectEvent(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) onPress();
    return isFocused;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handlePress);
    return () => subscription.remove();
  }, []);
}
