import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= LAYOUT.tabletWidth;
}
