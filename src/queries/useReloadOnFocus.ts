import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Reloads a query whose `enabled` callback is false on a hidden screen, each time that the screen
 * is shown. `useIsFocused` would render every component that has a query at each navigation.
 */
export function useReloadOnFocus(
  { refetch }: Pick<UseQueryResult, 'refetch'>,
  isEnabled = true,
): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [isEnabled, navigation, refetch]);
}
