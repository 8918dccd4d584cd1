import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme';

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= LAYOUT.tabletWidth && height >= LAYOUT.compactHeight;
}
